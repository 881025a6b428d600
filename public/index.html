<!doctype html>
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta
      name="description"
      content="Расписание турниров, запись и рейтинг спортивного покера в клубах России" />
    <meta
      name="theme-color"
      content="#f4f4f5"
      media="(prefers-color-scheme: light)" />
    <meta
      name="theme-color"
      content="#16181b"
      media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link
      rel="preload"
      as="font"
      type="font/woff2"
      crossorigin
      href="<%= require('../src/assets/fonts/Onest-Regular.woff2') %>" />
    <link
      rel="preload"
      as="font"
      type="font/woff2"
      crossorigin
      href="<%= require('../src/assets/fonts/Onest-SemiBold.woff2') %>" />
    <link
      rel="preload"
      as="font"
      type="font/woff2"
      crossorigin
      href="<%= require('../src/assets/fonts/Onest-Bold.woff2') %>" />
    <title>Финалка</title>
  </head>
  <body>
    <noscript>Включите JavaScript, чтобы открыть «Финалку».</noscript>
    <div id="root"></div>
  </body>
</html>
