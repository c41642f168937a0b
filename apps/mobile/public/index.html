<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#111827" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its size. Its list would otherwise measure every row as empty, and draw them all. */
      #root [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      #loading {
        margin: auto;
        padding: 24px;
        font:
          16px system-ui,
          sans-serif;
        text-align: center;
      }
      #loading a {
        display: block;
        margin-top: 24px;
        padding: 20px;
        border-radius: 10px;
        background: #b91c1c;
        color: #fff;
        font-size: 20px;
        font-weight: 700;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <!-- On a bad signal this is all there is for a while, so it already points to 112. -->
      <div id="loading">
        Opening Neighbourhood Watch…
        <noscript>It needs JavaScript, which is turned off in this browser.</noscript>
        <a href="tel:112">In an emergency, dial 112</a>
      </div>
    </div>
  </body>
</html>
