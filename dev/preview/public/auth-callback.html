<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Workface sign-in</title>
  </head>
  <body>
    <p>You can close this window.</p>
    <script>
      // dev/preview/auth-session.ts listens on this channel.
      new BroadcastChannel('workface-auth').postMessage(location.href);
    </script>
  </body>
</html>
