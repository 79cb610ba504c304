import {StyleSheet, View} from 'react-native';
import {getArtworkKey} from '../../assets/artwork';
import {getLevelRange} from '../../rules/levelRange';
import {usePalette} from '../hooks/usePalette';
import Artwork from './Artwork';
import Icon from './Icon';
import Ring from './Ring';

const MIN_BADGE_SIZE = 20;

function getBadgeIcon({level, isCharging}) {
  if (isCharging) {
    return 'lightning-bolt';
  }
  return getLevelRange(level) === 'low' ? 'exclamation-thick' : null;
}

/** Draws a Component (docs/services.md) on a card. The parent provides the accessible name. */
const BatteryRing = ({component, formFactor, size}) => {
  const palette = usePalette();
  const {key, level, lastKnownLevel, isStale} = component;
  const isCurrent = level !== null && !isStale;
  const color = isCurrent ? palette.level[getLevelRange(level)] : palette.stale;
  const badgeIcon = isCurrent ? getBadgeIcon(component) : null;
  const badgeSize = Math.max(MIN_BADGE_SIZE, size * 0.34);

  return (
    <Ring level={level ?? lastKnownLevel ?? 0} size={size} color={color} trackColor={palette.outline}>
      <Artwork name={getArtworkKey(key, formFactor)} size={size * 0.54} />
      {badgeIcon && (
        <View
          testID={`${key}-${badgeIcon}`}
          style={[
            styles.badge,
            {width: badgeSize, height: badgeSize, backgroundColor: color, borderColor: palette.surface},
          ]}
        >
          <Icon name={badgeIcon} size={badgeSize * 0.58} tone="onLevel" />
        </View>
      )}
    </Ring>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 40,
  },
});

export default BatteryRing;
