<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="../../assets/icon.svg" />
    <title>Hookline preview controls</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./entries/panel.tsx"></script>
  </body>
</html>
