import {APPEARANCE_THEMES, PHOTO_THEME, POPUP_THEMES} from '../../src/assets/popupThemes';
import {blendColors, getContrastRatio} from '../support/contrast';

const THEMES = Object.entries({...POPUP_THEMES, ...APPEARANCE_THEMES, photo: PHOTO_THEME});

/** Colors along the gradient, over a white photo, under no motif path, one, or two that overlap. */
function listBackgrounds({gradient, gradientOpacity = 1, motif}) {
  const colors = [0, 0.25, 0.5, 0.75, 1]
    .map(position => blendColors(gradient[0], gradient[1], position))
    .map(color => blendColors('#FFFFFF', color, gradientOpacity));
  const addMotif = color => blendColors(color, motif.color, motif.opacity);
  return motif ? colors.flatMap(color => [color, addMotif(color), addMotif(addMotif(color))]) : colors;
}

const getLowestContrast = (color, backgrounds) =>
  Math.min(...backgrounds.map(background => getContrastRatio(color, background)));

describe.each(THEMES)('%s', (themeKey, theme) => {
  test.each(['text', 'secondaryText'])('%s has a contrast of 4.5:1', colorKey => {
    expect(getLowestContrast(theme[colorKey], listBackgrounds(theme))).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['high', 'low'])('a %s ring has a contrast of 3:1', range => {
    expect(getLowestContrast(theme.level[range], listBackgrounds(theme))).toBeGreaterThanOrEqual(3);
  });

  test.each(['high', 'low'])('the icon of a %s badge has a contrast of 3:1', range => {
    expect(getContrastRatio(theme.onLevel, theme.level[range])).toBeGreaterThanOrEqual(3);
  });

  test('a low level has its own color', () => {
    expect([theme.level.high, theme.level.medium, theme.stale]).not.toContain(theme.level.low);
  });
});

describe.each(THEMES.filter(([, theme]) => theme !== PHOTO_THEME))('a widget panel in %s', (themeKey, theme) => {
  test.each(['text', 'secondaryText'])('gives %s a contrast of 4.5:1', colorKey => {
    const backgrounds = listBackgrounds(theme).map(color => blendColors(color, theme.panel.color, theme.panel.opacity));

    expect(getLowestContrast(theme[colorKey], backgrounds)).toBeGreaterThanOrEqual(4.5);
  });
});
