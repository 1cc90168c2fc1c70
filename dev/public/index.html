<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Watchdesk preview</title>
    <style>
      /* NativeWind reads this before the dev server has injected its stylesheet. */
      :root {
        --css-interop-darkMode: class dark;
      }
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus outline; the field's border shows focus. */
      input,
      textarea {
        outline: none;
      }
      /* On a phone, a multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
