<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Forschett</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #eff6e0;
      }
      #root {
        display: flex;
        flex: 1;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #011627;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Forschett needs JavaScript. · Forschett nécessite JavaScript. · Forschett benötigt JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
