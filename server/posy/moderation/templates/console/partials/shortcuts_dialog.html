<dialog id="shortcuts-dialog" aria-labelledby="shortcuts-title">
  <div class="stack">
    <h2 id="shortcuts-title">Keyboard shortcuts</h2>
    <dl class="facts">
      <dt>Open a queue</dt><dd><kbd>1</kbd> to <kbd>5</kbd></dd>
      <dt>Overview, member search</dt><dd><kbd>0</kbd> <kbd>/</kbd></dd>
      <dt>Start reviewing, or skip to the next</dt><dd><kbd>N</kbd></dd>
      <dt>Approve or accept</dt><dd><kbd>A</kbd></dd>
      <dt>Reject, decline or remove</dt><dd><kbd>R</kbd></dd>
      <dt>Dismiss</dt><dd><kbd>D</kbd></dd>
      <dt>Warn, suspend, ban</dt><dd><kbd>W</kbd> <kbd>S</kbd> <kbd>B</kbd></dd>
      <dt>Choose a reason</dt><dd><kbd>1</kbd> to <kbd>6</kbd></dd>
      <dt>Confirm, cancel</dt><dd><kbd>Enter</kbd> <kbd>Esc</kbd></dd>
    </dl>
    <label class="checkbox"><input id="shortcuts-enabled" type="checkbox" checked> Use shortcuts in this browser</label>
    <button class="button primary" data-close-dialog>Done</button>
  </div>
</dialog>
