<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Planter Tracker</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(../../src/assets/fonts/MaterialDesignIcons.ttf);
      }
      html,
      body,
      #app {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #app {
        display: flex;
        flex-direction: column;
      }
      * {
        scrollbar-width: none;
      }
      body[data-cover]:not([data-cover=''])::after {
        content: attr(data-cover);
        position: fixed;
        inset: 0;
        z-index: 100000;
        display: grid;
        place-items: center;
        padding: 32px;
        background: #0b1116;
        color: #fff;
        font:
          18px/1.4 system-ui,
          sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="app"></div>
    <script>
      // A list draws its later rows when the browser is idle, which a busy one may never report.
      // Without this function, react-native-web uses a timer.
      window.requestIdleCallback = undefined;
    </script>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
