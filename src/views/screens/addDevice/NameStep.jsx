import {StyleSheet, View} from 'react-native';
import {getModelFields} from '../../../rules/device';
import {FORM_FACTOR_LABELS, getModelName} from '../../../text/labels';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DeviceArtwork from '../../components/DeviceArtwork';
import NameField from '../../components/NameField';
import {usePalette} from '../../hooks/usePalette';

const NameStep = ({result, candidate, nameText, onChangeText, onSave}) => {
  const palette = usePalette();
  const {formFactor} = candidate ? getModelFields(candidate.frame) : result;
  const modelName = candidate && getModelName(candidate.frame);

  return (
    <Card contentStyle={styles.content}>
      <View style={styles.device}>
        <View style={[styles.picture, {backgroundColor: palette.primaryContainer}]}>
          <DeviceArtwork formFactor={formFactor} size={46} />
        </View>
        <View style={styles.text}>
          <AppText variant="cardTitle">{modelName ?? (result.name || FORM_FACTOR_LABELS[formFactor])}</AppText>
          <AppText variant="bodySmall" tone="secondaryText">
            Ready to add
          </AppText>
        </View>
      </View>
      <NameField value={nameText} onChangeText={onChangeText} onSubmit={onSave} />
      <Button label="Save" onPress={onSave} />
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {gap: 16},
  device: {flexDirection: 'row', alignItems: 'center', gap: 14},
  picture: {width: 64, height: 64, alignItems: 'center', justifyContent: 'center', borderRadius: 32},
  text: {flex: 1},
});

export default NameStep;
