import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectClock} from '../../../redux/selectors/phone';
import {getLatestLevel, getLevelAt} from '../../../rules/history/series';
import {formatLevel} from '../../../text/formatLevels';
import {formatDayAndTime} from '../../../text/formatTime';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {usePalette} from '../../hooks/usePalette';
import BatteryChart from './BatteryChart';
import CardHeading from './CardHeading';
import {getSeriesLabel} from './historyText';
import SeriesToggle from './SeriesToggle';

const MIN_FOUR_COLUMN_WINDOW_WIDTH = 380;

/** The chart, below the levels at the touched point or, until a touch, the last known ones. */
const ChartCard = ({history, hasSplitBattery}) => {
  const palette = usePalette();
  const isNarrow = useIsNarrow(MIN_FOUR_COLUMN_WINDOW_WIDTH);
  const clock = useSelector(selectClock);
  const [hiddenKeys, setHiddenKeys] = useState([]);
  const [selectedTime, setSelectedTime] = useState(null);
  const series = useMemo(
    () =>
      history.series.map(item => ({
        ...item,
        label: getSeriesLabel(item.key, hasSplitBattery),
        color: palette.series[item.key],
        isVisible: !hiddenKeys.includes(item.key),
      })),
    [history.series, hasSplitBattery, palette, hiddenKeys],
  );
  const getLevel = item => (selectedTime === null ? getLatestLevel(item) : getLevelAt(item, selectedTime));
  const timeText =
    selectedTime === null ? 'Last known' : formatDayAndTime(selectedTime, {...clock, time: history.time});
  const isSingleLevel = series.length === 1 && !hasSplitBattery;

  const toggleSeries = ({key, isVisible}) =>
    setHiddenKeys(isVisible ? [...hiddenKeys, key] : hiddenKeys.filter(hiddenKey => hiddenKey !== key));

  return (
    <Card contentStyle={styles.content}>
      <CardHeading title="Battery" detail={timeText} />
      {isSingleLevel ? (
        <AppText variant="headline" style={styles.singleLevel}>
          {formatLevel(getLevel(series[0]))}
        </AppText>
      ) : (
        <View style={styles.toggles}>
          {series.map(item => (
            <SeriesToggle
              key={item.key}
              series={item}
              level={getLevel(item)}
              isHalfWidth={series.length === 4 && isNarrow}
              onToggle={() => toggleSeries(item)}
            />
          ))}
        </View>
      )}
      <BatteryChart
        days={history.chartDays}
        series={series}
        selectedTime={selectedTime}
        onSelectTime={setSelectedTime}
      />
      <AppText aria-hidden variant="caption" tone="secondaryText">
        Touch to read a level. Dotted means no data.
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {gap: 12},
  toggles: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  singleLevel: {marginTop: -10, marginBottom: -4},
});

export default ChartCard;
