<div class="dialog-buttons">
  <button class="button" type="button" data-close-dialog>Cancel</button>
  <button class="button primary" name="action" value="{{ action }}">{{ label }}</button>
</div>
