<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Softreturn</title>
    <meta
      name="description"
      content="A pad for drafting AI chat prompts, where Enter never sends."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1A1A1A" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <script src="/restore-theme.js"></script>
    <style>
      body {
        margin: 0;
        overflow: hidden;
        background-color: #ffffff;
      }
      [data-theme='dark'] body {
        background-color: #1a1a1a;
      }
      @media (prefers-color-scheme: dark) {
        html:not([data-theme='light']) body {
          background-color: #1a1a1a;
        }
      }
      /* With a full-height body, the stack navigator would rewrite a stylesheet on each push. */
      #root {
        position: fixed;
        inset: 0;
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Softreturn needs JavaScript. Turn it on for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
