<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Workface preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring around a text field and no scroll bar track. */
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      /* react-native-web colours the thumb of a switch that is on teal; a phone's is white. */
      [style*='background-color: rgb(0, 150, 136)'] {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root">Building the preview…</div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true&lazy=true" defer></script>
  </body>
</html>
