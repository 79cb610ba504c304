import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {CARD_GAP} from '../../../assets/dimensions';
import {selectDrainRate} from '../../../redux/selectors/history';
import {selectClock} from '../../../redux/selectors/phone';
import {REQUIRED_SESSION_COUNT} from '../../../rules/estimate';
import {HISTORY_DAY_COUNT} from '../../../rules/time';
import {formatAge, formatShortTime} from '../../../text/formatTime';
import StatisticCard from './StatisticCard';

const describeDrain = ({percentPerHour, sessionCount}) =>
  percentPerHour === null
    ? {value: 'Collecting data', caption: `${sessionCount} of ${REQUIRED_SESSION_COUNT} sessions`}
    : {value: `${percentPerHour.toFixed(1)} %/h`, caption: `from ${sessionCount} sessions`};

const describeFullCharge = (chargeTime, clock) =>
  chargeTime === null
    ? {value: 'Not seen', caption: `in the last ${HISTORY_DAY_COUNT} days`}
    : {value: formatShortTime(chargeTime, clock), caption: formatAge(chargeTime, clock.time)};

const Statistics = ({deviceId, history}) => {
  const drainRate = useSelector(state => selectDrainRate(state, deviceId));
  const clock = {...useSelector(selectClock), time: history.time};
  return (
    <View style={styles.row}>
      <StatisticCard icon="trending-down" label="Average drain" {...describeDrain(drainRate)} />
      <StatisticCard
        icon="battery-charging"
        label="Last full charge"
        {...describeFullCharge(history.lastFullChargeTime, clock)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP},
});

export default Statistics;
