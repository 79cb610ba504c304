import {useEffect, useState} from 'react';
import {Animated, Easing, StyleSheet} from 'react-native';

const REST_MS = 80;

/** A circle that grows from `startScale` to `size` dp while it fades, once every `periodMs`. */
const Pulse = ({size, startScale, color, periodMs}) => {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    progress.setValue(0);
    const grow = Animated.timing(progress, {
      toValue: 1,
      duration: periodMs - REST_MS,
      easing: Easing.out(Easing.quad),
      isInteraction: false,
      useNativeDriver: true,
    });
    const animation = Animated.loop(Animated.sequence([grow, Animated.delay(REST_MS)]));
    animation.start();
    return () => animation.stop();
  }, [progress, periodMs]);

  const animatedStyle = {
    opacity: progress.interpolate({inputRange: [0, 1], outputRange: [0.5, 0]}),
    transform: [{scale: progress.interpolate({inputRange: [0, 1], outputRange: [startScale, 1]})}],
  };
  return (
    <Animated.View
      testID="finder-pulse"
      style={[styles.pulse, {width: size, height: size, borderRadius: size / 2, backgroundColor: color}, animatedStyle]}
    />
  );
};

const styles = StyleSheet.create({
  pulse: {position: 'absolute'},
});

export default Pulse;
