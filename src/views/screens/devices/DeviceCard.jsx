import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectDeviceSummary, selectPhoneReportedLevel} from '../../../redux/selectors/battery';
import {selectDevice} from '../../../redux/selectors/devices';
import {selectDrainRate} from '../../../redux/selectors/history';
import {selectLastSeen} from '../../../redux/selectors/lastSeen';
import {selectClock} from '../../../redux/selectors/phone';
import {FORM_FACTOR_LABELS, getModelName} from '../../../text/labels';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import CardLevels from './CardLevels';
import {getAgeText, getStatusLines} from './cardText';

const DeviceCard = ({deviceId}) => {
  const navigation = useNavigation();
  const device = useSelector(state => selectDevice(state, deviceId));
  const summary = useSelector(state => selectDeviceSummary(state, deviceId));
  const phoneReportedLevel = useSelector(state => selectPhoneReportedLevel(state, deviceId));
  const isCollectingData = useSelector(state => selectDrainRate(state, deviceId).percentPerHour === null);
  const lastSeen = useSelector(state => selectLastSeen(state, deviceId));
  const clock = useSelector(selectClock);

  const modelClass = [getModelName(device), FORM_FACTOR_LABELS[device.formFactor]].filter(Boolean).join(' · ');
  const connectionLabel = device.connected ? 'Connected' : 'Disconnected';
  const statusLines = getStatusLines({summary, phoneReportedLevel, isCollectingData, lastSeen, clock});
  const ageText = getAgeText(summary, clock);
  const labelParts = [summary.description, connectionLabel, ...statusLines.map(line => line.text), ageText];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('DeviceDetail', {deviceId})}
      contentStyle={styles.content}
    >
      <View style={styles.wrappingRow}>
        <View style={styles.shrinking}>
          <AppText variant="cardTitle">{device.displayName}</AppText>
          <AppText variant="bodySmall" tone="secondaryText">
            {modelClass}
          </AppText>
        </View>
        <Chip label={connectionLabel} tone={device.connected ? 'success' : 'neutral'} />
      </View>
      <CardLevels components={summary.components} formFactor={device.formFactor} />
      <Divider />
      <View style={styles.wrappingRow}>
        <View style={[styles.shrinking, styles.statusLines]}>
          {statusLines.map(({icon, text}) => (
            <View key={icon} style={styles.statusLine}>
              <Icon name={icon} size={18} tone="primary" />
              <AppText variant="label" style={styles.shrinking}>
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
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {gap: 13, paddingVertical: 16},
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
    rowGap: 6,
  },
  shrinking: {flexShrink: 1},
  statusLines: {gap: 6},
  statusLine: {flexDirection: 'row', alignItems: 'center', gap: 8},
});

export default memo(DeviceCard);
