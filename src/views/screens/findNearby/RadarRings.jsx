import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import {useSvgId} from '../../hooks/useSvgId';

const RINGS = [
  {radius: 45, opacity: 0.16},
  {radius: 36.3, opacity: 0.28},
  {radius: 27.6, opacity: 0.45},
];

/** Three rings on a glow that fades out at the edge of a square of `size` dp. */
const RadarRings = ({size, colors}) => {
  const gradientId = useSvgId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset="0.35" stopColor={colors.glow} stopOpacity={1} />
          <Stop offset="0.75" stopColor={colors.glow} stopOpacity={0.4} />
          <Stop offset="1" stopColor={colors.glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx="50" cy="50" r="50" fill={`url(#${gradientId})`} />
      {RINGS.map(({radius, opacity}) => (
        <Circle
          key={radius}
          cx="50"
          cy="50"
          r={radius}
          fill={colors.disc}
          fillOpacity={opacity / 2}
          stroke={colors.accent}
          strokeOpacity={opacity}
          strokeWidth={0.3}
        />
      ))}
    </Svg>
  );
};

export default RadarRings;
