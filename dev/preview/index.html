<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Hashpenny</title>
    <link rel="icon" href="/preview/icon.svg" />
    <style>
      @font-face {
        font-family: Commissioner-Regular;
        src: url(/preview/Commissioner-Regular.ttf);
      }
      @font-face {
        font-family: Commissioner-Medium;
        src: url(/preview/Commissioner-Medium.ttf);
      }
      @font-face {
        font-family: Commissioner-SemiBold;
        src: url(/preview/Commissioner-SemiBold.ttf);
      }
      @font-face {
        font-family: Commissioner-Bold;
        src: url(/preview/Commissioner-Bold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/preview/MaterialDesignIcons.ttf);
      }
      * {
        scrollbar-width: none;
      }
      html {
        background: #e2e1ec;
        color: #252233;
        font:
          14px Commissioner-Medium,
          sans-serif;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        flex-direction: column;
        overflow: clip;
      }
      /* A covered screen keeps its layout, as on a phone. Without one, its
         list measures rows as 0 high and mounts all of them. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      #building {
        margin: auto;
        padding: 24px;
        text-align: center;
      }
      #controls {
        display: none;
      }
      @media (min-width: 760px) {
        html {
          width: 390px;
          height: min(844px, 100vh);
          margin-left: calc(50vw - 360px);
        }
        /* The transform makes the body contain the entry editor's fixed Modal. */
        body {
          transform: translateZ(0);
        }
        #root {
          box-shadow: 0 8px 32px #25223333;
        }
        #controls {
          display: block;
          position: absolute;
          top: 16px;
          left: 422px;
          width: 300px;
          max-height: calc(100% - 32px);
          overflow: auto;
        }
        #controls fieldset {
          display: flex;
          flex-wrap: wrap;
          gap: 8px;
          min-width: 0;
          margin: 0 0 12px;
          border: 1px solid #c6c5d2;
          border-radius: 12px;
        }
        #controls pre {
          margin: 0;
          font-size: 11px;
          white-space: pre-wrap;
          overflow-wrap: anywhere;
        }
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p id="building">
        Building Hashpenny. The first load takes about a minute.
      </p>
    </div>
    <aside id="controls"></aside>
    <script
      src="/dev/main.bundle?platform=web&dev=true"
      async
      onerror="
        document.getElementById('building').textContent =
          'The build failed. See the terminal.'
      "></script>
  </body>
</html>
