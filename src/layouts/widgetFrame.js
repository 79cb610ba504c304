import {FONTS} from '../assets/fonts';
import {createIconShape, createPanelShape, createSquare, createTextShapes} from './shapes';
import {getConnectionText, getReadingTexts} from './statusText';
import {clampFontSize, clampValue, estimateTextWidth, findFittingText, getLineHeight} from './typography';

const MIN_NAME_WIDTH = 62;
const TEXT_GAP = 6;
const MIN_ESTIMATE_BOX = {width: 190, height: 136};

function createEstimateRow(box, device, theme) {
  const fontSize = clampFontSize(Math.min(box.height * 0.44, box.width * 0.056), 11, 16);
  const iconSize = fontSize + 3;
  const padding = box.height * 0.34;
  const text = device.estimateText ?? getConnectionText(device);
  const connectionIcon = device.isConnected ? 'link-variant' : 'link-variant-off';
  const textBox = {x: box.x + padding + iconSize + TEXT_GAP, y: box.y + (box.height - getLineHeight(fontSize)) / 2};
  return [
    createPanelShape(box, {radius: 14, ...theme.panel}),
    createIconShape(
      createSquare(box.x + padding, box.y + (box.height - iconSize) / 2, iconSize),
      device.estimateText ? 'clock-outline' : connectionIcon,
      theme.text,
    ),
    ...createTextShapes(text, {
      ...textBox,
      width: box.x + box.width - padding - textBox.x,
      fontSize,
      fontFamily: FONTS.semiBold,
      color: theme.text,
    }),
  ];
}

/** The reading time is beside the name, or below it where both do not fit in one line. */
function createHeader(box, device, estimateText, theme) {
  const nameFontSize = clampFontSize(Math.min(box.width * 0.105, box.height * 0.105), 12, 19);
  const fontSize = clampFontSize(nameFontSize * 0.82, 10, 13);
  const nameHeight = getLineHeight(nameFontSize);
  const lineHeight = getLineHeight(fontSize);
  const nameOptions = {x: box.x, y: box.y, fontSize: nameFontSize, fontFamily: FONTS.bold, color: theme.text};
  const statusOptions = {fontSize, color: theme.secondaryText};
  const inlineWidth = box.width - Math.max(MIN_NAME_WIDTH, box.width * 0.36) - TEXT_GAP;
  const readingTexts = getReadingTexts(device);
  const inlineTexts = [estimateText && `${estimateText} · ${readingTexts[0]}`, readingTexts[0]];
  const inlineText = findFittingText(inlineTexts, fontSize, inlineWidth);

  if (inlineText) {
    const width = estimateTextWidth(inlineText, fontSize);
    const position = {x: box.x + box.width - width, y: box.y + (nameHeight - lineHeight) * 0.7};
    const shapes = [
      ...createTextShapes(device.name, {...nameOptions, width: box.width - width - TEXT_GAP}),
      ...createTextShapes(inlineText, {...statusOptions, ...position, width, textAlign: 'right'}),
    ];
    return {shapes, height: nameHeight};
  }
  const statusText = findFittingText(readingTexts, fontSize, box.width);
  const shapes = [
    ...createTextShapes(device.name, {...nameOptions, width: box.width}),
    ...createTextShapes(statusText, {...statusOptions, x: box.x, y: box.y + nameHeight, width: box.width}),
  ];
  return {shapes, height: nameHeight + lineHeight};
}

/** Draws the name, the reading time and, if `hasEstimate`, the estimate. `bodyBox` is the space left for the gauges. */
export function createWidgetFrame(box, device, theme, hasEstimate) {
  const hasEstimateRow = hasEstimate && box.width >= MIN_ESTIMATE_BOX.width && box.height >= MIN_ESTIMATE_BOX.height;
  const header = createHeader(box, device, hasEstimate && !hasEstimateRow ? device.estimateText : null, theme);
  const gap = clampValue(box.height * 0.045, 3, 12);
  const rowHeight = hasEstimateRow ? Math.round(clampValue(box.height * 0.15, 26, 44)) : 0;
  const rowBox = {...box, y: box.y + box.height - rowHeight, height: rowHeight};
  const bodyY = box.y + header.height + gap;
  return {
    shapes: [...header.shapes, ...(hasEstimateRow ? createEstimateRow(rowBox, device, theme) : [])],
    bodyBox: {...box, y: bodyY, height: rowBox.y - (hasEstimateRow ? gap : 0) - bodyY},
  };
}
