import {useEffect, useRef, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useReducedMotion} from './useReducedMotion';

/** Returns a number that starts at `targetValue` and follows each change of it over `durationMs`. */
export function useEasedValue(targetValue, durationMs) {
  const isMotionReduced = useReducedMotion();
  const [easedValue, setEasedValue] = useState(targetValue);
  const latestValueRef = useRef(targetValue);

  useEffect(() => {
    if (isMotionReduced || latestValueRef.current === targetValue) {
      return undefined;
    }
    const animatedValue = new Animated.Value(latestValueRef.current);
    animatedValue.addListener(({value}) => {
      latestValueRef.current = value;
      setEasedValue(value);
    });
    const animation = Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animatedValue.removeAllListeners();
      animation.stop();
    };
  }, [targetValue, durationMs, isMotionReduced]);

  return isMotionReduced ? targetValue : easedValue;
}
