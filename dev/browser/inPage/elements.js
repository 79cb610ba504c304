const TARGET_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];

export const TARGET_SELECTOR = [
  ...TARGET_ROLES.map(role => `[role=${role}]`),
  'a[href]',
  'button',
  'input',
  'textarea',
  '[tabindex="0"]',
].join();

export const DISABLED_SELECTOR = '[aria-disabled=true], :disabled';

// Each of these covers everything after it.
const MODAL_SELECTORS = ['.screen-off', '.dialog-backdrop', '.shade', '.above-app', '[aria-modal=true]'];

export const getText = element => element.textContent.replace(/\s+/g, ' ').trim();

export const isScreenSized = element => {
  const {width, height} = element.getBoundingClientRect();
  return width >= window.innerWidth - 1 && height >= window.innerHeight / 2;
};

// React Navigation keeps an inactive screen in the DOM and marks it aria-hidden.
const isInInactiveScreen = element => {
  const hiddenAncestor = element?.closest('[aria-hidden=true]');
  return Boolean(hiddenAncestor) && (isScreenSized(hiddenAncestor) || isInInactiveScreen(hiddenAncestor.parentElement));
};

export const isShown = element =>
  element.checkVisibility({opacityProperty: true, visibilityProperty: true}) &&
  !element.closest('[inert]') &&
  !isInInactiveScreen(element);

/** The topmost element that matches one of `selectors`, or else the body. */
export const findTopLayer = (selectors = MODAL_SELECTORS) =>
  selectors.map(selector => [...document.querySelectorAll(selector)].findLast(isShown)).find(Boolean) ?? document.body;

/** The shown elements that match `selector` and that no modal layer covers. */
export const queryShown = selector => {
  const topLayer = findTopLayer();
  const overlays = '.status-bar, .home-handle, .heads-up, .popup';
  return [...document.body.querySelectorAll(selector)].filter(
    element => (topLayer.contains(element) || element.closest(overlays)) && isShown(element),
  );
};

const getNames = element => [element.getAttribute('aria-label'), getText(element)].filter(Boolean);

const selectInnermost = elements =>
  elements.filter(element => !elements.some(other => other !== element && element.contains(other)));

/** The elements whose label or text matches `label`, a string or a RegExp. Whole matches come first. */
export const findByLabel = label => {
  const elements = queryShown(':not(script, style)');
  const findMatches = isMatch => selectInnermost(elements.filter(element => getNames(element).some(isMatch)));
  return typeof label === 'string'
    ? [...findMatches(name => name === label), ...findMatches(name => name.includes(label))]
    : findMatches(name => label.test(name));
};

/** The first enabled control that is or contains a match of `label`. */
export const findTarget = label =>
  findByLabel(label)
    .map(element => element.closest(`${TARGET_SELECTOR}, .popup`))
    .find(target => target && !isScreenSized(target) && !target.closest(DISABLED_SELECTOR));

export const findInput = label =>
  findByLabel(label)
    .flatMap(element => [element, ...element.querySelectorAll('input, textarea')])
    .find(element => element.matches('input, textarea'));

export const getShownText = () =>
  selectInnermost(queryShown(':not(script, style)').filter(getText)).map(getText).join(' | ');
