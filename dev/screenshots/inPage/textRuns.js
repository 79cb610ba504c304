import {isShown} from '../../browser/inPage/elements';

export const quoteText = text => `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;

export const getAncestors = element => (element ? [element, ...getAncestors(element.parentElement)] : []);

/** The line boxes of the characters from `startIndex` to `endIndex` of a text node. */
export const getTextRects = (node, startIndex, endIndex) => {
  const range = document.createRange();
  range.setStart(node, startIndex);
  range.setEnd(node, endIndex);
  return [...range.getClientRects()].filter(rect => rect.width > 0.5);
};

/** Returns `{node, element, text, rects}` for each shown text node in `root`. Spaces that end a line have no rect. */
export const findTextRuns = root => {
  const walker = document.createTreeWalker(root, window.NodeFilter.SHOW_TEXT);
  const runs = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const rects = [...node.data.matchAll(/\S+/g)].flatMap(({0: word, index}) =>
      getTextRects(node, index, index + word.length),
    );
    if (rects.length > 0 && isShown(node.parentElement) && !node.parentElement.closest('.status-bar')) {
      runs.push({node, element: node.parentElement, text: node.data.trim(), rects});
    }
  }
  return runs;
};
