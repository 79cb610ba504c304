import {useWindowDimensions} from 'react-native';

const HOME_SCREEN_MARGIN = 16;
const WIDGET_GAP = 12;

/** Returns `{width, height}` in dp for each widget size, on a launcher that is four cells wide. */
export const useWidgetBounds = () => {
  const fullWidth = useWindowDimensions().width - 2 * HOME_SCREEN_MARGIN;
  return {
    s: {width: Math.floor((fullWidth - WIDGET_GAP) / 2), height: 164},
    m: {width: fullWidth, height: 164},
    l: {width: fullWidth, height: 272},
  };
};
