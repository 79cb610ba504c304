import {StyleSheet} from 'react-native';
import AppText from './AppText';

/** Labels the cards below it. It must not be the first child of Screen, which overlaps the header. */
const SectionTitle = ({children}) => (
  <AppText role="heading" variant="label" tone="secondaryText" style={styles.title}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  title: {marginTop: 10, marginBottom: -2, marginHorizontal: 6},
});

export default SectionTitle;
