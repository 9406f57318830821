<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Evenwater</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#f2f5f8, #080c10);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true&transform.reactCompiler=true"></script>
  </body>
</html>
