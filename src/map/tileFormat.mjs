/**
 * The tile format, shared by the build script and the page.
 *
 * A tile is a script that calls `registerTile(key, {land, lakes, rivers, borders, regions, places})`.
 * The first five are arrays of shapes, a shape is an array of paths, and a path is `[x, y, dx, dy, ...]`.
 * `places` is an array of `[name, x, y, magnitude]`, most populous first. Coordinates run from 0 to TILE_EXTENT.
 */
export const TILE_EXTENT = 16384;

/** Geometry continues this far beyond each edge, so that strokes and rounded corners join across tiles. */
export const TILE_BUFFER = 256;

export const COARSE_LEVEL = 2;
export const FINE_LEVEL = 5;

export const getTileKey = ({level, x, y}) => `${level}-${x}-${y}`;

export function encodePath(points) {
  return points.flatMap(([x, y], index) => (index ? [x - points[index - 1][0], y - points[index - 1][1]] : [x, y]));
}

export function decodePath(deltas) {
  const points = [];
  let x = 0;
  let y = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    x += deltas[index];
    y += deltas[index + 1];
    points.push({x, y});
  }
  return points;
}

/** A magnitude is ten times the decimal logarithm of the population: 30 for 1,000 and 60 for 1,000,000. */
export const getMagnitude = population => Math.round(10 * Math.log10(Math.max(population, 500)));

/** The radius, in tile coordinates, of the halftone around a place. It is a symbol of population, not a boundary. */
export function getPopulationRadius(magnitude, level) {
  const radiusAtFineLevel = 1.7 * 10 ** (0.033 * magnitude);
  return radiusAtFineLevel * 2 ** (level - FINE_LEVEL);
}
