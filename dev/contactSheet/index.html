<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Earmark contact sheet</title>
    <link rel="icon" href="data:," />
  </head>
  <body style="margin: 0">
    <div id="root"></div>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
