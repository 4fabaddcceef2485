<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="only light" />
    <!-- The address names the code that is open, which no request should pass on. -->
    <meta name="referrer" content="no-referrer" />
    <title>Medical Coding Study</title>
    <link rel="icon" href="<%= require('../assets/icon.svg') %>" />
    <style>
      @font-face {
        font-family: 'AtkinsonHyperlegible-Regular';
        src: url("<%= require('../assets/fonts/AtkinsonHyperlegible-Regular.ttf') %>");
      }
      @font-face {
        font-family: 'AtkinsonHyperlegible-Bold';
        src: url("<%= require('../assets/fonts/AtkinsonHyperlegible-Bold.ttf') %>");
      }
      html,
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      /* Were the body as tall as the app, the stack would write a style sheet at each new screen. */
      #root {
        position: fixed;
        inset: 0;
        display: flex;
        overflow: hidden;
      }
      /* A covered screen keeps its layout, and is not restyled as it goes and comes back. */
      [style*='visibility:'] {
        contain: strict;
      }
      [style*='visibility: hidden'] {
        content-visibility: hidden;
      }
      #splash {
        margin: auto;
        text-align: center;
        font:
          16px/28px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        color: #147a7a;
      }
      #splash b {
        font-size: 20px;
        font-weight: 600;
      }
      #splash code {
        font: 18px 'AtkinsonHyperlegible-Bold';
      }
    </style>
    <script>
      // A browser fetches a font at its first use, by when the network may be gone.
      document.fonts.forEach((font) => font.load());
    </script>
  </head>
  <body>
    <div id="root">
      <!-- Shown while the scripts load, in which time the browser also readies the app's fonts. -->
      <p id="splash"><b>Medical Coding Study</b><br />Offline <code>ICD-10-CM</code></p>
    </div>
  </body>
</html>
