@font-face {
  font-family: Figtree;
  font-weight: 600;
  src: url('../assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 800;
  src: url('../assets/fonts/Figtree-ExtraBold.ttf');
}

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

body:not(.is-ready) > * {
  opacity: 0;
}

[hidden] {
  display: none !important;
}

#map {
  background: var(--land);
  color: var(--text);
  font:
    600 12px/15px Figtree,
    sans-serif;
}

/* Overlaps the squares, which otherwise show seams at a fractional pixel ratio. */
.leaflet-tile {
  width: 256.5px !important;
  height: 256.5px !important;
}

/* Saved location */

.pin-body {
  fill: var(--primary);
  stroke: var(--surface);
  stroke-width: 2.5;
  stroke-linejoin: round;
}

.pin-center {
  fill: var(--onPrimary);
}

.pin-shadow {
  opacity: 0.28;
}

.accuracy-circle {
  fill: var(--primary);
  fill-opacity: 0.14;
  stroke: var(--primary);
  stroke-width: 1.5;
}

.accuracy-label span {
  position: absolute;
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--primary);
  color: var(--onPrimary);
  font-weight: 800;
  white-space: nowrap;
  transform: translate(-50%, -50%);
}

/* Place names. The padding of each side matches getLabelCandidates. */

.leaflet-labels-pane {
  z-index: 500;
  pointer-events: none;
}

.place {
  position: absolute;
  white-space: nowrap;
  text-shadow:
    1px 1px 1px var(--land),
    -1px 1px 1px var(--land),
    1px -1px 1px var(--land),
    -1px -1px 1px var(--land),
    0 0 3px var(--land),
    0 0 4px var(--land);
}

.place.city {
  font-size: 15px;
  font-weight: 800;
  line-height: 18px;
}

.place.town {
  font-size: 13px;
}

.place.village {
  color: var(--secondaryText);
}

.place::before {
  content: '';
  position: absolute;
  top: calc(50% - 3px);
  left: calc(50% - 3px);
  box-sizing: border-box;
  width: 6px;
  height: 6px;
  border: 1.5px solid var(--secondaryText);
  border-radius: 50%;
  background: var(--land);
}

.place.city::before {
  border-color: var(--text);
  background: var(--text);
}

.place.right {
  padding-left: 10px;
}

.place.right::before {
  left: 0;
}

.place.left {
  padding-right: 10px;
}

.place.left::before {
  left: calc(100% - 6px);
}

.place.below {
  padding-top: 7px;
}

.place.below::before {
  top: 0;
}

.place.above {
  padding-bottom: 7px;
}

.place.above::before {
  top: calc(100% - 6px);
}

.place.covered::before {
  content: none;
}

.pointer {
  position: absolute;
  display: grid;
  width: max-content;
  grid-template-columns: auto auto;
  align-items: center;
  column-gap: 7px;
  padding: 5px 11px 5px 9px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow:
    0 0 0 1px var(--town),
    0 1px 5px #0002;
  white-space: nowrap;
}

.pointer-arrow {
  grid-row: span 2;
  width: 13px;
  height: 13px;
  background: var(--primary);
  clip-path: polygon(100% 50%, 0 92%, 24% 50%, 0 8%);
}

.pointer-name {
  max-width: 92px;
  overflow: hidden;
  font-weight: 800;
  text-overflow: ellipsis;
}

.pointer-distance {
  color: var(--secondaryText);
  font-size: 11px;
  line-height: 13px;
}

/* Controls */

#zoom-button {
  position: absolute;
  top: 10px;
  right: 10px;
  z-index: 1000;
  width: 48px;
  height: 48px;
  padding: 12px;
  border: 0;
  border-radius: 16px;
  background: var(--surface);
  box-shadow:
    0 0 0 1px var(--town),
    0 1px 5px #0002;
  fill: none;
  stroke: var(--primary);
  stroke-width: 2;
  stroke-linecap: round;
}

#zoom-button:active {
  background: var(--primaryContainer);
}

#zoom-button.is-zoomed-in .plus-stem {
  display: none;
}

#map .leaflet-control-scale {
  margin: 0 0 10px 14px;
}

#map .leaflet-control-scale-line {
  padding: 0 0 2px;
  border: 0;
  border-bottom: 2px solid var(--text);
  background: none;
  color: var(--text);
  font-size: 11px;
  text-shadow: 0 0 3px var(--land);
}

#map .leaflet-control-attribution {
  margin: 0 12px 7px 0;
  padding: 1px 6px;
  border-radius: 8px;
  background: var(--land);
  color: var(--secondaryText);
  font-size: 9px;
}
