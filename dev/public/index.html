<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Raseef · رصيف</title>
    <style>
      html {
        height: 100%;
        background: #134e4a;
      }
      /* The transform makes the body the containing block of modals, so they stay in the column. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
      }
      /* A covered screen keeps its layout, as on a phone. Otherwise its list forgets its position. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
        pointer-events: none;
      }
      :focus-visible {
        outline: 2px solid #0d9488;
        outline-offset: -2px;
      }
      [tabindex='-1']:focus-visible {
        outline: none;
      }
      #announcements {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="announcements" role="log" aria-live="polite"></div>
  </body>
</html>
