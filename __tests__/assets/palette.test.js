import {DARK_PALETTE, LIGHT_PALETTE} from '../../src/assets/palette';
import {getContrastRatio} from '../support/contrast';

const TEXT_AND_BACKGROUND_KEYS = [
  ...['text', 'secondaryText', 'primary', 'error'].flatMap(textKey => [
    [textKey, 'surface'],
    [textKey, 'background'],
  ]),
  ['secondaryText', 'outline'],
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onHeaderInverse', 'onHeader'],
  ['success', 'successContainer'],
  ['warning', 'warningContainer'],
  ['error', 'errorContainer'],
];

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_, palette) => {
  test.each(TEXT_AND_BACKGROUND_KEYS)('%s on %s has a contrast of at least 4.5', (textKey, backgroundKey) => {
    expect(getContrastRatio(palette[textKey], palette[backgroundKey])).toBeGreaterThanOrEqual(4.5);
  });
});

test('both palettes define the same keys', () => {
  expect(Object.keys(DARK_PALETTE)).toEqual(Object.keys(LIGHT_PALETTE));
});
