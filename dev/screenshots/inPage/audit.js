import {findTopLayer, queryShown} from '../../browser/inPage/elements';
import {checkContrast, loadPixels} from './contrast';
import {checkOverflow, checkTargetOverflow} from './overflow';
import {checkLabels, checkTargetSizes, findTargets} from './targets';
import {findTextRuns} from './textRuns';

/** The most dp that a shown scroll view hides. */
export const measureScrollOverflow = () => {
  const scrollViews = queryShown('div, section').filter(element =>
    ['auto', 'scroll'].includes(window.getComputedStyle(element).overflowY),
  );
  return Math.max(0, ...scrollViews.map(element => element.scrollHeight - element.clientHeight));
};

/** The parameters are base64 PNGs of the page as it is and with transparent text. Resolves to the findings. */
export const auditPage = async (image, backgroundImage) => {
  // A popup's shadow darkens the text around it, so only the popup is checked while one is open.
  const popup = findTopLayer(['.popup']);
  const root = popup === document.body ? findTopLayer() : popup;
  const textRuns = findTextRuns(root);
  const targets = findTargets(root);
  return [
    ...checkContrast(textRuns, await loadPixels(image), await loadPixels(backgroundImage)),
    ...checkTargetSizes(targets),
    ...checkLabels(root),
    ...checkOverflow(textRuns),
    ...checkTargetOverflow(targets),
  ];
};
