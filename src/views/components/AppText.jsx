import {Text} from 'react-native';
import {TEXT_STYLES} from '../../assets/typography';
import {usePalette} from '../hooks/usePalette';

/** `variant` is a key of TEXT_STYLES and `tone` is a key of the palette. */
const AppText = ({variant = 'body', tone = 'text', style, ...textProps}) => {
  const palette = usePalette();
  return <Text style={[TEXT_STYLES[variant], {color: palette[tone]}, style]} {...textProps} />;
};

export default AppText;
