import {FONTS} from '../assets/fonts';
import {TRACK_OPACITY, createBadgeShape} from './gauge';
import {createDrawingShape, createLevelShape, createSquare, createSvgShape, createTextShapes} from './shapes';
import {clampFontSize, clampValue, findFittingText, getLevelWidth, getLineHeight} from './typography';

const MAX_ROW_HEIGHT = 96;
const MIN_TWO_LINE_ROW_HEIGHT = 30;
const MIN_LABELLED_ROW_WIDTH = 200;
const LABEL_WIDTH_EM = 3.8;

const createBarShape = (box, {fillLevel, color}, theme) =>
  createDrawingShape(box, (width, height) => {
    const createPill = (pillWidth, paint) =>
      `<rect width="${pillWidth}" height="${height}" rx="${height / 2}" ${paint}/>`;
    const track = createPill(width, `fill="${theme.text}" fill-opacity="${TRACK_OPACITY}"`);
    return fillLevel ? track + createPill(Math.max((width * fillLevel) / 100, height), `fill="${color}"`) : track;
  });

/** Draws the level at the right edge of a line, with its badges before it. */
function createReadout(right, y, {fontSize, badgeSize}, gauge, theme) {
  const width = getLevelWidth(fontSize);
  const badgeY = y + (getLineHeight(fontSize) - badgeSize) / 2;
  return [
    createLevelShape(gauge.level, {x: right - width, y, width, fontSize, color: gauge.textColor, textAlign: 'right'}),
    ...gauge.badgeIcons.map((iconName, index) => {
      const box = createSquare(right - width - badgeSize * (index + 1), badgeY, badgeSize);
      return createBadgeShape(box, iconName, gauge.color, theme);
    }),
  ];
}

function createOneLineRow(box, gauge, theme, {maxBadgeCount, hasLabel}) {
  const fontSize = clampFontSize(Math.min(box.height * 0.66, box.width * 0.15), 10, 16);
  const labelFontSize = Math.min(fontSize, 12);
  const labelWidth = hasLabel ? labelFontSize * LABEL_WIDTH_EM : 0;
  const badgeSize = fontSize + 1;
  const barHeight = clampValue(box.height * 0.36, 5, 10);
  const barWidth = box.width - labelWidth - getLevelWidth(fontSize) - badgeSize * maxBadgeCount - 3;
  const getCenteredY = height => box.y + (box.height - height) / 2;
  return [
    ...createTextShapes(hasLabel && gauge.label, {
      x: box.x,
      y: getCenteredY(getLineHeight(labelFontSize)),
      width: labelWidth,
      fontSize: labelFontSize,
      color: theme.secondaryText,
    }),
    createBarShape(
      {x: box.x + labelWidth, y: getCenteredY(barHeight), width: barWidth, height: barHeight},
      gauge,
      theme,
    ),
    ...createReadout(box.x + box.width, getCenteredY(getLineHeight(fontSize)), {fontSize, badgeSize}, gauge, theme),
  ];
}

function createTwoLineRow(box, gauge, theme, {maxBadgeCount}) {
  const fontSize = clampFontSize(Math.min(box.height * 0.42, box.width * 0.22), 12, 36);
  const captionFontSize = clampFontSize(fontSize * 0.66, 11, 15);
  const badgeSize = clampValue(fontSize * 0.9, 13, 24);
  const barHeight = clampValue(box.height * 0.17, 6, 14);
  const textHeight = getLineHeight(fontSize);
  const barOffset = textHeight + barHeight * 0.25;
  const y = box.y + (box.height - barOffset - barHeight) / 2 - 1;
  const getCaptionWidth = badgeCount => box.width - getLevelWidth(fontSize) - badgeSize * badgeCount;
  const captionWidth = getCaptionWidth(gauge.badgeIcons.length);
  // "Right" is the widest label of a split device; either every row has a caption or none has.
  const hasCaption = findFittingText(['Right'], captionFontSize, getCaptionWidth(maxBadgeCount));
  return [
    ...createTextShapes(hasCaption && findFittingText(gauge.captions, captionFontSize, captionWidth), {
      x: box.x,
      y: y + (textHeight - getLineHeight(captionFontSize)) * 0.7,
      width: captionWidth,
      fontSize: captionFontSize,
      fontFamily: FONTS.semiBold,
      color: theme.secondaryText,
    }),
    ...createReadout(box.x + box.width, y, {fontSize, badgeSize}, gauge, theme),
    createBarShape({x: box.x, y: y + barOffset, width: box.width, height: barHeight}, gauge, theme),
  ];
}

/** Fills `box` with one row for each gauge: its artwork, then its bar and level. */
export function createBarShapes(box, gauges, theme) {
  const rowHeight = Math.min(box.height / gauges.length, MAX_ROW_HEIGHT);
  const top = box.y + (box.height - rowHeight * gauges.length) / 2;
  const artworkSize = Math.min(rowHeight * 0.86, box.width * 0.22);
  const contentOffset = artworkSize * 1.22;
  const createRow = rowHeight >= MIN_TWO_LINE_ROW_HEIGHT ? createTwoLineRow : createOneLineRow;
  const options = {
    maxBadgeCount: Math.max(...gauges.map(({badgeIcons}) => badgeIcons.length)),
    hasLabel: box.width >= MIN_LABELLED_ROW_WIDTH,
  };
  return gauges.flatMap((gauge, index) => {
    const y = top + index * rowHeight;
    const rowBox = {x: box.x + contentOffset, y, width: box.width - contentOffset, height: rowHeight};
    return [
      createSvgShape(createSquare(box.x, y + (rowHeight - artworkSize) / 2, artworkSize), gauge.artwork),
      ...createRow(rowBox, gauge, theme, options),
    ];
  });
}
