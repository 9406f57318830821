<!doctype html>
<!--
  Metro serves this page at its root address and inserts the phone entry before the closing body
  tag. That entry does not run in a browser, so this page omits the optional body tags.
-->
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Evenwater preview</title>
  <style>
    html {
      color-scheme: light dark;
      background: light-dark(#d9e0e7, #2a2e35);
    }
    body {
      display: grid;
      place-items: center;
      height: 100dvh;
      margin: 0;
    }
    iframe {
      width: 100%;
      height: 100%;
      border: 0;
    }
    @media (min-width: 520px) {
      iframe {
        width: 390px;
        height: min(844px, 100dvh - 48px);
        border: 10px solid #14181d;
        border-radius: 36px;
        box-shadow: 0 24px 64px #0005;
      }
    }
  </style>
  <iframe src="/app.html#root" title="Evenwater"></iframe>
</html>
