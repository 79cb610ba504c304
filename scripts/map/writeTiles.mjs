import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import GeoJSONVT from 'geojson-vt';

import {COARSE_LEVEL, encodePath, FINE_LEVEL, getTileKey, TILE_BUFFER, TILE_EXTENT} from '../../src/map/tileFormat.mjs';
import {groupPlaces} from './groupPlaces.mjs';
import {loadGeography} from './loadGeography.mjs';

// Simplification in tile coordinates: 4 km at the coarse level, and at the fine level less than the source's own grid.
const TOLERANCE_BY_LEVEL = new Map([
  [COARSE_LEVEL, 6],
  [FINE_LEVEL, 2],
]);

function createTile(features, places) {
  const tile = {land: [], lakes: [], rivers: [], borders: [], regions: [], places};
  for (const {tags, geometry} of features) {
    tile[tags.layerName].push(geometry.map(encodePath));
  }
  return tile;
}

/** Writes every tile of both levels, open sea included, so that a missing file always means a damaged build. */
export function writeTiles(outputDirectory) {
  mkdirSync(outputDirectory);
  const geography = loadGeography();
  for (const [level, tolerance] of TOLERANCE_BY_LEVEL) {
    // geojson-vt does not simplify at maxZoom, so that lies one level deeper.
    const tileIndex = new GeoJSONVT(geography, {
      maxZoom: level + 1,
      indexMaxZoom: 0,
      extent: TILE_EXTENT,
      buffer: TILE_BUFFER,
      tolerance,
    });
    const placesByTileKey = groupPlaces(level);
    for (let x = 0; x < 2 ** level; x++) {
      for (let y = 0; y < 2 ** level; y++) {
        const key = getTileKey({level, x, y});
        const tile = createTile(tileIndex.getTile(level, x, y)?.features ?? [], placesByTileKey.get(key) ?? []);
        writeFileSync(path.join(outputDirectory, `${key}.js`), `registerTile("${key}",${JSON.stringify(tile)})`);
      }
    }
  }
}
