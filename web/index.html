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
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // A browser fetches a font at its first use, by when the network may be gone.
      document.fonts.forEach((font) => font.load());
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
