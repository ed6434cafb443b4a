<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Garbí preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }

      #root {
        display: flex;
      }

      /*
 * Gives the page a phone's safe-area insets. In a browser, react-native-safe-area-context measures the padding of a
 * hidden element that uses `env(safe-area-inset-*)`.
 */
      body > div[style*='safe-area-inset'] {
        padding: 24px 0 0 !important;
      }

      @media (min-height: 700px) {
        body > div[style*='safe-area-inset'] {
          padding: 47px 0 34px !important;
        }
      }

      /* A phone does not centre the text of a control, and its scroll bars take no space. */
      button {
        text-align: start;
      }

      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
