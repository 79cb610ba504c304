import {control, latLng, map as createLeafletMap, Projection} from 'leaflet';

import {addPlaceNames, loadPlacesInView} from './addPlaceNames';
import {addSavedLocation} from './addSavedLocation';
import {addZoomToggle} from './addZoomToggle';
import {createGridLayer, SCALE_BAR_MAX_WIDTH_PX} from './createGridLayer';
import {createTerrainLayer} from './createTerrainLayer';
import {findOverviewZoom, getCloseUpZoom, MAX_TERRAIN_ZOOM, MAX_ZOOM, MIN_ZOOM} from './zoomLevels';

const {MAX_LATITUDE} = Projection.SphericalMercator;

// Beyond this, the pin would touch the edge of the projection.
const MAX_PIN_LATITUDE = 84;

// A place nearer than this to the view's edge may have no room for its label, so it does not orient the user.
const LABEL_MARGIN_PX = 32;

function createMap() {
  const hasMotion = !window.matchMedia('(prefers-reduced-motion: reduce)').matches;
  const map = createLeafletMap('map', {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: [
      [-MAX_LATITUDE, -540],
      [MAX_LATITUDE, 540],
    ],
    maxBoundsViscosity: 1,
    zoomControl: false,
    attributionControl: false,
    doubleClickZoom: false,
    zoomAnimation: hasMotion,
    fadeAnimation: hasMotion,
    inertia: hasMotion,
  });
  control.scale({imperial: false, maxWidth: SCALE_BAR_MAX_WIDTH_PX}).addTo(map);
  return map;
}

/** Web Mercator ends short of the poles. The circle and the grid look the same anywhere, so they stand alone there. */
function showGridOnly(map, accuracyM, colors) {
  const pin = latLng(0, 0);
  const closeUpZoom = getCloseUpZoom({lat: pin.lat, accuracyM}, map.getSize());
  map.setView(pin, closeUpZoom).setMinZoom(closeUpZoom).setMaxBounds(map.getBounds());
  createGridLayer(map, {center: pin, minZoom: MIN_ZOOM, color: colors.border}).addTo(map);
  addSavedLocation(map, pin, accuracyM);
}

/** Resolves when the opening view is complete. `onError` receives a failure of any later view. */
export async function showMap({lat, lon, accuracyM}, colors, onError) {
  const map = createMap();
  if (Math.abs(lat) > MAX_PIN_LATITUDE) {
    showGridOnly(map, accuracyM, colors);
    return;
  }

  const pin = latLng(lat, lon);
  const loadPlacesAroundPin = zoom => loadPlacesInView(map, {viewCenter: pin, zoom, pin, marginPx: LABEL_MARGIN_PX});
  const closeUpZoom = getCloseUpZoom({lat, accuracyM}, map.getSize());
  const overviewZoom = await findOverviewZoom(closeUpZoom, async zoom => (await loadPlacesAroundPin(zoom)).length);

  map.setView(pin, overviewZoom);
  control.attribution({prefix: false}).addAttribution('Natural Earth · GeoNames (CC BY 4.0)').addTo(map);
  createGridLayer(map, {center: pin, minZoom: MAX_TERRAIN_ZOOM + 1, color: colors.border}).addTo(map);
  addSavedLocation(map, pin, accuracyM);
  addZoomToggle(map, {pin, overviewZoom, closeUpZoom});
  const terrainLayer = createTerrainLayer(colors).on('tileerror', ({error}) => onError(error));
  await new Promise(resolve => terrainLayer.once('load', resolve).addTo(map));
  await addPlaceNames(map, {pin, landmarks: await loadPlacesAroundPin(overviewZoom), onError});
}
