import {bounds} from 'leaflet';

import {drawLabels} from './drawLabels';
import {loadPlaces} from './tileSource';
import {MAX_TERRAIN_ZOOM} from './zoomLevels';

const POINTER_CANDIDATE_COUNT = 8;

/** Resolves to the places in a view around `viewCenter`, most populous first, with their distance from `pin`. */
export async function loadPlacesInView(map, {viewCenter, zoom, pin, marginPx = 0}) {
  const centerPx = map.project(viewCenter, zoom);
  const halfSize = map.getSize().divideBy(2).subtract([marginPx, marginPx]);
  const places = await loadPlaces(bounds(centerPx.subtract(halfSize), centerPx.add(halfSize)), zoom);
  return places.map(({position, ...place}) => {
    const latLng = map.unproject(position, zoom);
    return {...place, latLng, distanceM: pin.distanceTo(latLng)};
  });
}

const sortByDistance = places => [...places].sort((left, right) => left.distanceM - right.distanceM);

/** Names the places in view after every move. Where there is no terrain, it also points to the nearest `landmarks`. */
export function addPlaceNames(map, {pin, landmarks, onError}) {
  const pane = map.createPane('labels');
  const nearestLandmarks = sortByDistance(landmarks).slice(0, POINTER_CANDIDATE_COUNT);
  let latestRequestId = 0;

  async function updateLabels() {
    const requestId = ++latestRequestId;
    const zoom = map.getZoom();
    const places = await loadPlacesInView(map, {viewCenter: map.getCenter(), zoom, pin});
    if (requestId !== latestRequestId) {
      return;
    }
    const viewBounds = map.getBounds();
    const hasPointers = zoom > MAX_TERRAIN_ZOOM && viewBounds.contains(pin);
    drawLabels(map, {
      // The largest place and the one nearest to the pin orient best, so they choose their positions first.
      places: [...new Set([...places.slice(0, 1), ...sortByDistance(places).slice(0, 1), ...places])],
      pointerPlaces: hasPointers ? nearestLandmarks.filter(({latLng}) => !viewBounds.contains(latLng)) : [],
    });
  }

  map.on('zoomstart', () => {
    latestRequestId++;
    pane.replaceChildren();
  });
  map.on('moveend resize', () => updateLabels().catch(onError));
  return updateLabels();
}
