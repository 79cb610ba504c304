import {StyleSheet} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';
import {getLevelAt} from '../../../rules/history/series';
import {usePalette} from '../../hooks/usePalette';
import {MAX_LEVEL, getY} from './chartGeometry';

/** Marks the level of each of `series` at `time`. */
const ChartCursor = ({series, time, getX}) => {
  const palette = usePalette();
  const x = getX(time);
  const markers = series.map(item => ({...item, level: getLevelAt(item, time)})).filter(({level}) => level !== null);
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Line x1={x} x2={x} y1={getY(MAX_LEVEL)} y2={getY(0)} stroke={palette.controlOutline} strokeDasharray="2 3" />
      {markers.map(({key, level, color}) => (
        <Circle key={key} cx={x} cy={getY(level)} r={4.5} fill={palette.surface} stroke={color} strokeWidth={2.5} />
      ))}
    </Svg>
  );
};

export default ChartCursor;
