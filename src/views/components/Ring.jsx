import {StyleSheet, View} from 'react-native';
import {createRingSvg} from '../../assets/ring';
import {useEasedValue} from '../hooks/useEasedValue';
import SvgMarkup from './SvgMarkup';

const EASE_DURATION_MS = 600;

/** An arc that eases to `level` (0-100) around its centered `children`. */
const Ring = ({level, size, color, trackColor, trackOpacity, children}) => {
  const easedLevel = useEasedValue(level, EASE_DURATION_MS);
  const xml = createRingSvg({level: easedLevel, color, trackColor, trackOpacity});
  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <SvgMarkup xml={xml} width={size} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
});

export default Ring;
