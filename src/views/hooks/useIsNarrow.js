import {useWindowDimensions} from 'react-native';

/** Whether the window, measured in text-scaled dp, is narrower than `minWidth`. */
export function useIsNarrow(minWidth) {
  const {width, fontScale} = useWindowDimensions();
  return width / Math.max(fontScale, 1) < minWidth;
}
