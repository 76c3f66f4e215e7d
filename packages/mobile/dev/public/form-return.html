<!doctype html>
<html lang="en">
  <title>Returning to Evenfare</title>
  <script>
    // Plays the part of the phone's deep link.
    parent.postMessage({ formReturnUrl: location.href }, location.origin);
  </script>
</html>
