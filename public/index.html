<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#1a1a1a" />
    <title>もっきり Mokkiri</title>
    <link rel="icon" type="image/png" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      @media screen {
        html,
        body,
        #root {
          height: 100%;
        }
        body {
          position: fixed;
          width: 100%;
          margin: 0;
          overflow: hidden;
          background: #1a1a1a;
          line-break: strict;
          word-break: auto-phrase;
        }
        #printed-page {
          display: none;
        }
      }
      @media print {
        html {
          color-scheme: light;
        }
        body:has(> #printed-page) > :not(#printed-page) {
          display: none !important;
        }
      }
      /* For src/device/elements.web.tsx. The app's own styles win over :where(). */
      :where(.box, .words) {
        position: relative;
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
      }
      :where(.box) {
        z-index: 0;
        display: flex;
        flex: none;
        flex-direction: column;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
        background: none;
        list-style: none;
      }
      button.box:enabled {
        cursor: pointer;
        touch-action: manipulation;
      }
      button.box:enabled:active {
        opacity: 0.7;
      }
      :where(.words) {
        /* Japanese breaks between phrases, unless one phrase is longer than its line. */
        max-width: 100%;
        font-weight: normal;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
        unicode-bidi: plaintext;
      }
      .balanced {
        text-wrap-style: balance;
      }
      .one-line {
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      .few-lines {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        overflow: clip;
        text-overflow: ellipsis;
      }
      .glyph {
        font-family: Ionicons;
        -webkit-user-select: none;
        user-select: none;
      }
      [data-seen='false'] * {
        font-family: sans-serif !important;
      }
      #root {
        display: flex;
      }
      /* The launch screen, until the app's script has arrived. */
      #root:empty {
        background: #7e13b1 url('/launch-mark.png') center / 288px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>ご利用にはJavaScriptが必要です。 <span lang="en">Mokkiri needs JavaScript.</span></noscript>
    <div id="root"></div>
  </body>
</html>
