import {FONTS} from '../assets/fonts';
import {createBarShape, createReadoutShapes, getReadoutWidth} from './barParts';
import {findFittingCaptions} from './gauge';
import {createSquare, createSvgShape, createTextShapes} from './shapes';
import {clampFontSize, clampValue, findFittingText, getLevelWidth, getLineHeight} from './typography';

const MAX_ROW_HEIGHT = 96;
const MAX_SINGLE_ARTWORK_SIZE = 144;
const MIN_TWO_LINE_ROW_HEIGHT = 34;
const MIN_LABELLED_ROW_WIDTH = 160;
const LABEL_WIDTH_EM = 3.4;
const READOUT_GAP = 3;

function createOneLineRow(box, index, gauges, theme) {
  const gauge = gauges[index];
  const fontSize = clampFontSize(Math.min(box.height * 0.66, box.width * 0.15), 10, 18);
  const readout = {fontSize, badgeSize: fontSize + 1};
  const labelFontSize = Math.min(fontSize, 12);
  const labelWidth = box.width >= MIN_LABELLED_ROW_WIDTH ? labelFontSize * LABEL_WIDTH_EM : 0;
  const readoutWidth = Math.max(getLevelWidth(fontSize), ...gauges.map(other => getReadoutWidth(readout, other)));
  const barHeight = clampValue(box.height * 0.36, 5, 10);
  const barWidth = box.width - labelWidth - readoutWidth - READOUT_GAP;
  const getCenteredY = height => box.y + (box.height - height) / 2;
  const barBox = {x: box.x + labelWidth, y: getCenteredY(barHeight), width: barWidth, height: barHeight};
  return [
    ...createTextShapes(labelWidth > 0 && gauge.label, {
      x: box.x,
      y: getCenteredY(getLineHeight(labelFontSize)),
      width: labelWidth,
      fontSize: labelFontSize,
      color: theme.secondaryText,
    }),
    createBarShape(barBox, gauge, theme),
    ...createReadoutShapes(box.x + box.width, getCenteredY(getLineHeight(fontSize)), readout, gauge, theme),
  ];
}

function createTwoLineRow(box, index, gauges, theme) {
  const gauge = gauges[index];
  const fontSize = clampFontSize(Math.min(box.height * 0.44, box.width * 0.18), 12, 32);
  const readout = {fontSize, badgeSize: clampValue(fontSize * 0.9, 13, 24)};
  const captionFontSize = clampFontSize(fontSize * 0.66, 11, 15);
  const barHeight = clampValue(Math.min(box.height * 0.17, fontSize * 0.5), 6, 14);
  const textHeight = getLineHeight(fontSize);
  const barOffset = textHeight + barHeight * 0.25;
  const y = box.y + (box.height - barOffset - barHeight) / 2 - 1;
  const getCaptionWidth = other => box.width - getReadoutWidth(readout, other);
  return [
    ...createTextShapes(findFittingCaptions(gauges, captionFontSize, getCaptionWidth)[index], {
      x: box.x,
      y: y + (textHeight - getLineHeight(captionFontSize)) * 0.7,
      width: getCaptionWidth(gauge),
      fontSize: captionFontSize,
      fontFamily: FONTS.semiBold,
      color: theme.secondaryText,
    }),
    ...createReadoutShapes(box.x + box.width, y, readout, gauge, theme),
    createBarShape({x: box.x, y: y + barOffset, width: box.width, height: barHeight}, gauge, theme),
  ];
}

/** A single level has the whole box: its artwork and level above a bar of the full width. */
function createSingleBar(box, gauge, theme) {
  const barHeight = clampValue(box.height * 0.13, 7, 18);
  const barGap = barHeight * 0.7;
  const artworkSize = Math.min(box.height - barGap - barHeight, box.width * 0.4, MAX_SINGLE_ARTWORK_SIZE);
  const top = box.y + (box.height - artworkSize - barGap - barHeight) / 2;
  const textWidth = box.width - artworkSize;
  const fontSize = clampFontSize(Math.min(artworkSize * 0.52, textWidth / 3.4), 12, 56);
  const readout = {fontSize, badgeSize: clampValue(fontSize * 0.55, 12, 28)};
  const captionFontSize = clampFontSize(fontSize * 0.42, 10, 16);
  const y = top + (artworkSize - getLineHeight(fontSize) - getLineHeight(captionFontSize)) / 2;
  return [
    createSvgShape(createSquare(box.x, top, artworkSize), gauge.artwork),
    ...createReadoutShapes(box.x + box.width, y, readout, gauge, theme),
    ...createTextShapes(findFittingText(gauge.captions, captionFontSize, textWidth), {
      x: box.x + artworkSize,
      y: y + getLineHeight(fontSize),
      width: textWidth,
      fontSize: captionFontSize,
      textAlign: 'right',
      color: theme.secondaryText,
    }),
    createBarShape({...box, y: top + artworkSize + barGap, height: barHeight}, gauge, theme),
  ];
}

/** Fills `box` with one row for each gauge: its artwork, then its bar and level. */
export function createBarShapes(box, gauges, theme) {
  if (gauges.length === 1) {
    return createSingleBar(box, gauges[0], theme);
  }
  const rowHeight = Math.min(box.height / gauges.length, MAX_ROW_HEIGHT);
  const top = box.y + (box.height - rowHeight * gauges.length) / 2;
  const artworkSize = Math.min(rowHeight * 0.86, box.width * 0.22);
  const contentOffset = artworkSize * 1.22;
  const createRow = rowHeight >= MIN_TWO_LINE_ROW_HEIGHT ? createTwoLineRow : createOneLineRow;
  return gauges.flatMap((gauge, index) => {
    const y = top + index * rowHeight;
    const rowBox = {x: box.x + contentOffset, y, width: box.width - contentOffset, height: rowHeight};
    return [
      createSvgShape(createSquare(box.x, y + (rowHeight - artworkSize) / 2, artworkSize), gauge.artwork),
      ...createRow(rowBox, index, gauges, theme),
    ];
  });
}
