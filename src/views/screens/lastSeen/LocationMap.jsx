import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {CARD_PADDING} from '../../../assets/dimensions';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconBadge from '../../components/IconBadge';
import {usePalette} from '../../hooks/usePalette';
import {useServices} from '../../hooks/useServices';

const WINDOW_HEIGHT_SHARE = 0.37;

const LocationMap = ({record}) => {
  const {MapView} = useServices();
  const palette = usePalette();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_SHARE);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <View style={styles.failure}>
        <IconBadge name="map-outline" tone="neutral" size={56} />
        <AppText aria-live="polite" variant="heading" style={styles.failureText}>
          The map couldn't be loaded
        </AppText>
        <AppText variant="bodySmall" tone="secondaryText" style={styles.failureText}>
          Directions and the coordinates below still work.
        </AppText>
        <Button isCompact variant="text" icon="refresh" label="Try again" onPress={() => setHasFailed(false)} />
      </View>
    );
  }
  return (
    <View style={[styles.map, {height, backgroundColor: palette.outline}]}>
      <MapView lat={record.lat} lon={record.lon} accuracyM={record.accuracyM} onError={() => setHasFailed(true)} />
    </View>
  );
};

const styles = StyleSheet.create({
  map: {minHeight: 240, maxHeight: 340},
  failure: {alignItems: 'center', gap: 6, paddingHorizontal: CARD_PADDING, paddingTop: 24, paddingBottom: 8},
  failureText: {textAlign: 'center'},
});

export default LocationMap;
