import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {getY} from './chartGeometry';

function createGapPath(segments, getX) {
  const formatPoint = ({time, level}) => `${getX(time)} ${getY(level)}`;
  return segments
    .slice(1)
    .map((points, previousIndex) => `M${formatPoint(segments[previousIndex].at(-1))}L${formatPoint(points[0])}`)
    .join('');
}

/** Faint dots across each gap. On a 7-day axis a session is a few dp wide, and the segments alone do not read as a line. */
const ChartGaps = ({series, getX}) => (
  <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
    {series.map(({key, segments, color}) => (
      <Path
        key={key}
        d={createGapPath(segments, getX)}
        fill="none"
        stroke={color}
        strokeOpacity={0.55}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeDasharray="0.1 3.5"
      />
    ))}
  </Svg>
);

export default memo(ChartGaps);
