<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tiltwatch preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="dev-page" class="preview-ui"></div>
    <script type="module" src="./devPage/main.tsx"></script>
  </body>
</html>
