import {PHONE_SIZES} from '../preview/phoneSizes.mjs';

const LAYOUTS = {
  regular: {viewport: PHONE_SIZES.regular, fontScale: 1},
  small: {viewport: PHONE_SIZES.small, fontScale: 1},
  'large-text': {viewport: PHONE_SIZES.regular, fontScale: 2},
  'small-large-text': {viewport: PHONE_SIZES.small, fontScale: 2},
};
const COLOR_SCHEMES = ['light', 'dark'];

const assertKnown = (optionName, values, knownValues) => {
  const unknownValue = values.find(value => !knownValues.includes(value));
  if (unknownValue !== undefined) {
    throw new Error(`Unknown --${optionName} value "${unknownValue}"; expected ${knownValues.join(', ')}.`);
  }
};

export const createVariants = (layoutNames, colorSchemes) => {
  assertKnown('layouts', layoutNames, Object.keys(LAYOUTS));
  assertKnown('schemes', colorSchemes, COLOR_SCHEMES);
  return layoutNames.flatMap(layoutName =>
    colorSchemes.map(colorScheme => ({name: `${layoutName}-${colorScheme}`, colorScheme, ...LAYOUTS[layoutName]})),
  );
};

export const [DEFAULT_VARIANT] = createVariants(['regular'], ['light']);

export const applyVariant = async (page, {viewport, colorScheme, fontScale}) => {
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme});
  await page.evaluate(scale => window.previewSession.setFontScale(scale), fontScale);
};
