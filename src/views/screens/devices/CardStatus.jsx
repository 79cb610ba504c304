import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';

/** The status lines and the age of the reading: side by side, or stacked at the right edge if `isCompact`. */
const CardStatus = ({lines, ageText, isCompact}) => (
  <View style={isCompact ? styles.column : styles.row}>
    <View style={styles.lines}>
      {lines.map(({icon, text}) => (
        <View key={icon} style={styles.line}>
          <Icon name={icon} size={18} tone="primary" />
          <AppText variant="label" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
    {ageText && (
      <AppText variant="footnote" tone="secondaryText">
        {ageText}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
    rowGap: 4,
  },
  column: {flex: 1, alignItems: 'flex-end', gap: 2},
  lines: {maxWidth: '100%', gap: 6},
  line: {flexDirection: 'row', alignItems: 'center', gap: 8},
  text: {flexShrink: 1},
});

export default CardStatus;
