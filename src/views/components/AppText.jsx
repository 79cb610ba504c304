import {Text} from 'react-native';
import {getMaxFontScale, TEXT_STYLES} from '../../assets/typography';
import {usePalette} from '../hooks/usePalette';

/** `variant` is a key of TEXT_STYLES and `tone` is a key of the palette. */
const AppText = ({variant = 'body', tone = 'text', style, ...textProps}) => {
  const palette = usePalette();
  // Unlike View, Text does not translate aria-live on Android.
  return (
    <Text
      accessibilityLiveRegion={textProps['aria-live']}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TEXT_STYLES[variant], {color: palette[tone]}, style]}
      {...textProps}
    />
  );
};

export default AppText;
