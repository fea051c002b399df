<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- After a dropped connection the Firestore SDK would load a test image from google.com. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data: blob:" />
    <title>%WEB_TITLE%</title>
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F2F5F1" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D1210" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #f2f5f1;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0d1210;
        }
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Tidyfinch needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
