<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shirttail</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* On a phone, a multiline TextInput grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* A phone draws no focus ring inside a TextInput; the app's fields show focus with their own border. */
      input:not([type="date"], [type="time"]),
      textarea {
        outline: none;
      }
      /* A covered screen keeps its layout, as on a phone. Without one, a list measures its rows as 0 and mounts them all. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
