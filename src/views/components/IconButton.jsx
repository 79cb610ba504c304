import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {MIN_TOUCH_SIZE} from '../../assets/dimensions';
import Icon from './Icon';

/** `label` is the accessible name. `tone` and `color` are those of Icon. */
const IconButton = ({icon, label, tone, color, style, ...touchableProps}) => (
  <TouchableRipple borderless role="button" aria-label={label} style={[styles.button, style]} {...touchableProps}>
    <Icon name={icon} tone={tone} color={color} />
  </TouchableRipple>
);

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});

export default IconButton;
