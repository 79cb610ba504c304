import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../assets/dimensions';

/** Returns the width in dp of a card inside Screen. */
export function useContentWidth() {
  const {width} = useWindowDimensions();
  const {left, right} = useSafeAreaInsets();
  return Math.min(width - left - right, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
}
