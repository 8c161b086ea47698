<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Permea</title>
    <link rel="icon" href="../../src/assets/logo.svg" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
