import {StyleSheet} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {usePalette} from '../../hooks/usePalette';
import {AXIS_LEVELS, MAX_LEVEL, PLOT_HEIGHT, getY} from './chartGeometry';

/** A band behind every other one of `columns` (`{start, end}`) and a rule at each axis level. */
const ChartGrid = ({columns, getX}) => {
  const palette = usePalette();
  const bandedColumns = columns.filter((column, index) => (columns.length - index) % 2 === 1);
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {bandedColumns.map(({start, end}) => (
        <Rect
          key={start}
          x={getX(start)}
          y={getY(MAX_LEVEL)}
          width={getX(end) - getX(start)}
          height={PLOT_HEIGHT}
          fill={palette.outline}
          fillOpacity={0.35}
        />
      ))}
      {AXIS_LEVELS.map(level => (
        <Line
          key={level}
          x1={getX(columns[0].start)}
          x2={getX(columns.at(-1).end)}
          y1={getY(level)}
          y2={getY(level)}
          stroke={palette.outline}
        />
      ))}
    </Svg>
  );
};

export default ChartGrid;
