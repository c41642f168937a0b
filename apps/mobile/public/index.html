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
    <link rel="manifest" href="/app/manifest.webmanifest" crossorigin="use-credentials" />
    <link rel="apple-touch-icon" href="/app/icons/apple.png" />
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
      /* With large text, one German or Finnish word can be wider than the screen. */
      @media (max-width: 300px) {
        html:not(:lang(en)) {
          -webkit-hyphens: auto;
          hyphens: auto;
          hyphenate-limit-chars: 10 4 4;
        }
      }
      /* A covered screen keeps its size. Its list would otherwise measure every row as empty, and draw them all. */
      #root [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      /* The cover matches the app's header, so that the Emergency button stays in place when the app takes over. */
      #cover {
        --page: #ffffff;
        --text: #374151;
        --header: #111827;
        --title: #ffffff;
        --emergency: #b91c1c;
        position: fixed;
        inset: 0;
        z-index: 1;
        display: flex;
        flex-direction: column;
        overflow: auto;
        background: var(--page);
        color: var(--text);
        font:
          16px/22px system-ui,
          sans-serif;
      }
      @media (prefers-color-scheme: dark) {
        #cover {
          --page: #1a1d21;
          --text: #d1d5db;
          --header: #0d0f12;
          --title: #e5e7eb;
          --emergency: #dc2626;
        }
      }
      #cover > * {
        padding: 12px max(16px, 50% - 304px);
      }
      #cover header {
        padding-top: calc(env(safe-area-inset-top) + 4px);
        background: var(--header);
      }
      #cover h1 {
        margin: 0 0 4px;
        overflow: hidden;
        color: var(--title);
        font-size: 18px;
        line-height: 48px;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      #cover h1 img {
        margin: 8px 8px 8px 0;
        vertical-align: top;
      }
      #cover main {
        margin: auto 0;
        text-align: center;
      }
      #cover a {
        display: grid;
        place-items: center;
        min-height: 64px;
        color: inherit;
      }
      #cover .button {
        border-radius: 10px;
        background: var(--emergency);
        color: #ffffff;
        font-size: 18px;
        font-weight: 700;
        text-decoration: none;
      }
      #cover a:active {
        opacity: 0.7;
      }
      #emergency:not(:target),
      #emergency:target + p {
        display: none;
      }
      #emergency {
        font-weight: 700;
        outline: none;
      }
      #reload {
        animation: wait 10s;
      }
      @keyframes wait {
        from,
        to {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <!-- The server fills this in, in the reader's language. src/shell/Cover.web.tsx removes it. -->
    <div id="cover"></div>
    <div id="root"></div>
  </body>
</html>
