import {StyleSheet, View} from 'react-native';
import {usePalette} from '../hooks/usePalette';
import AppText from './AppText';
import Icon from './Icon';
import {getToneColors} from './toneColors';

/** A status label, led by `icon` or else by a dot. */
const Chip = ({label, icon, tone = 'neutral', style}) => {
  const {backgroundColor, iconColor, textColor} = getToneColors(usePalette(), tone);
  return (
    <View style={[styles.chip, {backgroundColor}, style]}>
      {icon ? (
        <Icon name={icon} size={14} color={iconColor} />
      ) : (
        <View style={[styles.dot, {backgroundColor: iconColor}]} />
      )}
      <AppText variant="captionBold" style={[styles.label, {color: textColor}]}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 20,
  },
  dot: {width: 7, height: 7, borderRadius: 4},
  label: {flexShrink: 1},
});

export default Chip;
