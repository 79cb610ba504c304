import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {ICON_PATHS} from '../../assets/icons';
import {usePalette} from '../hooks/usePalette';

/** A decorative icon. `name` is a key of ICON_PATHS and `tone` is a key of the palette, which `color` overrides. */
const Icon = ({name, size = 24, tone = 'text', color}) => {
  const palette = usePalette();
  if (!ICON_PATHS[name]) {
    throw new Error(`ICON_PATHS has no entry for name "${name}".`);
  }
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={ICON_PATHS[name]} fill={color ?? palette[tone]} />
      </Svg>
    </View>
  );
};

export default Icon;
