import {StyleSheet, View} from 'react-native';
import {usePalette} from '../hooks/usePalette';

/** `progress` is 0-1 and `label` is the accessible name. */
const ProgressBar = ({label, progress, style}) => {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, {backgroundColor: palette.outline}, style]}
    >
      <View style={[styles.fill, {width: `${progress * 100}%`, backgroundColor: palette.primary}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {height: 6, borderRadius: 3},
  fill: {height: 6, borderRadius: 3},
});

export default ProgressBar;
