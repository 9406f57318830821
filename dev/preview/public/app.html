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
      /* A covered screen keeps its layout, as on a phone. Without it, FlashList measures each row
         as 0 high and mounts them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* The frame links to #root. This gives the element that measures the safe area an inset, so
         that the header clears the frame's rounded corners. */
      body:has(#root:target) [style*='safe-area-inset-top'] {
        padding-top: 24px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true&transform.reactCompiler=true"></script>
  </body>
</html>
