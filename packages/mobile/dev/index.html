<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Evenfare preview</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="stylesheet" href="./console/console.css" />
  </head>
  <body>
    <main class="phone">
      <iframe
        src="/app.html"
        title="Evenfare app"
        allow="clipboard-write"
      ></iframe>
    </main>
    <aside id="console" aria-label="Development console"></aside>
    <script type="module" src="./console/main.tsx"></script>
  </body>
</html>
