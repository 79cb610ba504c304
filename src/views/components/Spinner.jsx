import {ActivityIndicator, View} from 'react-native';
import {usePalette} from '../hooks/usePalette';

/** `size` is 'small' or 'large'. The text beside the spinner must say what is in progress. */
const Spinner = ({size = 'large', color}) => {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={color ?? palette.primary} />
    </View>
  );
};

export default Spinner;
