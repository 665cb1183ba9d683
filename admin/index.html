<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shiftlark</title>
    <script type="module" src="./src/main.tsx"></script>
  </head>
  <body></body>
</html>
