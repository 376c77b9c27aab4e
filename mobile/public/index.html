<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Giftshop</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      [data-dims]:active:enabled {
        opacity: 0.6;
      }
      /* Inside the button and over its content, since cards and strips clip what lies around it. */
      [data-dims]:focus-visible {
        outline: 0;
      }
      [data-dims]:focus-visible::after {
        content: '';
        position: absolute;
        inset: 0;
        border: 2px solid CanvasText;
        border-radius: inherit;
        box-shadow: inset 0 0 0 2px Canvas;
      }
      /* The navigator hides a covered screen with display: none, so that its lists lose their place and Back lays it out
         anew. navigation/coverable.tsx hides it instead. */
      @supports (content-visibility: hidden) {
        #root div[aria-hidden='true'][style*='display: none'] {
          display: flex !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Giftshop needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
