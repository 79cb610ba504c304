// Metrics of Figtree, in em. A layout is computed before any text is measured, so the widths are upper estimates.
export const LINE_HEIGHT_EM = 1.2;
export const ASCENT_EM = 0.95;
const NARROW_CHARACTER_EM = 0.32;
const WIDE_CHARACTER_EM = 0.92;
const CAPITAL_OR_DIGIT_EM = 0.68;
const LOWER_CASE_EM = 0.59;
const FULL_LEVEL_WIDTH_EM = 2.3;

export const clampValue = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);

export const clampFontSize = (fontSize, minimum, maximum) => Math.floor(clampValue(fontSize, minimum, maximum));

export const getLineHeight = fontSize => Math.ceil(fontSize * LINE_HEIGHT_EM);

/** Returns the width of "100%", the widest level. */
export const getLevelWidth = fontSize => Math.ceil(fontSize * FULL_LEVEL_WIDTH_EM);

function getCharacterWidth(character) {
  if (/[ :·ijl]/.test(character)) {
    return NARROW_CHARACTER_EM;
  }
  if (/[%MWmw]/.test(character)) {
    return WIDE_CHARACTER_EM;
  }
  return /[A-Z0-9]/.test(character) ? CAPITAL_OR_DIGIT_EM : LOWER_CASE_EM;
}

/** Valid for the app's own Latin text. A device name is truncated by the text view instead. */
export const estimateTextWidth = (text, fontSize) =>
  Math.ceil([...text].reduce((width, character) => width + getCharacterWidth(character), 0) * fontSize);

/** Returns the first of `candidates` that is not null and fits in `width`, or undefined. */
export const findFittingText = (candidates, fontSize, width) =>
  candidates.find(text => text && estimateTextWidth(text, fontSize) <= width);
