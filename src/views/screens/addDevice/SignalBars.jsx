import {StyleSheet, View} from 'react-native';
import {getBand} from '../../../rules/finderSignal';
import {usePalette} from '../../hooks/usePalette';

const BAR_HEIGHTS = [7, 12, 17, 22];
const BAR_COUNTS = {far: 1, nearby: 2, close: 3, veryClose: 4};

const SignalBars = ({rssi}) => {
  const palette = usePalette();
  const barCount = BAR_COUNTS[getBand(rssi)];
  return (
    <View role="img" aria-label={`Signal ${barCount} of ${BAR_HEIGHTS.length}`} style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[styles.bar, {height, backgroundColor: index < barCount ? palette.primary : palette.outline}]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {width: 5, borderRadius: 2},
});

export default SignalBars;
