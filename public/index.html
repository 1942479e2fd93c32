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
      /* Japanese breaks between phrases, unless one phrase is longer than its line. */
      :where([dir]) {
        max-width: 100%;
      }
      [style*='text-align: center'] {
        text-wrap-style: balance;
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
