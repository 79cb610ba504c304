import {createRingSvg} from '../assets/ring';
import {TRACK_OPACITY, createBadgeShape} from './gauge';
import {arrangeRingCells} from './ringGrid';
import {createLevelShape, createSquare, createSvgShape, createTextShapes, insetBox} from './shapes';
import {clampValue, getLineHeight} from './typography';

function createRing(box, gauge, theme) {
  const diameter = box.width;
  const badgeSize = clampValue(diameter * 0.32, Math.min(14, diameter * 0.5), 38);
  // The first badge is at the bottom right and the second at the top left, where a low level has no arc.
  const badgeOffsets = [diameter - badgeSize, 0];
  const ring = createRingSvg({
    level: gauge.fillLevel,
    color: gauge.color,
    trackColor: theme.text,
    trackOpacity: TRACK_OPACITY,
  });
  return [
    createSvgShape(box, ring),
    createSvgShape(insetBox(box, diameter * 0.21), gauge.artwork),
    ...gauge.badgeIcons.map((iconName, index) =>
      createBadgeShape(
        createSquare(box.x + badgeOffsets[index], box.y + badgeOffsets[index], badgeSize),
        iconName,
        gauge.color,
        theme,
      ),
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
    ...createTextShapes(cell.caption, {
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
