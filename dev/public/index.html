<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Najimi</title>
    <style>
      html {
        height: 100%;
        background: #ddd7ec;
      }
      /* The transform keeps sheets and dialogs, which are fixed, inside the phone-width column. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
