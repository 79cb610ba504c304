import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {CARD_PADDING} from '../../assets/dimensions';
import {useIsNarrow} from '../hooks/useIsNarrow';
import AppText from './AppText';
import IconBadge from './IconBadge';

// Below this the text needs the icon's room.
const MIN_ICON_WINDOW_WIDTH = 290;

/**
 * A row of a RowGroup, which is a button when it has `onPress`. `tone` tints `icon`, `trailing` follows the text, and
 * `children` go below the description.
 */
const ListRow = ({icon, tone, title, description, trailing, onPress, children, ...touchableProps}) => {
  const hasIcon = !useIsNarrow(MIN_ICON_WINDOW_WIDTH) && icon !== undefined;
  const content = (
    <View style={styles.row}>
      {hasIcon && <IconBadge name={icon} tone={touchableProps.disabled ? 'neutral' : tone} />}
      <View style={styles.text}>
        <AppText variant="heading" tone={touchableProps.disabled ? 'secondaryText' : 'text'}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="bodySmall" tone="secondaryText">
            {description}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <TouchableRipple role="button" onPress={onPress} {...touchableProps}>
      {content}
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 64,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 14,
  },
  text: {flex: 1, gap: 2},
});

export default ListRow;
