<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Yuato</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        max-width: 430px;
        margin: 0 auto;
        background: #8a8f96;
      }
      /* The transform keeps fixed-position modals inside the phone's width. */
      body {
        margin: 0;
        overflow: hidden;
        transform: translateZ(0);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
