import {bounds, point} from 'leaflet';

import {COARSE_LEVEL, decodePath, FINE_LEVEL, getTileKey, TILE_EXTENT} from './tileFormat.mjs';
import {MIN_FINE_ZOOM} from './zoomLevels';

const registeredTiles = new Map();
const tilePromises = new Map();

// Tiles are scripts because a page on file:// cannot use fetch.
window.registerTile = (key, tile) => registeredTiles.set(key, tile);

function decodeShape(encodedPaths) {
  const paths = encodedPaths.map(decodePath);
  return {paths, bounds: bounds(paths.flat().map(({x, y}) => point(x, y)))};
}

function decodeTile({places, ...layers}) {
  return {
    ...Object.fromEntries(Object.entries(layers).map(([name, shapes]) => [name, shapes.map(decodeShape)])),
    places: places.map(([name, x, y, magnitude]) => ({name, x, y, magnitude})),
  };
}

async function requestTile(key) {
  const script = document.createElement('script');
  await new Promise(resolve => {
    Object.assign(script, {src: `tiles/${key}.js`, onload: resolve, onerror: resolve});
    document.head.append(script);
  });
  script.remove();
  const tile = registeredTiles.get(key);
  if (!registeredTiles.delete(key)) {
    throw new Error(`Tile ${key} is missing or damaged`);
  }
  return decodeTile(tile);
}

/** Returns the data level for a zoom, the size of its tiles in pixels, and pixels per tile coordinate. */
export function getTileScale(zoom) {
  const level = zoom >= MIN_FINE_ZOOM ? FINE_LEVEL : COARSE_LEVEL;
  const tileSizePx = 256 * 2 ** (zoom - level);
  return {level, tileSizePx, scale: tileSizePx / TILE_EXTENT};
}

/** `x` may lie beyond the antimeridian in either direction. */
export function loadTile({level, x, y}) {
  const tileCount = 2 ** level;
  const key = getTileKey({level, x: ((x % tileCount) + tileCount) % tileCount, y});
  if (!tilePromises.has(key)) {
    tilePromises.set(key, requestTile(key));
  }
  return tilePromises.get(key);
}

/** Resolves to the places within `pixelBounds` as `{name, magnitude, position}`, most populous first. */
export async function loadPlaces(pixelBounds, zoom) {
  const {level, tileSizePx, scale} = getTileScale(zoom);
  const first = pixelBounds.min.divideBy(tileSizePx).floor();
  const last = pixelBounds.max.divideBy(tileSizePx).floor();

  const loadTilePlaces = async (tileX, tileY) => {
    const {places} = await loadTile({level, x: tileX, y: tileY});
    return places
      .filter(({x, y}) => x >= 0 && x < TILE_EXTENT && y >= 0 && y < TILE_EXTENT)
      .map(({name, x, y, magnitude}) => ({
        name,
        magnitude,
        position: point(tileX * tileSizePx + x * scale, tileY * tileSizePx + y * scale),
      }))
      .filter(({position}) => pixelBounds.contains(position));
  };

  const requests = [];
  for (let x = first.x; x <= last.x; x++) {
    for (let y = Math.max(first.y, 0); y <= Math.min(last.y, 2 ** level - 1); y++) {
      requests.push(loadTilePlaces(x, y));
    }
  }
  return (await Promise.all(requests)).flat().sort((left, right) => right.magnitude - left.magnitude);
}
