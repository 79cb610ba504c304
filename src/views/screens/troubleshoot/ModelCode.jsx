import {StyleSheet, View} from 'react-native';
import {CONTROL_RADIUS} from '../../../assets/dimensions';
import AppText from '../../components/AppText';
import {usePalette} from '../../hooks/usePalette';

/** `header` is the plaintext header of an unknown model's frame, as hex. */
const ModelCode = ({header}) => (
  <>
    <View style={[styles.box, {backgroundColor: usePalette().background}]}>
      <AppText selectable variant="bodySmall" style={styles.hex}>
        {header}
      </AppText>
    </View>
    <AppText variant="caption" tone="secondaryText">
      Touch and hold to copy. The code holds nothing that identifies you.
    </AppText>
  </>
);

const styles = StyleSheet.create({
  box: {marginTop: 6, padding: 14, borderRadius: CONTROL_RADIUS},
  hex: {fontFamily: 'monospace'},
});

export default ModelCode;
