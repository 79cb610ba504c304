/* global Path2D */
import {drawPopulation} from './drawPopulation';
import {TILE_BUFFER} from './tileFormat.mjs';
import {MAX_RIVER_ZOOM} from './zoomLevels';

// In tile coordinates. At most half of the buffer, so that neighboring tiles round a corner identically.
const MAX_CORNER_RADIUS = TILE_BUFFER / 8;

const SHORE_STROKES = [
  {widthPx: 16, opacity: 0.1},
  {widthPx: 8, opacity: 0.16},
  {widthPx: 2, opacity: 0.9},
];

function getCornerEnd(corner, neighbor) {
  const length = Math.hypot(neighbor.x - corner.x, neighbor.y - corner.y);
  const share = Math.min(0.5, MAX_CORNER_RADIUS / length);
  return [corner.x + (neighbor.x - corner.x) * share, corner.y + (neighbor.y - corner.y) * share];
}

/** Rounds every corner, because the source's vertices are kilometers apart. */
function createRoundedPath({paths}) {
  const path = new Path2D();
  for (const points of paths) {
    const lastIndex = points.length - 1;
    const isClosed = lastIndex > 1 && points[0].x === points[lastIndex].x && points[0].y === points[lastIndex].y;
    const vertices = isClosed ? [...points, points[1]] : points;
    path.moveTo(...(isClosed ? getCornerEnd(points[0], points[1]) : [points[0].x, points[0].y]));
    for (let index = 1; index < vertices.length - 1; index++) {
      const corner = vertices[index];
      path.lineTo(...getCornerEnd(corner, vertices[index - 1]));
      path.quadraticCurveTo(corner.x, corner.y, ...getCornerEnd(corner, vertices[index + 1]));
    }
    if (!isClosed) {
      path.lineTo(points[lastIndex].x, points[lastIndex].y);
    }
  }
  return path;
}

function getPath(shape) {
  shape.path ??= createRoundedPath(shape);
  return shape.path;
}

/** Draws the part `view.area` of a tile, in tile coordinates, at `view.scale` pixels per coordinate. */
export function drawTerrain(context, tile, view, colors) {
  const {area, scale, zoom} = view;
  const paddedArea = area.pad(0.05);
  const getPaths = shapes => shapes.filter(shape => shape.bounds.intersects(paddedArea)).map(getPath);
  const fillShapes = (shapes, color) => {
    Object.assign(context, {fillStyle: color, globalAlpha: 1});
    getPaths(shapes).forEach(path => context.fill(path, 'evenodd'));
  };
  const strokeShapes = (shapes, color, {widthPx, opacity, dashPx = []}) => {
    Object.assign(context, {strokeStyle: color, lineWidth: widthPx / scale, globalAlpha: opacity});
    context.setLineDash(dashPx.map(lengthPx => lengthPx / scale));
    const combinedPath = new Path2D();
    getPaths(shapes).forEach(path => combinedPath.addPath(path));
    context.stroke(combinedPath);
  };

  context.scale(scale, scale);
  context.translate(-area.min.x, -area.min.y);
  Object.assign(context, {lineJoin: 'round', lineCap: 'round'});

  fillShapes(tile.land, colors.land);
  context.globalCompositeOperation = 'source-atop';
  drawPopulation(context, tile.places, view, colors.town);
  strokeShapes(tile.regions, colors.border, {widthPx: 1, opacity: 0.5, dashPx: [2, 4]});
  if (zoom <= MAX_RIVER_ZOOM) {
    strokeShapes(tile.rivers, colors.shore, {widthPx: Math.max(0.6, zoom / 5), opacity: 0.75});
  }
  strokeShapes(tile.lakes, colors.shore, {widthPx: 2, opacity: 0.9});
  fillShapes(tile.lakes, colors.water);
  strokeShapes(tile.borders, colors.border, {widthPx: 1.2, opacity: 0.85});

  context.globalCompositeOperation = 'destination-over';
  SHORE_STROKES.forEach(stroke => strokeShapes(tile.land, colors.shore, stroke));
  Object.assign(context, {fillStyle: colors.water, globalAlpha: 1});
  context.fillRect(paddedArea.min.x, paddedArea.min.y, paddedArea.getSize().x, paddedArea.getSize().y);
}
