import {getPopulationRadius} from './tileFormat.mjs';

// Divides the size of a square, so that the pattern continues across squares.
const DOTS_PER_SIDE = 40;
const MAX_DOT_RADIUS_SHARE = 0.25;

// A smaller place would be a stray dot.
const MIN_RADIUS_DOTS = 1.4;
const MIN_DENSITY = 0.05;

/** Returns, for each dot in row order, the sum over all places of a weight that falls from the place to its radius. */
function computeDensities(places, {area, level}, spacing) {
  const densities = new Float32Array(DOTS_PER_SIDE ** 2);
  for (const {x, y, magnitude} of places) {
    const radius = getPopulationRadius(magnitude, level) / spacing;
    if (radius < MIN_RADIUS_DOTS) {
      continue;
    }
    const centerColumn = (x - area.min.x) / spacing - 0.5;
    const centerRow = (y - area.min.y) / spacing - 0.5;
    const lastRow = Math.min(DOTS_PER_SIDE - 1, centerRow + radius);
    const lastColumn = Math.min(DOTS_PER_SIDE - 1, centerColumn + radius);
    for (let row = Math.max(0, Math.ceil(centerRow - radius)); row <= lastRow; row++) {
      for (let column = Math.max(0, Math.ceil(centerColumn - radius)); column <= lastColumn; column++) {
        const distance = Math.hypot(column - centerColumn, row - centerRow);
        densities[row * DOTS_PER_SIDE + column] += Math.max(0, 1 - distance / radius);
      }
    }
  }
  return densities;
}

/** Draws a halftone whose dots grow where many people live. The data has no outlines of towns. */
export function drawPopulation(context, places, view, color) {
  const {area} = view;
  const spacing = area.getSize().x / DOTS_PER_SIDE;
  context.beginPath();
  computeDensities(places, view, spacing).forEach((density, index) => {
    if (density >= MIN_DENSITY) {
      const x = area.min.x + ((index % DOTS_PER_SIDE) + 0.5) * spacing;
      const y = area.min.y + (Math.floor(index / DOTS_PER_SIDE) + 0.5) * spacing;
      context.moveTo(x, y);
      context.arc(x, y, spacing * MAX_DOT_RADIUS_SHARE * Math.sqrt(density / (density + 0.8)), 0, 2 * Math.PI);
    }
  });
  context.fillStyle = color;
  context.fill();
}
