import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectDeviceSummary} from '../../../redux/selectors/battery';
import {selectDevice} from '../../../redux/selectors/devices';
import {selectDrainRate} from '../../../redux/selectors/history';
import {selectLastSeen} from '../../../redux/selectors/lastSeen';
import {selectClock} from '../../../redux/selectors/phone';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Divider from '../../components/Divider';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import CardLevels from './CardLevels';
import CardStatus from './CardStatus';
import {getAgeText, getStatusLines} from './cardText';
import {getModelLabels} from './getModelLabels';

const MIN_COMPACT_WINDOW_WIDTH = 360;

const DeviceCard = ({deviceId}) => {
  const navigation = useNavigation();
  const device = useSelector(state => selectDevice(state, deviceId));
  const summary = useSelector(state => selectDeviceSummary(state, deviceId));
  const isCollectingData = useSelector(state => selectDrainRate(state, deviceId).percentPerHour === null);
  const lastSeen = useSelector(state => selectLastSeen(state, deviceId));
  const clock = useSelector(selectClock);
  const isCompact = !useIsNarrow(MIN_COMPACT_WINDOW_WIDTH) && summary.components.length === 1;

  const modelClass = getModelLabels(device).join(' · ');
  const connectionLabel = device.connected ? 'Connected' : 'Disconnected';
  const statusLines = getStatusLines({summary, isCollectingData, lastSeen, clock});
  const ageText = getAgeText(summary, clock);
  const labelParts = [summary.description, connectionLabel, ...statusLines.map(line => line.text), ageText];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('DeviceDetail', {deviceId})}
      contentStyle={styles.content}
    >
      <View style={styles.heading}>
        <View style={styles.names}>
          <AppText variant="cardTitle">{device.displayName}</AppText>
          <AppText variant="bodySmall" tone="secondaryText">
            {modelClass}
          </AppText>
        </View>
        <Chip label={connectionLabel} tone={device.connected ? 'success' : 'neutral'} />
      </View>
      <View style={isCompact ? styles.compactBody : styles.body}>
        <CardLevels components={summary.components} formFactor={device.formFactor} />
        {!isCompact && <Divider />}
        <CardStatus lines={statusLines} ageText={ageText} isCompact={isCompact} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {gap: 13, paddingVertical: 16},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
    rowGap: 6,
  },
  names: {flexShrink: 1},
  body: {gap: 13},
  compactBody: {flexDirection: 'row', alignItems: 'center', gap: 12},
});

export default memo(DeviceCard);
