import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import DeviceArtwork from '../../components/DeviceArtwork';
import Icon from '../../components/Icon';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import Pulse from './Pulse';
import RadarRings from './RadarRings';

const MIN_SIZE = 124;
const DISC_SHARE = 0.38;
const PULSE_SHARE = 0.9;

/** Takes the height that the text leaves. It pulses once every `pulseMs`, and is still without it. */
const Radar = ({colors, formFactor, icon, pulseMs}) => {
  const isMotionReduced = useReducedMotion();
  const [size, setSize] = useState(MIN_SIZE);
  const discSize = size * DISC_SHARE;

  return (
    <View
      aria-hidden
      style={styles.container}
      onLayout={({nativeEvent: {layout}}) => setSize(Math.min(layout.width, layout.height))}
    >
      <View style={styles.layer}>
        <RadarRings size={size} colors={colors} />
      </View>
      {pulseMs && !isMotionReduced && (
        <Pulse size={size * PULSE_SHARE} startScale={DISC_SHARE / PULSE_SHARE} color={colors.disc} periodMs={pulseMs} />
      )}
      <View
        style={[
          styles.layer,
          {width: discSize, height: discSize, borderRadius: discSize / 2, backgroundColor: colors.disc},
        ]}
      >
        {icon ? (
          <Icon name={icon} size={discSize * 0.48} tone="onHeader" />
        ) : (
          <DeviceArtwork formFactor={formFactor} size={discSize * 0.7} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', minHeight: MIN_SIZE, maxHeight: 420},
  layer: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});

export default memo(Radar);
