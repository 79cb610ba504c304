import {StyleSheet, View} from 'react-native';
import Svg, {Circle, ClipPath, Defs, G, Path} from 'react-native-svg';
import Artwork from '../../components/Artwork';
import DeviceArtwork from '../../components/DeviceArtwork';
import Icon from '../../components/Icon';
import Ring from '../../components/Ring';
import {usePalette} from '../../hooks/usePalette';
import {useSvgId} from '../../hooks/useSvgId';

const STREET_PATH = 'M-5 38 105 22M-5 76 105 66M24-5 34 105M70-5 64 48 84 105M34 100 66 46M0 8 26 14';
const BADGE_ICONS = {bluetooth: 'bluetooth', notifications: 'bell-ring-outline'};

/** The picture of the onboarding step with the key `stepKey`, in a circle of diameter `size`. */
const OnboardingIllustration = ({stepKey, size}) => {
  const {onHeader, onHeaderInverse} = usePalette();
  const clipId = useSvgId();
  const ringLevel = {battery: 78, notifications: 18}[stepKey];
  const hasWaves = stepKey === 'finder' || stepKey === 'bluetooth';
  const badgeStyle = {width: size * 0.22, height: size * 0.22, borderRadius: size, backgroundColor: onHeader};

  return (
    <View aria-hidden style={[styles.centered, {width: size, height: size}]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Defs>
            <ClipPath id={clipId}>
              <Circle cx="50" cy="50" r="50" />
            </ClipPath>
          </Defs>
          <Circle cx="50" cy="50" r="50" fill={onHeader} fillOpacity={0.09} />
          {hasWaves &&
            [40, 30].map(radius => (
              <Circle key={radius} cx="50" cy="50" r={radius} fill={onHeader} fillOpacity={0.11} />
            ))}
          {stepKey === 'lastSeen' && (
            <G clipPath={`url(#${clipId})`}>
              <Path d={STREET_PATH} fill="none" stroke={onHeader} strokeOpacity={0.16} strokeWidth={3.5} />
              <Circle cx="50" cy="62" r="14" fill={onHeader} fillOpacity={0.24} />
            </G>
          )}
        </Svg>
      </View>
      {ringLevel && (
        <Ring level={ringLevel} size={size * 0.78} color={onHeader} trackColor={onHeader} trackOpacity={0.22}>
          <DeviceArtwork size={size * 0.52} />
        </Ring>
      )}
      {stepKey === 'finder' && <Artwork name="right" size={size * 0.4} style={styles.tilted} />}
      {stepKey === 'bluetooth' && <Artwork name="case" size={size * 0.44} />}
      {stepKey === 'lastSeen' && (
        <View style={{marginTop: -size * 0.12}}>
          <Icon name="map-marker" size={size * 0.44} tone="onHeader" />
        </View>
      )}
      {BADGE_ICONS[stepKey] && (
        <View style={[styles.centered, styles.badge, badgeStyle]}>
          <Icon name={BADGE_ICONS[stepKey]} size={size * 0.13} color={onHeaderInverse} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  tilted: {transform: [{rotate: '-18deg'}]},
  badge: {position: 'absolute', right: '11%', bottom: '11%'},
});

export default OnboardingIllustration;
