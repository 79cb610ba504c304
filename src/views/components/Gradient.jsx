import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useSvgId} from '../hooks/useSvgId';

/** Fills its parent with `colors`, from `start` to `end`; both are [x, y] fractions of the parent's size. */
const Gradient = ({colors, start = [0, 0], end = [1, 1]}) => {
  const gradientId = useSvgId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={start[0]} y1={start[1]} x2={end[0]} y2={end[1]}>
            <Stop offset="0" stopColor={colors[0]} />
            <Stop offset="1" stopColor={colors[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none'},
});

export default memo(Gradient);
