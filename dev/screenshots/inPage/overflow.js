import {getAncestors, getTextRects, quoteText} from './textRuns';

const TOLERANCE = 1.5;
// A longer word, such as a device name without spaces, has to break.
const UNBREAKABLE_WORD_PATTERN = /(?<![\p{L}\d])[\p{Script=Latin}\d%]{2,14}(?![\p{L}\d])/gu;

const isScrollable = overflow => overflow === 'auto' || overflow === 'scroll';

/** Whether an ancestor cuts the text off on one axis, without an ellipsis and with no way to scroll to it. */
const isClipped = ({element, rects}, overflowKey, getRectRange, getBoxRange) => {
  for (const ancestor of getAncestors(element)) {
    const style = window.getComputedStyle(ancestor);
    if (isScrollable(style[overflowKey]) || style.textOverflow === 'ellipsis') {
      return false;
    }
    if (style[overflowKey] !== 'visible' && ancestor.clientHeight > 0) {
      const [boxStart, boxEnd] = getBoxRange(ancestor.getBoundingClientRect());
      if (rects.map(getRectRange).some(([start, end]) => start < boxStart - TOLERANCE || end > boxEnd + TOLERANCE)) {
        return true;
      }
    }
  }
  return false;
};

const getHorizontalRange = ({left, right}) => [left, right];
const getVerticalRange = ({top, bottom}) => [top, bottom];
// A line box has empty space above and below its glyphs.
const getGlyphRange = ({top, bottom, height}) => [top + height / 4, bottom - height / 5];

const findBrokenWords = ({node}) =>
  [...node.data.matchAll(UNBREAKABLE_WORD_PATTERN)]
    .filter(({0: word, index}) => new Set(getTextRects(node, index, index + word.length).map(({top}) => top)).size > 1)
    .map(([word]) => word);

export const checkOverflow = textRuns => [
  ...textRuns
    .filter(run => isClipped(run, 'overflowX', getHorizontalRange, getHorizontalRange))
    .map(({text}) => `Horizontal overflow of ${quoteText(text)}`),
  ...textRuns
    .filter(run => isClipped(run, 'overflowY', getGlyphRange, getVerticalRange))
    .map(({text}) => `Vertical clipping of ${quoteText(text)}`),
  ...textRuns.flatMap(findBrokenWords).map(word => `Line break inside the word ${quoteText(word)}`),
];

export const checkTargetOverflow = targets =>
  targets
    .filter(element => {
      const run = {element: element.parentElement, rects: [element.getBoundingClientRect()]};
      return isClipped(run, 'overflowX', getHorizontalRange, getHorizontalRange);
    })
    .map(element => `Horizontal overflow of target ${quoteText(element.ariaLabel ?? element.textContent)}`);
