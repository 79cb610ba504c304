import {TRACK_OPACITY, createBadgeShape} from './gauge';
import {createDrawingShape, createLevelShape, createSquare} from './shapes';
import {getLevelWidth, getLineHeight} from './typography';

const BADGE_GAP = 1;

export const createBarShape = (box, {fillLevel, color}, theme) =>
  createDrawingShape(box, (width, height) => {
    const createPill = (pillWidth, paint) =>
      `<rect width="${pillWidth}" height="${height}" rx="${height / 2}" ${paint}/>`;
    const track = createPill(width, `fill="${theme.text}" fill-opacity="${TRACK_OPACITY}"`);
    return fillLevel ? track + createPill(Math.max((width * fillLevel) / 100, height), `fill="${color}"`) : track;
  });

export const getReadoutWidth = ({fontSize, badgeSize}, gauge) =>
  getLevelWidth(fontSize, gauge.level) + (badgeSize + BADGE_GAP) * gauge.badgeIcons.length;

/** A readout is the badges and then the level, on a line that ends at `right`. */
export function createReadoutShapes(right, y, {fontSize, badgeSize}, gauge, theme) {
  const width = getLevelWidth(fontSize, gauge.level);
  const badgeY = y + (getLineHeight(fontSize) - badgeSize) / 2;
  return [
    createLevelShape(gauge.level, {x: right - width, y, width, fontSize, color: gauge.textColor, textAlign: 'right'}),
    ...gauge.badgeIcons.map((iconName, index) => {
      const box = createSquare(right - width - (badgeSize + BADGE_GAP) * (index + 1), badgeY, badgeSize);
      return createBadgeShape(box, iconName, gauge.color, theme);
    }),
  ];
}
