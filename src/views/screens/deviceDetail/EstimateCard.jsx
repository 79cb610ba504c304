import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectDeviceSummary, selectRemainingMinutes} from '../../../redux/selectors/battery';
import {selectDrainRate} from '../../../redux/selectors/history';
import {getRemainingMinutes, REQUIRED_SESSION_COUNT} from '../../../rules/estimate';
import {formatEstimatedDuration} from '../../../text/formatLevels';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ProgressBar from '../../components/ProgressBar';
import {useIsNarrow} from '../../hooks/useIsNarrow';

const MIN_SIDE_DETAIL_WINDOW_WIDTH = 360;
const FULL_LEVEL = 100;

/** `remainingMinutes` is null without a fresh level, and the time on a full charge then takes its place. */
function getContent({sessionCount, percentPerHour}, remainingMinutes) {
  if (percentPerHour === null) {
    return {
      title: 'Listening time left',
      value: 'Collecting data',
      detail: `${sessionCount} of ${REQUIRED_SESSION_COUNT} sessions`,
    };
  }
  return {
    title: remainingMinutes === null ? 'A full charge lasts' : 'Listening time left',
    value: formatEstimatedDuration(remainingMinutes ?? getRemainingMinutes(FULL_LEVEL, percentPerHour)),
    detail: `from your last ${sessionCount}\u00A0sessions`,
  };
}

const EstimateCard = ({deviceId}) => {
  const drainRate = useSelector(state => selectDrainRate(state, deviceId));
  const remainingMinutes = useSelector(state =>
    selectDeviceSummary(state, deviceId).estimateText === null ? null : selectRemainingMinutes(state, deviceId),
  );
  const isNarrow = useIsNarrow(MIN_SIDE_DETAIL_WINDOW_WIDTH);
  const isCollectingData = drainRate.percentPerHour === null;
  const {title, value, detail} = getContent(drainRate, remainingMinutes);

  return (
    <Card accessible contentStyle={styles.content}>
      <View style={styles.row}>
        <Icon name={isCollectingData ? 'timer-sand' : 'clock-outline'} size={28} tone="primary" />
        <View style={[styles.texts, !isNarrow && styles.wideTexts]}>
          <View style={styles.mainText}>
            <AppText variant="bodySmall" tone="secondaryText">
              {title}
            </AppText>
            <AppText variant={isCollectingData ? 'cardTitle' : 'value'}>{value}</AppText>
          </View>
          <AppText variant="footnote" tone="secondaryText" style={!isNarrow && styles.sideDetail}>
            {detail}
          </AppText>
        </View>
      </View>
      {isCollectingData && (
        <>
          <ProgressBar label="Sessions recorded" progress={drainRate.sessionCount / REQUIRED_SESSION_COUNT} />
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
  },
  sideDetail: {maxWidth: 96, textAlign: 'right'},
  wideTexts: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', columnGap: 8},
  mainText: {flexShrink: 1},
});

export default EstimateCard;
