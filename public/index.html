<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Muster</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* `visibility` is inherited, so it makes the browser style each element of a screen anew. */
      [data-covered='true'] {
        content-visibility: hidden;
      }
      @supports not (content-visibility: hidden) {
        [data-covered='true'] {
          visibility: hidden;
        }
      }
      /* A card's corners would cut a square focus ring. */
      [data-row] > * > :focus-visible {
        border-radius: 15px;
      }
    </style>
  </head>
  <body>
    <noscript>Muster needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
