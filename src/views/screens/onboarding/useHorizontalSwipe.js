import {useRef} from 'react';

const MIN_SWIPE_DISTANCE = 48;

/** Returns View props that call `onSwipe(1)` for a swipe to the left and `onSwipe(-1)` for one to the right. */
export function useHorizontalSwipe(onSwipe) {
  const startRef = useRef({x: 0, y: 0});
  const getOffset = ({nativeEvent}) => ({
    x: nativeEvent.pageX - startRef.current.x,
    y: nativeEvent.pageY - startRef.current.y,
  });
  const isSwipe = ({x, y}) => Math.abs(x) >= MIN_SWIPE_DISTANCE && Math.abs(x) > Math.abs(y);

  return {
    onStartShouldSetResponderCapture: ({nativeEvent}) => {
      startRef.current = {x: nativeEvent.pageX, y: nativeEvent.pageY};
      return false;
    },
    onMoveShouldSetResponder: event => isSwipe(getOffset(event)),
    onResponderRelease: event => {
      const offset = getOffset(event);
      if (isSwipe(offset)) {
        onSwipe(-Math.sign(offset.x));
      }
    },
  };
}
