import {DARK_PALETTE, LIGHT_PALETTE} from './palette';

/** Size in px of the cropped photo. It has about the aspect ratio of the full popup. */
export const POPUP_PHOTO_SIZE = {width: 1200, height: 800};

// Motif paths are in a 100 x 100 box that is stretched over the card.
const RIBBON_PATHS = ['M0 62C22 18 52 66 100 6V30C58 78 26 40 0 84Z', 'M0 24C30 2 56 34 84 0H100C62 52 30 18 0 44Z'];
const HORIZON_PATHS = ['M0 86C30 58 70 50 100 54V100H0Z', 'M22 100C44 80 74 72 100 74V100Z'];
const WAVE_PATHS = ['M0 62C18 50 32 72 52 62S84 48 100 58V100H0Z', 'M0 82C20 92 36 70 56 80S86 90 100 76V100H0Z'];
const LEAF_PATHS = ['M0 100C4 56 26 30 62 0H0Z', 'M46 100C54 62 76 44 100 38C100 70 82 94 46 100Z'];
const HILL_PATHS = ['M0 74C20 54 40 58 58 70S88 70 100 60V100H0Z', 'M0 92C26 96 44 76 68 80S92 88 100 86V100H0Z'];

const SHADED_PANEL = {color: '#000000', opacity: 0.16};

const createLevelColors = (ring, low) => ({high: ring, medium: ring, low});

/**
 * `gradient` runs from the top left to the bottom right. `level` is keyed by getLevelRange(). `onLevel` is the color
 * of a badge's icon and outline, and `panel` tints a group inside a widget.
 */
export const POPUP_THEMES = {
  classic: {
    label: 'Classic',
    gradient: ['#FFFFFF', '#F1ECE8'],
    text: LIGHT_PALETTE.text,
    secondaryText: LIGHT_PALETTE.secondaryText,
    level: LIGHT_PALETTE.level,
    onLevel: '#FFFFFF',
    panel: {color: LIGHT_PALETTE.text, opacity: 0.045},
    stale: LIGHT_PALETTE.stale,
  },
  aurora: {
    label: 'Aurora',
    gradient: ['#0B6B62', '#4A2C9C'],
    motif: {paths: RIBBON_PATHS, color: '#3DDCB0', opacity: 0.09},
    text: '#FFFFFF',
    secondaryText: '#E9FAF5',
    level: createLevelColors('#8CF5CF', '#FFB8C2'),
    onLevel: '#2B3F7F',
    panel: SHADED_PANEL,
    stale: '#A9B4C6',
  },
  midnight: {
    label: 'Midnight',
    gradient: ['#1B2140', '#07080F'],
    motif: {paths: HORIZON_PATHS, color: '#6F83FF', opacity: 0.08},
    text: '#FFFFFF',
    secondaryText: '#BCC3E2',
    level: createLevelColors('#A9B8FF', DARK_PALETTE.level.low),
    onLevel: '#11152A',
    panel: {color: '#FFFFFF', opacity: 0.07},
    stale: '#747A94',
  },
  ocean: {
    label: 'Ocean',
    gradient: ['#0A6FB0', '#06305F'],
    motif: {paths: WAVE_PATHS, color: '#031E42', opacity: 0.2},
    text: '#FFFFFF',
    secondaryText: '#E3F4FF',
    level: createLevelColors('#8FE3FF', '#FFB8C2'),
    onLevel: '#073E73',
    panel: SHADED_PANEL,
    stale: '#9DB2C6',
  },
  mint: {
    label: 'Mint',
    gradient: ['#E9FBF2', '#B3EBD3'],
    motif: {paths: LEAF_PATHS, color: '#FFFFFF', opacity: 0.3},
    text: '#0C3527',
    secondaryText: '#315E4D',
    level: createLevelColors('#0E7D55', '#C2183D'),
    onLevel: '#E9FBF2',
    panel: {color: '#FFFFFF', opacity: 0.55},
    stale: '#7F998E',
  },
  sunset: {
    label: 'Sunset',
    gradient: ['#C8431F', '#8E1D63'],
    motif: {paths: HILL_PATHS, color: '#4A0D45', opacity: 0.18},
    text: '#FFFFFF',
    secondaryText: '#FFF6F0',
    // No red is distinguishable on this gradient, so a low level is white.
    level: createLevelColors('#FFD98A', '#FFFFFF'),
    onLevel: '#8E1D50',
    panel: SHADED_PANEL,
    stale: '#D3A9AE',
  },
};

/** The gradient is a scrim over the photo, opaque enough for a text contrast of 4.5:1 over white. */
export const PHOTO_THEME = {
  label: 'My photo',
  gradient: ['#000000', '#000000'],
  gradientOpacity: 0.56,
  text: '#FFFFFF',
  secondaryText: '#FFFFFF',
  level: createLevelColors('#FFFFFF', '#FFC2CB'),
  onLevel: '#221A17',
  stale: '#B5B0AD',
};

const createPaletteTheme = ({surface, text, secondaryText, level, stale}) => ({
  gradient: [surface, surface],
  text,
  secondaryText,
  level,
  onLevel: surface,
  panel: {color: text, opacity: 0.06},
  stale,
});

/** Themes of the widget appearances that do not follow the popup. */
export const APPEARANCE_THEMES = {
  light: createPaletteTheme(LIGHT_PALETTE),
  dark: createPaletteTheme(DARK_PALETTE),
};
