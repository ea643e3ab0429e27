<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Planter Tracker demo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <iframe id="phone" title="The phone" src="./phone.html"></iframe>
    <aside id="panel" aria-label="Simulated rig"></aside>
  </body>
</html>
