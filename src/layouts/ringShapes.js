import {createRingSvg} from '../assets/ring';
import {PANEL_OPACITY, TRACK_OPACITY, createBadgeShape} from './gauge';
import {arrangeRingCells} from './ringGrid';
import {createLevelShape, createPanelShape, createSquare, createSvgShape, createTextShapes, insetBox} from './shapes';
import {clampValue, findFittingText, getLineHeight} from './typography';

function createRing(box, gauge, theme) {
  const diameter = box.width;
  const badgeSize = clampValue(diameter * 0.32, Math.min(14, diameter * 0.55), 38);
  const badgeY = box.y + diameter - badgeSize;
  const badgeXs = [box.x + diameter - badgeSize, box.x];
  const ring = createRingSvg({
    level: gauge.fillLevel,
    color: gauge.color,
    trackColor: theme.text,
    trackOpacity: TRACK_OPACITY,
  });
  return [
    createPanelShape(insetBox(box, Math.round(diameter * 0.14)), {
      radius: diameter,
      color: theme.text,
      opacity: PANEL_OPACITY,
    }),
    createSvgShape(box, ring),
    createSvgShape(insetBox(box, diameter * 0.23), gauge.artwork),
    ...gauge.badgeIcons.map((iconName, index) =>
      createBadgeShape(createSquare(badgeXs[index], badgeY, badgeSize), iconName, gauge.color, theme),
    ),
  ];
}

function createCellShapes(cell, theme) {
  const {x, y, width, height, diameter, gauge, isInline, textGap, textWidth, levelFontSize, captionFontSize} = cell;
  const ringBox = isInline
    ? createSquare(x, y + (height - diameter) / 2, diameter)
    : createSquare(x + (width - diameter) / 2, y, diameter);
  const textBox = isInline
    ? {x: x + diameter + textGap, y: y + (height - cell.textHeight) / 2, width: textWidth, textAlign: 'left'}
    : {x: x + (width - textWidth) / 2, y: y + diameter + textGap, width: textWidth, textAlign: 'center'};
  return [
    ...createRing(ringBox, gauge, theme),
    createLevelShape(gauge.level, {...textBox, fontSize: levelFontSize, color: gauge.textColor}),
    ...createTextShapes(cell.hasCaption && findFittingText(gauge.captions, captionFontSize, textWidth), {
      ...textBox,
      y: textBox.y + getLineHeight(levelFontSize),
      fontSize: captionFontSize,
      color: theme.secondaryText,
    }),
  ];
}

/** Fills `box` with one ring for each gauge. `options` are those of arrangeRingCells(). */
export const createRingShapes = (box, gauges, theme, options) =>
  arrangeRingCells(box, gauges, options).flatMap(cell => createCellShapes(cell, theme));
