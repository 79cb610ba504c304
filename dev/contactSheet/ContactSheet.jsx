import {StyleSheet, Text, View} from 'react-native';
import {FONTS} from '../../src/assets/fonts';
import PopupPreview from '../../src/layouts/PopupPreview';
import WidgetPreview from '../../src/layouts/WidgetPreview';

const ContactSheet = ({cases}) => (
  <View testID="sheet" style={styles.sheet}>
    {cases.map(({title, popup, widget}, index) => (
      <View key={index} testID="case" aria-label={title}>
        {popup ? <PopupPreview {...popup} /> : <WidgetPreview {...widget} />}
        <Text numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  sheet: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 14,
    rowGap: 24,
    padding: 20,
    backgroundColor: '#A3A9B3',
  },
  title: {position: 'absolute', top: '100%', width: '100%', fontFamily: FONTS.regular, fontSize: 10},
});

export default ContactSheet;
