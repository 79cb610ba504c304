import {ARTWORK} from '../assets/artwork';
import {FONTS} from '../assets/fonts';
import {createIconShape, createPanelShape, createSquare, createSvgShape, createTextShapes, insetBox} from './shapes';
import {clampFontSize, estimateTextWidth, getLineHeight} from './typography';

const MIN_PICTURE_SIZE = 18;
const MAX_PICTURE_SIZE = 104;

/** What a widget without a device says, by WidgetModel status. */
export const WIDGET_MESSAGES = {
  deviceRemoved: {title: 'Device removed', hint: 'Touch and hold to pick another', iconName: 'link-variant-off'},
  noDevice: {title: 'No earbuds yet', hint: 'Tap to add yours'},
};

function createPicture(box, iconName, theme) {
  return [
    createPanelShape(box, {radius: box.width, ...theme.panel}),
    iconName
      ? createIconShape(insetBox(box, box.width * 0.24), iconName, theme.secondaryText)
      : createSvgShape(insetBox(box, box.width * 0.17), ARTWORK.case),
  ];
}

export function createMessageShapes(box, {title, hint, iconName}, theme) {
  const titleFontSize = clampFontSize(Math.min(box.width * 0.125, box.height * 0.16), 10, 20);
  const hintFontSize = clampFontSize(titleFontSize * 0.76, 10, 14);
  const hintLineCount = estimateTextWidth(hint, hintFontSize) <= box.width ? 1 : 2;
  const titleHeight = getLineHeight(titleFontSize) + 2;
  const textHeight = titleHeight + hintLineCount * getLineHeight(hintFontSize);
  const gap = titleFontSize * 0.5;
  const pictureSize = Math.floor(Math.min(box.height - textHeight - gap, box.width * 0.5, MAX_PICTURE_SIZE));
  const hasPicture = pictureSize >= MIN_PICTURE_SIZE;
  const pictureHeight = hasPicture ? pictureSize + gap : 0;
  const top = box.y + (box.height - pictureHeight - textHeight) / 2;
  const pictureBox = createSquare(box.x + (box.width - pictureSize) / 2, top, pictureSize);
  const line = {x: box.x, y: top + pictureHeight, width: box.width, textAlign: 'center'};
  return [
    ...(hasPicture ? createPicture(pictureBox, iconName, theme) : []),
    ...createTextShapes(title, {...line, fontSize: titleFontSize, fontFamily: FONTS.bold, color: theme.text}),
    ...createTextShapes(hint, {
      ...line,
      y: line.y + titleHeight,
      fontSize: hintFontSize,
      maxLines: hintLineCount,
      color: theme.secondaryText,
    }),
  ];
}
