<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Evenfare</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="stylesheet" href="./browser/app.css" />
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./browser/main.ts"></script>
  </body>
</html>
