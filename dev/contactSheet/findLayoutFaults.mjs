/* global document */

/**
 * Runs in the page. Returns a message for each text or picture of a contact sheet that leaves its card, is cut off, or
 * overlaps a text. Only the device name, which is the first text of a card, may end in an ellipsis.
 */
export function findLayoutFaults() {
  const TOLERANCE_PX = 0.6;
  // The glyphs fill only the middle of a line box.
  const LINE_PADDING_RATIO = 0.1;

  const isInside = (inner, outer) =>
    inner.left >= outer.left - TOLERANCE_PX &&
    inner.top >= outer.top - TOLERANCE_PX &&
    inner.right <= outer.right + TOLERANCE_PX &&
    inner.bottom <= outer.bottom + TOLERANCE_PX;

  const isOverlapping = (first, second) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE_PX &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE_PX;

  const measureText = element => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const glyphs = range.getBoundingClientRect();
    const box = element.getBoundingClientRect();
    const padding = parseFloat(element.style.fontSize) * LINE_PADDING_RATIO;
    return {
      name: `"${element.textContent}"`,
      isCutOff: glyphs.width > box.width + 0.05 || element.scrollHeight > element.clientHeight + 2,
      left: Math.max(glyphs.left, box.left),
      right: Math.min(glyphs.right, box.right),
      top: glyphs.top + padding,
      bottom: glyphs.bottom - padding,
    };
  };

  const findCardFaults = (card, hasName) => {
    const cardBox = card.getBoundingClientRect();
    const texts = [...card.querySelectorAll('[dir]')].map(measureText);
    const pictures = [...card.querySelectorAll('svg')].map((svg, index) => ({
      name: `picture ${index}`,
      // The card's background and its panels are drawn at their own size; rings, icons and artwork are scaled.
      isBackdrop: svg.viewBox.baseVal.width === Math.round(svg.getBoundingClientRect().width),
      ...svg.getBoundingClientRect().toJSON(),
    }));
    const findOverlaps = (text, index) =>
      [...texts.slice(index + 1), ...pictures.filter(picture => !(picture.isBackdrop && isInside(text, picture)))]
        .filter(other => isOverlapping(text, other))
        .map(other => `${text.name} overlaps ${other.name}`);
    return [
      ...(texts.length === 0 ? ['has no text'] : []),
      ...[...texts, ...pictures].filter(item => !isInside(item, cardBox)).map(({name}) => `${name} leaves the card`),
      ...texts
        .filter(({isCutOff}, index) => isCutOff && !(hasName && index === 0))
        .map(({name}) => `${name} is cut off`),
      ...texts.flatMap(findOverlaps),
    ];
  };

  return [...document.querySelectorAll('[data-testid="case"]')].flatMap(element => {
    const title = element.getAttribute('aria-label');
    const hasName = !/deviceRemoved|noDevice/.test(title);
    return findCardFaults(element.firstElementChild, hasName).map(fault => `${title}: ${fault}`);
  });
}
