import {GridLayer} from 'leaflet';

import {createSquareCanvas, SQUARE_SIZE_PX} from './createSquareCanvas';
import {getMetersPerPixel} from './zoomLevels';

export const SCALE_BAR_MAX_WIDTH_PX = 88;

/** Rounds down as Leaflet's scale bar does, so that a cell is as wide as the bar. */
function roundDistance(distanceM) {
  const powerOfTen = 10 ** Math.floor(Math.log10(distanceM));
  return powerOfTen * [5, 3, 2, 1].find(factor => factor * powerOfTen <= distanceM);
}

/** Graph paper centered on the pin. It takes the place of the terrain where that is too coarse to be true. */
export function createGridLayer(map, {center, minZoom, color}) {
  const GraphPaperLayer = GridLayer.extend({
    createTile(coordinates) {
      const metersPerPixel = getMetersPerPixel(center.lat, coordinates.z);
      const cellSizePx = roundDistance(SCALE_BAR_MAX_WIDTH_PX * metersPerPixel) / metersPerPixel;
      const offset = map.project(center, coordinates.z).subtract(coordinates.multiplyBy(SQUARE_SIZE_PX));
      const canvas = createSquareCanvas();
      const context = canvas.getContext('2d');
      context.fillStyle = color;
      for (const [stepPx, opacity] of [
        [cellSizePx / 4, 0.09],
        [cellSizePx, 0.2],
      ]) {
        context.globalAlpha = opacity;
        for (let position = -stepPx; position < SQUARE_SIZE_PX + stepPx; position += stepPx) {
          context.fillRect(position + (offset.x % stepPx) - 0.5, 0, 1, SQUARE_SIZE_PX);
          context.fillRect(0, position + (offset.y % stepPx) - 0.5, SQUARE_SIZE_PX, 1);
        }
      }
      return canvas;
    },
  });
  return new GraphPaperLayer({minZoom, updateWhenZooming: false});
}
