import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';

const CardHeading = ({title, detail}) => (
  <View style={styles.heading}>
    <AppText role="heading" variant="heading" style={styles.text}>
      {title}
    </AppText>
    <AppText tone="secondaryText" style={styles.text}>
      {detail}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: {maxWidth: '100%'},
});

export default CardHeading;
