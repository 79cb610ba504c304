import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import SegmentedControl from '../../components/SegmentedControl';

const OptionField = ({hint, ...controlProps}) => (
  <View style={styles.field}>
    <AppText role="heading" variant="label">
      {controlProps.label}
    </AppText>
    <SegmentedControl {...controlProps} />
    {hint ? (
      <AppText aria-live="polite" variant="bodySmall" tone="secondaryText">
        {hint}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: 6},
});

export default OptionField;
