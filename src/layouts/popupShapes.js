import {FONTS} from '../assets/fonts';
import {createGauges} from './gauge';
import {createRingShapes} from './ringShapes';
import {createPanelShape, createTextShapes} from './shapes';
import {getConnectionText, getReadingTexts} from './statusText';
import {findFittingText, getLineHeight} from './typography';

const MINI_CELL_WIDTH = 88;
const MINI_NAME_X = 20;
const MINI_MIN_NAME_WIDTH = 86;
const MINI_RIGHT_PADDING = 12;

function getSubtitles(device) {
  if (!device.hasReading) {
    return getReadingTexts(device);
  }
  if (device.isStale) {
    return [getReadingTexts(device)[0], 'Stale'];
  }
  return [device.estimateText, device.isConnected ? getConnectionText(device) : `Updated ${device.readingTimeText}`];
}

function createTitleShapes(device, theme, {nameFontSize, subtitleFontSize, ...line}) {
  return [
    ...createTextShapes(device.name, {...line, fontSize: nameFontSize, fontFamily: FONTS.extraBold, color: theme.text}),
    ...createTextShapes(findFittingText(getSubtitles(device), subtitleFontSize, line.width), {
      ...line,
      y: line.y + getLineHeight(nameFontSize) + 1,
      fontSize: subtitleFontSize,
      color: theme.secondaryText,
    }),
  ];
}

export function createFullPopupShapes({width, height}, device, theme) {
  const handleBox = {x: width / 2 - 18, y: 9, width: 36, height: 4};
  const titleLine = {x: 24, y: 22, width: width - 48, textAlign: 'center'};
  const ringBox = {x: 18, y: 78, width: width - 36, height: height - 94};
  return [
    createPanelShape(handleBox, {radius: 2, color: theme.text, opacity: 0.3}),
    ...createTitleShapes(device, theme, {...titleLine, nameFontSize: 20, subtitleFontSize: 14}),
    ...createRingShapes(ringBox, createGauges(device, theme), theme, {
      maxDiameter: device.components.length === 1 ? 116 : 86,
      minCaptionedDiameter: 0,
    }),
  ];
}

export function createMiniPopupShapes({width, height}, device, theme) {
  const right = width - MINI_RIGHT_PADDING;
  const ringsWidth = Math.min(device.components.length * MINI_CELL_WIDTH, right - MINI_NAME_X - MINI_MIN_NAME_WIDTH);
  const ringBox = {x: right - ringsWidth, y: 7, width: ringsWidth, height: height - 14};
  const titleLine = {x: MINI_NAME_X, y: 17, width: ringBox.x - MINI_NAME_X - 4};
  return [
    ...createTitleShapes(device, theme, {...titleLine, nameFontSize: 15, subtitleFontSize: 11}),
    ...createRingShapes(ringBox, createGauges(device, theme), theme, {maxDiameter: 42, canShowCaptions: false}),
  ];
}
