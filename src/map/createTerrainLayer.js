import {bounds, GridLayer} from 'leaflet';

import {createSquareCanvas, SQUARE_SIZE_PX} from './createSquareCanvas';
import {drawTerrain} from './drawTerrain';
import {getTileScale, loadTile} from './tileSource';
import {MAX_TERRAIN_ZOOM} from './zoomLevels';

/** Draws one square of the map from the data tile that contains it. */
async function drawSquare(canvas, coordinates, colors) {
  const {level, tileSizePx, scale} = getTileScale(coordinates.z);
  const originPx = coordinates.multiplyBy(SQUARE_SIZE_PX);
  const tileIndex = originPx.divideBy(tileSizePx).floor();
  const tile = await loadTile({level, x: tileIndex.x, y: tileIndex.y});

  const offsetPx = originPx.subtract(tileIndex.multiplyBy(tileSizePx));
  const area = bounds(offsetPx.divideBy(scale), offsetPx.add([SQUARE_SIZE_PX, SQUARE_SIZE_PX]).divideBy(scale));
  drawTerrain(canvas.getContext('2d'), tile, {area, level, scale, zoom: coordinates.z}, colors);
}

/** The layer fires `tileerror` when a tile cannot be loaded. */
export function createTerrainLayer(colors) {
  const TerrainLayer = GridLayer.extend({
    createTile(coordinates, onDone) {
      const canvas = createSquareCanvas();
      drawSquare(canvas, coordinates, colors).then(
        () => onDone(null, canvas),
        error => onDone(error, canvas),
      );
      return canvas;
    },
  });
  return new TerrainLayer({maxZoom: MAX_TERRAIN_ZOOM, updateWhenZooming: false, updateWhenIdle: false, keepBuffer: 1});
}
