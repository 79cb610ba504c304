import {findFittingCaptions} from './gauge';
import {clampFontSize, clampValue, estimateTextWidth, getLevelWidth, getLineHeight} from './typography';

const MIN_DIAMETER = 14;
// A centered caption may extend this far into the padding around the box.
const CAPTION_OVERHANG = 4;
const CELL_GAP_RATIO = 0.16;
// Arrangements compete on the ring's diameter plus the level's font size times this weight.
const FONT_SIZE_WEIGHT = 2.5;

function measureCell(diameter, {isInline, hasCaption, gauges}) {
  const levelFontSize = clampFontSize(isInline ? 4 + diameter * 0.35 : 5 + diameter * 0.26, 10, 48);
  const captionFontSize = clampFontSize(7 + diameter * 0.08, 10, 16);
  const textGap = clampValue(diameter * (isInline ? 0.13 : 0.08), 2, 18);
  const textHeight = getLineHeight(levelFontSize) + (hasCaption ? getLineHeight(captionFontSize) : 0);
  const labelWidths = hasCaption ? gauges.map(({label}) => estimateTextWidth(label, captionFontSize)) : [];
  const textWidth = Math.max(getLevelWidth(levelFontSize), ...labelWidths);
  const size = isInline
    ? {width: diameter + textGap + textWidth, height: Math.max(diameter, textHeight)}
    : {width: Math.max(diameter, textWidth), height: diameter + textGap + textHeight};
  return {diameter, levelFontSize, captionFontSize, textGap, textWidth, textHeight, ...size};
}

function fitArrangement(box, arrangement, maxDiameter) {
  const {gauges, columnCount} = arrangement;
  const rowCount = Math.ceil(gauges.length / columnCount);
  const isInsideBox = ({width, height, diameter}) => {
    const gap = diameter * CELL_GAP_RATIO;
    return (
      width * columnCount + gap * (columnCount - 1) <= box.width &&
      height * rowCount + gap * (rowCount - 1) <= box.height
    );
  };
  let cell = measureCell(
    Math.floor(Math.min(maxDiameter, box.height / rowCount, box.width / columnCount)),
    arrangement,
  );
  while (!isInsideBox(cell) && cell.diameter > MIN_DIAMETER) {
    cell = measureCell(cell.diameter - 1, arrangement);
  }
  const score = isInsideBox(cell) ? cell.diameter + cell.levelFontSize * FONT_SIZE_WEIGHT : 0;
  return {...arrangement, rowCount, cell, score};
}

function findBestGrid(box, gauges, hasCaption, maxDiameter) {
  return gauges
    .flatMap((gauge, index) => [true, false].map(isInline => ({gauges, hasCaption, isInline, columnCount: index + 1})))
    .map(arrangement => fitArrangement(box, arrangement, maxDiameter))
    .reduce((best, grid) => (grid.score > best.score ? grid : best));
}

/** Divides the free space evenly around the cells, but keeps at least `minGap` between them. */
function distributeCells(start, length, cellLength, cellCount, minGap) {
  const freeLength = length - cellLength * cellCount;
  const gap = Math.max(freeLength / (cellCount + 0.6), minGap);
  const margin = (freeLength - gap * (cellCount - 1)) / 2;
  return {gap, margin, getStart: index => start + margin + index * (cellLength + gap)};
}

/** Widens the text of inline cells to their longest caption that fits. */
function widenInlineCell(box, {gauges, columnCount, hasCaption, cell}) {
  const ringWidth = cell.width - cell.textWidth;
  const maxTextWidth = (box.width - cell.diameter * CELL_GAP_RATIO * (columnCount - 1)) / columnCount - ringWidth;
  const captions = hasCaption ? findFittingCaptions(gauges, cell.captionFontSize, () => maxTextWidth) : [];
  const captionWidths = captions.map(caption => estimateTextWidth(caption, cell.captionFontSize));
  const textWidth = Math.max(cell.textWidth, ...captionWidths);
  return {...cell, textWidth, width: ringWidth + textWidth};
}

/**
 * Chooses the arrangement that gives the largest rings and levels in `box` and returns one positioned cell for each gauge.
 * Captions are dropped if they would shrink the rings below `minCaptionedDiameter`.
 */
export function arrangeRingCells(box, gauges, {maxDiameter, minCaptionedDiameter, canShowCaptions = true}) {
  const plainGrid = findBestGrid(box, gauges, false, maxDiameter);
  const captionedGrid = findBestGrid(box, gauges, true, maxDiameter);
  const hasRoomForCaptions =
    captionedGrid.score > 0 && captionedGrid.cell.diameter >= Math.min(plainGrid.cell.diameter, minCaptionedDiameter);
  const grid = canShowCaptions && hasRoomForCaptions ? captionedGrid : plainGrid;
  const {columnCount, rowCount, isInline, hasCaption} = grid;
  const cell = isInline ? widenInlineCell(box, grid) : grid.cell;
  const minGap = cell.diameter * CELL_GAP_RATIO;
  const columns = distributeCells(box.x, box.width, cell.width, columnCount, minGap);
  const rows = distributeCells(box.y, box.height, cell.height, rowCount, minGap);
  const textWidth = isInline
    ? cell.textWidth
    : cell.width + Math.min(columns.gap - 2, 2 * (columns.margin + CAPTION_OVERHANG));
  const captions = hasCaption ? findFittingCaptions(gauges, cell.captionFontSize, () => textWidth) : [];

  return gauges.map((gauge, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const emptyColumnCount = Math.max((rowIndex + 1) * columnCount - gauges.length, 0);
    const x = columns.getStart((index % columnCount) + emptyColumnCount / 2);
    return {...cell, gauge, isInline, caption: captions[index], textWidth, x, y: rows.getStart(rowIndex)};
  });
}
