import {getText, isScreenSized, isShown, TARGET_SELECTOR} from '../../browser/inPage/elements';
import {quoteText} from './textRuns';

const MIN_TARGET_SIZE = 48;

const getName = element => element.getAttribute('aria-label') || getText(element);

const findAccessible = (root, selector) =>
  [...root.querySelectorAll(selector)].filter(
    element =>
      isShown(element) &&
      element.offsetHeight !== 0 &&
      !isScreenSized(element) &&
      !element.closest('[aria-hidden=true], .status-bar, .home-handle'),
  );

export const findTargets = root => findAccessible(root, TARGET_SELECTOR);

export const checkTargetSizes = targets =>
  targets
    .map(element => ({name: getName(element), rect: element.getBoundingClientRect()}))
    .filter(({rect}) => Math.round(Math.min(rect.width, rect.height)) < MIN_TARGET_SIZE)
    .map(({name, rect}) => `Target ${quoteText(name)} is ${Math.round(rect.width)}x${Math.round(rect.height)} dp`);

export const checkLabels = root =>
  findAccessible(root, `${TARGET_SELECTOR}, [role=img], [role=progressbar]`)
    .filter(element => !getName(element) && !element.hasAttribute('aria-labelledby'))
    .map(element => {
      const {x, y} = element.getBoundingClientRect();
      return `No label on the ${element.getAttribute('role') ?? element.localName} at ${Math.round(x)},${Math.round(y)}`;
    });
