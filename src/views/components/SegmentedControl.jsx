import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {CONTROL_RADIUS, MIN_TOUCH_SIZE} from '../../assets/dimensions';
import {usePalette} from '../hooks/usePalette';
import AppText from './AppText';

const TRACK_PADDING = 3;

/** `options` is [{value, label}] and `label` is the accessible name of the group. */
const SegmentedControl = ({label, options, value, onValueChange, style}) => {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, {backgroundColor: palette.background}, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-checked={isSelected}
            onPress={() => onValueChange(option.value)}
            style={[styles.segment, isSelected && {backgroundColor: palette.primaryContainer}]}
          >
            <AppText variant="label" tone={isSelected ? 'onPrimaryContainer' : 'secondaryText'} style={styles.label}>
              {option.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {flexDirection: 'row', flexWrap: 'wrap', padding: TRACK_PADDING, borderRadius: CONTROL_RADIUS + TRACK_PADDING},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: '28%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    borderRadius: CONTROL_RADIUS,
  },
  label: {textAlign: 'center'},
});

export default SegmentedControl;
