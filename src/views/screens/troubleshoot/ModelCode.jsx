import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {CONTROL_RADIUS} from '../../../assets/dimensions';
import AppText from '../../components/AppText';
import {usePalette} from '../../hooks/usePalette';

/** `header` is the plaintext header of an unknown model's frame, as hex. */
const ModelCode = ({header}) => {
  // Each bud sends its own header, and a change of the text would clear the user's selection.
  const [shownHeader] = useState(header);
  const palette = usePalette();
  return (
    <>
      <View style={[styles.box, {backgroundColor: palette.background}]}>
        <AppText selectable variant="bodySmall" style={styles.hex}>
          {shownHeader}
        </AppText>
      </View>
      <AppText variant="caption" tone="secondaryText">
        Touch and hold to copy. The code holds nothing that identifies you.
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  box: {marginTop: 6, padding: 14, borderRadius: CONTROL_RADIUS},
  hex: {fontFamily: 'monospace'},
});

export default ModelCode;
