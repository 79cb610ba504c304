export const MIN_ZOOM = 3;
export const MAX_ZOOM = 20;

/** From this zoom on, the page draws the fine tiles. */
export const MIN_FINE_ZOOM = 7;

/** Coasts can be 1-2 km off and rivers more, so beyond these zooms they would put the pin on the wrong shore. */
export const MAX_TERRAIN_ZOOM = 11;
export const MAX_RIVER_ZOOM = 10;

const EQUATOR_LENGTH_M = 40075017;

// The share of the view's shorter side that the accuracy circle may cover.
const CIRCLE_SHARE = 0.62;

export const getMetersPerPixel = (lat, zoom) =>
  (EQUATOR_LENGTH_M * Math.cos((lat * Math.PI) / 180)) / (256 * 2 ** zoom);

/** Returns the highest zoom at which the accuracy circle fits a view of `viewSize` pixels. */
export function getCloseUpZoom({lat, accuracyM}, viewSize) {
  const maxRadiusPx = (CIRCLE_SHARE * Math.min(viewSize.x, viewSize.y)) / 2;
  const zoom = Math.floor(Math.log2((maxRadiusPx * getMetersPerPixel(lat, 0)) / accuracyM));
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

// A zoom orients the user if it shows this many places. The closest one is worth its coarse coast only in a city.
const getRequiredPlaceCount = zoom => (zoom === MAX_TERRAIN_ZOOM ? 8 : zoom >= MIN_FINE_ZOOM ? 3 : 2);

/** Resolves to the highest zoom well below the close-up at which `countPlaces(zoom)` finds enough named places. */
export async function findOverviewZoom(closeUpZoom, countPlaces) {
  for (let zoom = Math.min(MAX_TERRAIN_ZOOM, closeUpZoom - 2); zoom > MIN_ZOOM; zoom--) {
    if ((await countPlaces(zoom)) >= getRequiredPlaceCount(zoom)) {
      return zoom;
    }
  }
  return MIN_ZOOM;
}
