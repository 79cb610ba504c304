import {useWindowDimensions} from 'react-native';

const MIN_WINDOW_HEIGHT = 640;

/** Whether the window, measured in text-scaled dp, has no room for optional elements. */
export function useIsShort() {
  const {height, fontScale} = useWindowDimensions();
  return height / Math.max(fontScale, 1) < MIN_WINDOW_HEIGHT;
}
