<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: black;
        /* Long German words, at a large text size. */
        -webkit-hyphens: auto;
        hyphens: auto;
        hyphenate-limit-chars: 12 4 4;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its size, as on a phone, and is neither painted nor reached by keys. */
      [aria-hidden='true']:has(main) {
        display: flex !important;
        content-visibility: hidden;
      }
      /* Where a screen's focus starts is no control. */
      [tabindex='-1'] {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Diese App braucht JavaScript. This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
