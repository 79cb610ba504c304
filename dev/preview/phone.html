<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Earmark</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./phone/phone.css" />
    <link rel="stylesheet" href="./phone/homeScreen.css" />
    <link rel="stylesheet" href="./phone/systemSurfaces.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone/main.jsx"></script>
  </body>
</html>
