<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Indoor Football</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f2f4f1, #0d1310);
      }
      #root {
        display: flex;
      }
      /* The card that the server adds for a match's link. It stands where Sign-in will draw it. */
      #link {
        position: fixed;
        inset: 0;
        z-index: 1;
        display: flex;
        flex-direction: column;
        padding: 0 max(16px, 50% - 304px);
        background: light-dark(#f2f4f1, #0d1310);
        color: light-dark(#111d17, #eef3ef);
        font:
          16px/22px -apple-system,
          Roboto,
          Arial,
          sans-serif;
      }
      #link h1,
      #link h2,
      #link p {
        margin: 0;
        overflow-wrap: anywhere;
      }
      #link h1,
      #link h2 {
        font:
          600 30px/36px BarlowCondensed,
          'Avenir Next Condensed',
          sans-serif-condensed,
          'Arial Narrow',
          Arial,
          sans-serif;
      }
      #link h1 {
        display: flex;
        align-items: center;
        gap: 12px;
        padding: 12px 0 20px;
        font-size: 26px;
      }
      #link h1 svg,
      #link article {
        border-radius: 10px;
        background: #0b5a30;
        background: light-dark(#0b5a30, #114428);
        color: #fff;
      }
      #link article {
        flex: 1;
        display: flex;
        flex-direction: column;
        gap: 4px;
        padding: 16px;
      }
      #link article svg {
        flex: 1 1 0;
        min-height: 0;
        width: 100%;
        margin-bottom: 8px;
      }
      #link h2 {
        font-size: clamp(28px, 9.5vw, 44px);
        line-height: 50px;
      }
      #link small {
        font-size: 14px;
        color: #c8e6d3;
      }
      #link .terms {
        display: flex;
        flex-wrap: wrap;
        justify-content: space-between;
        gap: 0 12px;
        margin-top: 8px;
      }
      #link footer {
        height: min(228px, 30%);
        display: grid;
        place-items: center;
        color: light-dark(#526058, #a2b2a8);
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to book a pitch.</noscript>
    <div id="root"></div>
  </body>
</html>
