<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Posy</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/phone.css" />
    <script src="/phone.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
