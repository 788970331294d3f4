<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="description" content="Name the macros. Get the serving." />
    <title>Gramsmith</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
  </head>
  <body>
    <noscript>Gramsmith needs JavaScript.</noscript>
    <div id="app"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
