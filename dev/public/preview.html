<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Posy preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <script type="module" src="/previewPanel.js"></script>
  </head>
  <body>
    <iframe id="phone" title="Posy" allow="microphone"></iframe>
    <main>
      <h1>Posy <span>preview</span></h1>
      <p id="status" role="alert"></p>
      <section>
        <h2>Test logins</h2>
        <div id="logins" class="logins"></div>
      </section>
      <section>
        <h2>Phone</h2>
        <div class="options">
          <label><input type="checkbox" id="small-phone" /> 320 × 568</label>
          <label><input type="checkbox" id="keyboard-open" /> Keyboard</label>
          <label><input type="checkbox" id="large-text" /> Large text</label>
        </div>
      </section>
      <section>
        <h2>Moderator</h2>
        <p class="card">
          <a id="console-link" target="_blank">Open the console</a>
          <span id="moderator"></span>
        </p>
      </section>
      <section>
        <h2>Inbox</h2>
        <div id="inbox" class="inbox"></div>
      </section>
    </main>
  </body>
</html>
