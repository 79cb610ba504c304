import {circle, divIcon, marker} from 'leaflet';

import {formatDistance} from './formatDistance';

const MIN_LABELED_RADIUS_PX = 34;

const addMarker = (map, latLng, iconOptions) =>
  marker(latLng, {icon: divIcon(iconOptions), interactive: false, keyboard: false}).addTo(map);

/** Adds the pin, the accuracy circle and, while the circle is large enough to carry it, its radius as text. */
export function addSavedLocation(map, pin, accuracyM) {
  const accuracyCircle = circle(pin, {radius: accuracyM, className: 'accuracy-circle', interactive: false}).addTo(map);
  addMarker(map, pin, {
    className: 'pin',
    html: document.getElementById('pin-template').innerHTML,
    iconSize: [36, 48],
    iconAnchor: [18, 44],
  });

  const text = document.createElement('span');
  text.textContent = `Within ${formatDistance(accuracyM)}`;
  const labelPosition = [accuracyCircle.getBounds().getSouth(), pin.lng];
  addMarker(map, labelPosition, {className: 'accuracy-label', html: text, iconSize: [0, 0]});

  const updateLabel = () => {
    text.hidden = map.project(labelPosition).distanceTo(map.project(pin)) < MIN_LABELED_RADIUS_PX;
  };
  map.on('zoomend', updateLabel);
  updateLabel();
}
