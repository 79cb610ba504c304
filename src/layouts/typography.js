// Metrics of Figtree, in em. A layout is computed before any text is measured, so the widths are upper estimates.
export const LINE_HEIGHT_EM = 1.2;
export const ASCENT_EM = 0.95;
const LEVEL_WIDTH_EM_BY_DIGIT_COUNT = {1: 1.2, 2: 1.85, 3: 2.26};
const CHARACTER_WIDTHS = [
  {pattern: /[ :·ijl]/, widthEm: 0.27},
  {pattern: /[1frt]/, widthEm: 0.42},
  {pattern: /[%MWmw]/, widthEm: 0.9},
  {pattern: /[A-Z0-9]/, widthEm: 0.68},
  {pattern: /./, widthEm: 0.57},
];

export const clampValue = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);

export const clampFontSize = (fontSize, minimum, maximum) => Math.floor(clampValue(fontSize, minimum, maximum));

export const getLineHeight = fontSize => Math.ceil(fontSize * LINE_HEIGHT_EM);

/** Returns the width of `level` with its percent sign. The default is the widest level. */
export const getLevelWidth = (fontSize, level = 100) =>
  Math.ceil(fontSize * LEVEL_WIDTH_EM_BY_DIGIT_COUNT[String(level ?? '—').length]);

const getCharacterWidth = character => CHARACTER_WIDTHS.find(({pattern}) => pattern.test(character)).widthEm;

/** Valid for the app's own Latin text. A device name is truncated by the text view instead. */
export const estimateTextWidth = (text, fontSize) =>
  Math.ceil([...text].reduce((width, character) => width + getCharacterWidth(character), 0) * fontSize);

/** Returns the first of `candidates` that is a text and fits in `width`, or undefined. */
export const findFittingText = (candidates, fontSize, width) =>
  candidates.find(text => text && estimateTextWidth(text, fontSize) <= width);
