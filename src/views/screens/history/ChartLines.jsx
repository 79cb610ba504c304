import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts/dist/LineChart';
import {MAX_LEVEL, PLOT_HEIGHT, PLOT_INSET, createLineData} from './chartGeometry';

// In drawing order. The `single` level of a split device follows the lower bud, so it goes underneath. The buds often
// have equal levels, so the left line is wide enough to show from under the right one.
const LINE_STYLES = {
  single: {thickness: 2.5, dataPointsRadius: 2.5},
  left: {thickness: 3.5, dataPointsRadius: 3},
  right: {thickness: 1.75, dataPointsRadius: 2},
  case: {thickness: 2.5, dataPointsRadius: 2.5},
};

const sortForDrawing = series => Object.keys(LINE_STYLES).flatMap(key => series.filter(item => item.key === key));

// A hidden series stays in the data set, because LineChart keeps its paths by index.
const createLine = ({key, segments, color, isVisible}, getX) => ({
  ...LINE_STYLES[key],
  data: createLineData(segments, getX),
  color: isVisible ? color : 'transparent',
  dataPointsColor: color,
  hideDataPoints: !isVisible,
});

// LineChart takes its width from the longest line, and mounts an axis label for every point of the first one.
const createAxisLine = width => ({data: [{value: 0, spacing: width}], color: 'transparent', hideDataPoints: true});

const ChartLines = ({series, getX, width}) => (
  <View aria-hidden style={styles.lines}>
    <LineChart
      // LineChart recomputes its paths when `data` changes identity, but not when `dataSet` does.
      data={[]}
      dataSet={[createAxisLine(width), ...sortForDrawing(series).map(item => createLine(item, getX))]}
      width={width}
      height={PLOT_HEIGHT}
      maxValue={MAX_LEVEL}
      strokeLinecap="round"
      interpolateMissingValues={false}
      extrapolateMissingValues={false}
      initialSpacing={0}
      endSpacing={0}
      spacing={0}
      overflowBottom={PLOT_INSET}
      yAxisExtraHeight={PLOT_INSET + 1}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
      hideAxesAndRules
      disableScroll
    />
  </View>
);

const styles = StyleSheet.create({
  lines: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden', pointerEvents: 'none'},
});

export default memo(ChartLines);
