import {FONTS} from '../assets/fonts';
import {ICON_PATHS} from '../assets/icons';

// A layout is a list of shapes. Boxes are {x, y, width, height} in dp, from the top left corner of the card.

export const insetBox = ({x, y, width, height}, horizontalInset, verticalInset = horizontalInset) => ({
  x: x + horizontalInset,
  y: y + verticalInset,
  width: width - 2 * horizontalInset,
  height: height - 2 * verticalInset,
});

export const createSquare = (x, y, size) => ({x, y, width: size, height: size});

export const createSvgMarkup = (width, height, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;

export const createSvgShape = (box, svg) => ({type: 'svg', ...box, svg});

/** `createContent` receives the size in whole dp, because Android rounds an SVG's size up before scaling it. */
export function createDrawingShape(box, createContent) {
  const width = Math.round(box.width);
  const height = Math.round(box.height);
  return createSvgShape({...box, width, height}, createSvgMarkup(width, height, createContent(width, height)));
}

export const createPanelShape = (box, {radius, color, opacity}) =>
  createDrawingShape(
    box,
    (width, height) =>
      `<rect width="${width}" height="${height}" rx="${Math.min(radius, height / 2)}" fill="${color}" fill-opacity="${opacity}"/>`,
  );

export const createIconShape = (box, iconName, color) =>
  createSvgShape(box, createSvgMarkup(24, 24, `<path d="${ICON_PATHS[iconName]}" fill="${color}"/>`));

/** A falsy `text` gives no shape. */
export const createTextShapes = (text, {fontFamily = FONTS.regular, textAlign = 'left', maxLines = 1, ...options}) =>
  text ? [{type: 'text', text, fontFamily, textAlign, maxLines, ...options}] : [];

/** A number with a smaller percent sign, or a dash for a null `level`. */
export const createLevelShape = (level, {textAlign = 'left', ...options}) => ({
  type: 'level',
  level,
  textAlign,
  ...options,
});
