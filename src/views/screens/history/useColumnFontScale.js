import {useWindowDimensions} from 'react-native';
import {LIMITED_FONT_SCALE} from '../../../assets/typography';

const NARROWEST_WINDOW_WIDTH = 320;

/** The largest font scale at which seven captions fit side by side in a card. */
export const useColumnFontScale = () =>
  Math.min(LIMITED_FONT_SCALE, Math.max(1, useWindowDimensions().width / NARROWEST_WINDOW_WIDTH));
