import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {CARD_PADDING, CARD_RADIUS} from '../../assets/dimensions';
import {usePalette} from '../hooks/usePalette';

/** A raised surface, which is a button when it has `onPress`. `style` positions it; `contentStyle` lays out `children`. */
const Card = ({onPress, style, contentStyle, children, ...viewProps}) => {
  const palette = usePalette();
  const surfaceStyle = [
    styles.card,
    {backgroundColor: palette.surface, boxShadow: `0 2px 8px ${palette.shadow}`},
    style,
  ];
  const content = <View style={[styles.content, contentStyle]}>{children}</View>;

  if (!onPress) {
    return (
      <View style={surfaceStyle} {...viewProps}>
        {content}
      </View>
    );
  }
  return (
    <View style={surfaceStyle}>
      <TouchableRipple borderless role="button" onPress={onPress} style={styles.touchable} {...viewProps}>
        {content}
      </TouchableRipple>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: CARD_RADIUS},
  touchable: {flexGrow: 1, borderRadius: CARD_RADIUS},
  content: {flexGrow: 1, padding: CARD_PADDING, borderRadius: CARD_RADIUS, overflow: 'hidden'},
});

export default Card;
