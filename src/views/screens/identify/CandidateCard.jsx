import {StyleSheet, View} from 'react-native';
import {getComponentKeys, getModelFields} from '../../../rules/device';
import {COMPONENT_LABELS} from '../../../text/formatLevels';
import {getModelName} from '../../../text/labels';
import AppText from '../../components/AppText';
import BatteryTiles from '../../components/BatteryTiles';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';

const createComponent = (frame, key) => ({
  key,
  label: COMPONENT_LABELS[key],
  level: frame[key],
  lastKnownLevel: null,
  isCharging: frame[`${key}Charging`],
  isStale: false,
});

/** 'Left 80, right 75: are these yours?' */
function formatQuestion(components) {
  const levelsText = components
    .filter(({key, level}) => key !== 'case' && level !== null)
    .map(({label, level}, index) => `${index === 0 ? label : label.toLowerCase()} ${level}`)
    .join(', ');
  return levelsText ? `${levelsText}: are these yours?` : 'Are these yours?';
}

const CandidateCard = ({frame, onConfirm, onReject}) => {
  const modelFields = getModelFields(frame);
  const components = getComponentKeys(modelFields).map(key => createComponent(frame, key));

  return (
    <Card contentStyle={styles.content}>
      <View style={styles.heading}>
        <Chip icon="check" tone="success" label={`${getModelName(frame)} found`} />
        <AppText role="heading" aria-live="polite" variant="title" style={styles.question}>
          {formatQuestion(components)}
        </AppText>
      </View>
      <BatteryTiles components={components} formFactor={modelFields.formFactor} />
      <View style={styles.actions}>
        <Button label="Yes, these are mine" onPress={onConfirm} />
        <Button variant="outlined" label="No, keep looking" onPress={onReject} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {gap: 22, paddingTop: 24},
  heading: {alignItems: 'center', gap: 12},
  question: {textAlign: 'center'},
  actions: {gap: 8},
});

export default CandidateCard;
