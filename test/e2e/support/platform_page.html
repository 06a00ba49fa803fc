<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover" />
    <title>Platform tests</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="../../../dev/fonts.css" />
    <link rel="stylesheet" href="../../../dev/page.css" />
    <link rel="stylesheet" href="../../../dev/system/system.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./platform_page.js"></script>
  </body>
</html>
