<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, viewport-fit=cover"
    />
    <title>Home screen</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="system-ui" class="preview-ui"></div>
    <script type="module" src="./home.tsx"></script>
  </body>
</html>
