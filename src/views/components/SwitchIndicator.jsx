import {StyleSheet, View} from 'react-native';
import {useEasedValue} from '../hooks/useEasedValue';
import {usePalette} from '../hooks/usePalette';

const THUMB_TRAVEL = 20;
const TOGGLE_DURATION_MS = 160;

/** The Material 3 switch, which neither React Native nor react-native-paper draws. SwitchRow handles the input. */
const SwitchIndicator = ({isOn, isDisabled}) => {
  const palette = usePalette();
  const progress = useEasedValue(isOn ? 1 : 0, TOGGLE_DURATION_MS);
  const trackStyle = {
    backgroundColor: isOn ? palette.primary : palette.outline,
    borderColor: isOn ? palette.primary : palette.controlOutline,
  };
  const thumbStyle = {
    backgroundColor: isOn ? palette.onPrimary : palette.controlOutline,
    transform: [{translateX: progress * THUMB_TRAVEL}, {scale: (2 + progress) / 3}],
  };

  return (
    <View style={[styles.track, trackStyle, isDisabled && styles.disabled]}>
      <View style={[styles.thumb, thumbStyle]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {width: 52, height: 32, padding: 2, borderWidth: 2, borderRadius: 16},
  thumb: {width: 24, height: 24, borderRadius: 12},
  disabled: {opacity: 0.4},
});

export default SwitchIndicator;
