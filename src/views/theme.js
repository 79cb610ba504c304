import {configureFonts, DefaultTheme} from 'react-native-paper';
import {FONTS} from '../assets/fonts';
import {DARK_PALETTE, LIGHT_PALETTE} from '../assets/palette';

const PAPER_FONTS = configureFonts({config: {fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0}});

const createTheme = (palette, isDark) => ({
  ...DefaultTheme,
  dark: isDark,
  palette,
  fonts: PAPER_FONTS,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.primary,
    onPrimary: palette.onPrimary,
    primaryContainer: palette.primaryContainer,
    onPrimaryContainer: palette.onPrimaryContainer,
    background: palette.background,
    onBackground: palette.text,
    surface: palette.surface,
    onSurface: palette.text,
    surfaceVariant: palette.outline,
    onSurfaceVariant: palette.secondaryText,
    inverseSurface: palette.text,
    inverseOnSurface: palette.background,
    outline: palette.controlOutline,
    outlineVariant: palette.outline,
    error: palette.error,
  },
});

export const LIGHT_THEME = createTheme(LIGHT_PALETTE, false);
export const DARK_THEME = createTheme(DARK_PALETTE, true);
