import {ActivityIndicator} from 'react-native';
import {usePalette} from '../hooks/usePalette';

/** `size` is 'small' or 'large'. The text beside the spinner must say what is in progress. */
const Spinner = ({size = 'large', color}) => {
  const palette = usePalette();
  return <ActivityIndicator aria-hidden size={size} color={color ?? palette.primary} />;
};

export default Spinner;
