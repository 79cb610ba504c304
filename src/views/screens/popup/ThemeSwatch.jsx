import {Image, StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {CONTROL_RADIUS} from '../../../assets/dimensions';
import {createBackgroundShape} from '../../../layouts/cardBackground';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import SvgMarkup from '../../components/SvgMarkup';
import {usePalette} from '../../hooks/usePalette';

/** Space around a swatch that its selection ring occupies. */
export const SWATCH_INSET = 4;

/** `width` and `height` include SWATCH_INSET. `photoPath` is drawn under the theme's scrim. */
const ThemeSwatch = ({theme, photoPath, width, height, isSelected, onPress}) => {
  const palette = usePalette();
  const size = {width: width - 2 * SWATCH_INSET, height: height - 2 * SWATCH_INSET};
  const background = createBackgroundShape(theme, {...size, radius: CONTROL_RADIUS});

  return (
    <View style={styles.frame}>
      {isSelected && <View style={[styles.selectionRing, {borderColor: palette.primary}]} />}
      <TouchableRipple
        borderless
        role="radio"
        aria-checked={isSelected}
        aria-label={theme.label}
        rippleColor={`${theme.text}33`}
        onPress={onPress}
        style={styles.touchable}
      >
        <View style={[styles.content, size]}>
          {photoPath && <Image aria-hidden source={{uri: photoPath}} resizeMode="cover" style={styles.photo} />}
          <SvgMarkup xml={background.svg} {...size} style={StyleSheet.absoluteFill} />
          <AppText variant="label" style={{color: theme.text}}>
            {theme.label}
          </AppText>
          <View style={styles.check}>{isSelected && <Icon name="check-circle" size={20} color={theme.text} />}</View>
        </View>
      </TouchableRipple>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {padding: SWATCH_INSET},
  selectionRing: {position: 'absolute', inset: 0, borderWidth: 2, borderRadius: CONTROL_RADIUS + SWATCH_INSET},
  touchable: {borderRadius: CONTROL_RADIUS},
  content: {justifyContent: 'flex-end', paddingLeft: 10, paddingBottom: 8},
  photo: {position: 'absolute', inset: 0, borderRadius: CONTROL_RADIUS},
  check: {position: 'absolute', top: 7, right: 7},
});

export default ThemeSwatch;
