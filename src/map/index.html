<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file:; style-src 'self' file:; font-src data:; base-uri 'none'; form-action 'none'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <title>Map</title>
    <link rel="stylesheet" href="map.css" />
  </head>
  <body>
    <div id="map"></div>
    <button id="zoom-button" type="button" hidden>
      <svg viewBox="0 0 24 24" aria-hidden="true">
        <circle cx="10.5" cy="10.5" r="6.5" />
        <path d="m15.5 15.5 5 5M7.75 10.5h5.5" />
        <path class="plus-stem" d="M10.5 7.75v5.5" />
      </svg>
    </button>
    <template id="pin-template">
      <svg viewBox="0 0 36 48" role="img" aria-label="Saved location">
        <ellipse class="pin-shadow" cx="18" cy="44" rx="6" ry="2.5" />
        <path class="pin-body" d="M18 44C15 37 3 29 3 17a15 15 0 0 1 30 0c0 12-12 20-15 27Z" />
        <circle class="pin-center" cx="18" cy="17" r="5.5" />
      </svg>
    </template>
    <script src="map.js"></script>
  </body>
</html>
