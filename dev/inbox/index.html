<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Evenwater inbox</title>
    <style>
      body {
        max-width: 40rem;
        margin: 2rem auto;
        padding: 0 1rem;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      html {
        color-scheme: light dark;
      }
      article {
        border-top: 1px solid GrayText;
      }
      pre {
        font: inherit;
        white-space: pre-wrap;
      }
      main:empty::after {
        content: 'No mail yet. Ask for a password reset in the app.';
      }
    </style>
  </head>
  <body>
    <h1>Inbox</h1>
    <main></main>
    <template>
      <article>
        <h2></h2>
        <small></small>
        <pre></pre>
      </article>
    </template>
    <script type="module">
      const POLL_INTERVAL_MS = 2000;
      const list = document.querySelector('main');

      function renderMail({ to, subject, text, receivedAt }) {
        const article = document.querySelector('template').content.cloneNode(true);
        article.querySelector('h2').textContent = subject;
        article.querySelector('small').textContent =
          `To ${to.join(', ')} at ${new Date(receivedAt).toLocaleTimeString()}`;
        article.querySelector('pre').textContent = text;
        return article;
      }

      async function refreshList() {
        const mails = await (await fetch('/mails')).json();
        // Rendering an unchanged list would clear the selection of a code being copied.
        if (mails.length !== list.childElementCount) list.replaceChildren(...mails.map(renderMail));
      }

      setInterval(refreshList, POLL_INTERVAL_MS);
      await refreshList();
    </script>
  </body>
</html>
