import {FONTS} from './fonts';

const createTextStyle = (fontFamily, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const TEXT_STYLES = {
  display: createTextStyle(FONTS.extraBold, 34, 38, -0.7),
  headline: createTextStyle(FONTS.extraBold, 28, 34, -0.4),
  value: createTextStyle(FONTS.extraBold, 24, 30, -0.3),
  title: createTextStyle(FONTS.extraBold, 20, 25, -0.2),
  cardTitle: createTextStyle(FONTS.bold, 18, 24, -0.1),
  heading: createTextStyle(FONTS.bold, 16, 22),
  bodyLarge: createTextStyle(FONTS.regular, 17, 25),
  body: createTextStyle(FONTS.regular, 15, 21),
  bodySmall: createTextStyle(FONTS.regular, 14, 19),
  label: createTextStyle(FONTS.bold, 14, 19),
  footnote: createTextStyle(FONTS.regular, 13, 18),
  caption: createTextStyle(FONTS.regular, 12, 16),
  captionBold: createTextStyle(FONTS.bold, 12, 16),
};

/** Like Android 14, enlarges text of 18 dp or more less than body text, so that a long word still fits on a line. */
export const getMaxFontScale = variant => (TEXT_STYLES[variant].fontSize >= 18 ? 1.6 : undefined);

/** Limit for text that stays on screen while the content scrolls, such as headers and tabs. */
export const LIMITED_FONT_SCALE = 1.3;
