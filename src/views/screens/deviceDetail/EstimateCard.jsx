import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectDeviceSummary, selectRemainingMinutes} from '../../../redux/selectors/battery';
import {selectDrainRate} from '../../../redux/selectors/history';
import {REQUIRED_SESSION_COUNT} from '../../../rules/estimate';
import {formatDuration} from '../../../text/formatTime';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ProgressBar from '../../components/ProgressBar';

function getContent({isCollectingData, sessionCount, hasEstimate, remainingMinutes}) {
  if (isCollectingData) {
    return {value: 'Collecting data', detail: `${sessionCount} of ${REQUIRED_SESSION_COUNT} sessions`};
  }
  if (!hasEstimate) {
    return {value: '—', detail: 'needs a new reading'};
  }
  return {value: formatDuration(remainingMinutes), detail: `from your last\n${sessionCount} sessions`};
}

const EstimateCard = ({deviceId}) => {
  const {sessionCount, percentPerHour} = useSelector(state => selectDrainRate(state, deviceId));
  const remainingMinutes = useSelector(state => selectRemainingMinutes(state, deviceId));
  const hasEstimate = useSelector(state => selectDeviceSummary(state, deviceId).estimateText !== null);
  const isCollectingData = percentPerHour === null;
  const {value, detail} = getContent({isCollectingData, sessionCount, hasEstimate, remainingMinutes});

  return (
    <Card accessible contentStyle={styles.content}>
      <View style={styles.row}>
        <Icon name={isCollectingData ? 'timer-sand' : 'clock-outline'} size={28} tone="primary" />
        <View style={styles.texts}>
          <View style={styles.mainText}>
            <AppText variant="bodySmall" tone="secondaryText">
              Listening time left
            </AppText>
            <AppText variant={isCollectingData ? 'cardTitle' : 'value'}>{value}</AppText>
          </View>
          <AppText variant="footnote" tone="secondaryText">
            {detail}
          </AppText>
        </View>
      </View>
      {isCollectingData && (
        <>
          <ProgressBar label="Sessions recorded" progress={sessionCount / REQUIRED_SESSION_COUNT} />
          <AppText variant="footnote" tone="secondaryText">
            A session counts after 15 minutes of listening with a drop in the level.
          </AppText>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {gap: 10, paddingVertical: 15},
  row: {flexDirection: 'row', alignItems: 'center', gap: 14},
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  mainText: {flexShrink: 1},
});

export default EstimateCard;
