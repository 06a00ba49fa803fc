<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sheaf preview controls</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./system/system.css" />
  </head>
  <body class="system controls">
    <main id="root"></main>
    <script type="module" src="./controls_page.js"></script>
  </body>
</html>
