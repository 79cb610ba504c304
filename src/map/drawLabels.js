import {DomUtil} from 'leaflet';

import {formatDistance} from './formatDistance';
import {
  createLabelLayout,
  getEdgeBox,
  getInscribedSquare,
  getLabelCandidates,
  getCoveredPlaceCandidates,
} from './labelLayout';

const OBSTACLE_SELECTOR = '.pin, .accuracy-label span, .leaflet-control, #zoom-button';
const VIEW_AREA_PER_LABEL_PX = 8500;
const MAX_CANDIDATE_COUNT = 150;
const MAX_POINTER_COUNT = 3;
const DOT_SIZE_PX = 6;

// In radians. A pointer may slide this far along the edge to find room; its arrow keeps the true direction.
const POINTER_ANGLE_OFFSETS = [0, 0.2, -0.2, 0.4, -0.4, 0.6, -0.6, 0.8, -0.8, 1, -1];

const getRankClass = magnitude => (magnitude >= 57 ? 'city' : magnitude >= 47 ? 'town' : 'village');

function createElement(className, parent, text = '') {
  const element = DomUtil.create('div', className, parent);
  element.textContent = text;
  return element;
}

const measureElement = element => ({width: element.offsetWidth, height: element.offsetHeight});

function positionElement(map, element, {left, top}) {
  DomUtil.setPosition(element, map.containerPointToLayerPoint([left, top]).round());
}

function drawPlaceLabel(map, layout, {name, magnitude, latLng}) {
  const label = createElement(`place ${getRankClass(magnitude)}`, map.getPane('labels'), name);
  const position = map.latLngToContainerPoint(latLng);
  const size = measureElement(label);
  const pinBox = document.querySelector('.pin').getBoundingClientRect();
  const candidates = [
    ...getLabelCandidates(position, size, DOT_SIZE_PX),
    ...getCoveredPlaceCandidates(position, size, pinBox),
  ];
  const candidate = candidates.find(({box}) => layout.reserveBox(box));
  if (!candidate) {
    label.remove();
    return false;
  }
  label.classList.add(candidate.side);
  positionElement(map, label, candidate.box);
  return true;
}

function drawPointer(map, layout, {name, latLng, distanceM}) {
  const pointer = createElement('pointer', map.getPane('labels'));
  const direction = map.latLngToContainerPoint(latLng).subtract(map.getSize().divideBy(2));
  const angle = Math.atan2(direction.y, direction.x);
  createElement('pointer-arrow', pointer).style.transform = `rotate(${angle}rad)`;
  createElement('pointer-name', pointer, name);
  createElement('pointer-distance', pointer, formatDistance(Math.ceil(distanceM / 100) * 100));
  const size = measureElement(pointer);
  const box = POINTER_ANGLE_OFFSETS.map(offset => getEdgeBox(angle + offset, size, map.getSize())).find(
    layout.reserveBox,
  );
  if (!box) {
    pointer.remove();
    return false;
  }
  positionElement(map, pointer, box);
  return true;
}

function drawUpTo(maxCount, places, drawPlace) {
  // GeoNames lists some places twice.
  const drawnNames = new Set();
  for (const place of places.slice(0, MAX_CANDIDATE_COUNT)) {
    if (drawnNames.size < maxCount && !drawnNames.has(place.name) && drawPlace(place)) {
      drawnNames.add(place.name);
    }
  }
}

/**
 * Replaces the labels, in the order given and without overlap. `places` are named where they lie, and
 * `pointerPlaces` at the edge of the view, with their direction and their distance from the pin.
 */
export function drawLabels(map, {places, pointerPlaces}) {
  map.getPane('labels').replaceChildren();
  const viewSize = map.getSize();
  const obstacles = [...document.querySelectorAll(OBSTACLE_SELECTOR)].map(element => element.getBoundingClientRect());
  const layout = createLabelLayout(viewSize, obstacles);
  drawUpTo((viewSize.x * viewSize.y) / VIEW_AREA_PER_LABEL_PX, places, place => drawPlaceLabel(map, layout, place));
  layout.addObstacle(getInscribedSquare(document.querySelector('.accuracy-circle').getBoundingClientRect()));
  drawUpTo(MAX_POINTER_COUNT, pointerPlaces, place => drawPointer(map, layout, place));
}
