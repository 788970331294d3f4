<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Gramsmith</title>
  <link rel="icon" href="/icon.svg" />
  <div id="app"></div>
  <script type="module" src="./browser.ts"></script>
</html>
