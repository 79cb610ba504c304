export const NOT_LIVE_STATEMENT = 'A saved disconnection location, not live tracking';

// Five decimals resolve about 1 m. The result can be pasted into any maps app.
export const formatCoordinates = ({lat, lon}) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

/** Without the query, maps apps center on the position but drop no pin to navigate to. */
export function createGeoUri({lat, lon}) {
  const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  return `geo:${position}?q=${position}`;
}
