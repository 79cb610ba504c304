import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TEXT_STYLES} from '../../../assets/typography';
import {getDayQuarters} from '../../../rules/history/days';
import AppText from '../../components/AppText';
import ChartCursor from './ChartCursor';
import {AXIS_LEVELS, PLOT_HEIGHT, PLOT_INSET, createTimeScale, findNearestPoint, getY} from './chartGeometry';
import ChartGaps from './ChartGaps';
import ChartGrid from './ChartGrid';
import ChartLines from './ChartLines';
import {describeChart} from './historyText';
import HourLabels from './HourLabels';
import WeekdayLabels from './WeekdayLabels';

const AXIS_WIDTH = 24;

/** `series` are those of selectHistoryData with `label`, `color` and `isVisible`. `selectedTime` may be null. */
const BatteryChart = ({days, series, selectedTime, onSelectTime}) => {
  const [width, setWidth] = useState(0);
  const getX = useMemo(() => createTimeScale(days, width), [days, width]);
  const quarters = days.length === 1 ? getDayQuarters(days[0]) : null;
  const visibleSeries = useMemo(() => series.filter(({isVisible}) => isVisible), [series]);
  const description = useMemo(() => describeChart(visibleSeries), [visibleSeries]);

  const handleTouch = ({nativeEvent: {locationX, locationY}}) =>
    onSelectTime(findNearestPoint(visibleSeries, {x: locationX, y: locationY}, getX)?.time ?? null);

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {AXIS_LEVELS.map(level => (
          <AppText
            key={level}
            variant="caption"
            tone="secondaryText"
            allowFontScaling={false}
            style={[styles.axisLabel, {top: getY(level) - TEXT_STYLES.caption.lineHeight / 2}]}
          >
            {level}
          </AppText>
        ))}
      </View>
      <View style={styles.body}>
        <View
          accessible
          role="img"
          aria-label={description}
          onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleTouch}
          onResponderMove={handleTouch}
          style={styles.plot}
        >
          {width > 0 && (
            <>
              <ChartGrid columns={quarters ?? days} getX={getX} />
              <ChartGaps series={visibleSeries} getX={getX} />
              <ChartLines series={series} getX={getX} width={width} />
              {selectedTime !== null && <ChartCursor series={visibleSeries} time={selectedTime} getX={getX} />}
            </>
          )}
        </View>
        <View style={styles.timeLabels}>
          {quarters ? <HourLabels quarters={quarters} /> : <WeekdayLabels days={days} />}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', marginRight: -PLOT_INSET},
  axis: {width: AXIS_WIDTH},
  axisLabel: {position: 'absolute', right: 0},
  body: {flex: 1},
  // With 'box-only', a touch's location is relative to the plot and not to a child.
  plot: {height: PLOT_HEIGHT + 2 * PLOT_INSET, pointerEvents: 'box-only'},
  timeLabels: {marginHorizontal: PLOT_INSET},
});

export default BatteryChart;
