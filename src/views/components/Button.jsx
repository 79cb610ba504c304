import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {MIN_TOUCH_SIZE} from '../../assets/dimensions';
import {usePalette} from '../hooks/usePalette';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';

const RIPPLE_ALPHA_HEX = '29';

const getVariantColors = (palette, variant) =>
  ({
    filled: {color: palette.onPrimary, backgroundColor: palette.primary},
    tonal: {color: palette.onPrimaryContainer, backgroundColor: palette.primaryContainer},
    outlined: {color: palette.primary, borderColor: palette.outline},
    text: {color: palette.primary},
    destructive: {color: palette.surface, backgroundColor: palette.error},
    inverse: {color: palette.onHeaderInverse, backgroundColor: palette.onHeader},
    inverseText: {color: palette.onHeader},
    disabled: {color: palette.secondaryText, backgroundColor: palette.outline},
  })[variant];

/**
 * `variant` is 'filled', 'tonal', 'outlined', 'text' or 'destructive', or 'inverse' or 'inverseText' on a dark field.
 * `color` (#RRGGBB) overrides the label color. The label wraps, which that of react-native-paper's Button does not.
 */
const Button = ({label, icon, variant = 'filled', color, isCompact, isLoading, disabled, style, ...touchableProps}) => {
  const {color: variantColor, ...surfaceColors} = getVariantColors(usePalette(), disabled ? 'disabled' : variant);
  const labelColor = color ?? variantColor;

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      rippleColor={labelColor + RIPPLE_ALPHA_HEX}
      style={[styles.button, surfaceColors.borderColor && styles.outlined, surfaceColors, style]}
      {...touchableProps}
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        {isLoading && <Spinner size="small" color={labelColor} />}
        {icon && !isLoading && <Icon name={icon} size={20} color={labelColor} />}
        <AppText variant={isCompact ? 'label' : 'heading'} style={[styles.label, {color: labelColor}]}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  button: {maxWidth: '100%', justifyContent: 'center', borderRadius: 28},
  outlined: {borderWidth: 1.5},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 22,
    paddingVertical: 8,
  },
  compactContent: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16},
  label: {flexShrink: 1, textAlign: 'center'},
});

export default Button;
