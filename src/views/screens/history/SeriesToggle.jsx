import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {CONTROL_RADIUS, MIN_TOUCH_SIZE} from '../../../assets/dimensions';
import {LIMITED_FONT_SCALE} from '../../../assets/typography';
import {formatLevel} from '../../../text/formatLevels';
import AppText from '../../components/AppText';
import {usePalette} from '../../hooks/usePalette';

const TINT_ALPHA_HEX = '1F';
const MIN_WIDTH = 66;

/** The legend entry of a series, which shows its `level` (or null) and switches its line on and off. */
const SeriesToggle = ({series: {label, color, isVisible}, level, isHalfWidth, onToggle}) => {
  const palette = usePalette();
  const fontScale = Math.min(useWindowDimensions().fontScale, LIMITED_FONT_SCALE);
  const textProps = {tone: isVisible ? 'text' : 'secondaryText', maxFontSizeMultiplier: LIMITED_FONT_SCALE};
  const surfaceStyle = {
    flexBasis: isHalfWidth ? '40%' : MIN_WIDTH * fontScale,
    backgroundColor: isVisible ? color + TINT_ALPHA_HEX : palette.surface,
    borderColor: isVisible ? 'transparent' : palette.outline,
  };
  const swatchStyle = {
    backgroundColor: isVisible ? color : palette.surface,
    borderColor: isVisible ? color : palette.controlOutline,
  };

  return (
    <TouchableRipple
      borderless
      role="checkbox"
      aria-checked={isVisible}
      aria-label={`${label} ${level === null ? 'unknown' : formatLevel(level)}`}
      accessibilityHint="Shows or hides this line"
      onPress={onToggle}
      style={[styles.toggle, surfaceStyle]}
    >
      <View>
        <View style={styles.legend}>
          <View style={[styles.swatch, swatchStyle]} />
          <AppText variant="captionBold" {...textProps}>
            {label}
          </AppText>
        </View>
        <AppText variant="title" {...textProps}>
          {formatLevel(level)}
        </AppText>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  toggle: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 8,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderRadius: CONTROL_RADIUS,
  },
  legend: {flexDirection: 'row', alignItems: 'center', gap: 5},
  swatch: {width: 9, height: 9, borderWidth: 1.5, borderRadius: 5},
});

export default SeriesToggle;
