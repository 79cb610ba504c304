import {useMemo} from 'react';
import {PanResponder} from 'react-native';

const MIN_SWIPE_DISTANCE = 40;

/** Returns View props that call `onSwipe(1)` for a swipe to the left and `onSwipe(-1)` for one to the right. */
export const useHorizontalSwipe = onSwipe =>
  useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, {dx, dy}) => Math.abs(dx) > MIN_SWIPE_DISTANCE && Math.abs(dx) > Math.abs(dy),
        onPanResponderRelease: (_, {moveX, x0}) => onSwipe(moveX <= x0 ? 1 : -1),
      }).panHandlers,
    [onSwipe],
  );
