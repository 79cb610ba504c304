import {StyleSheet, View} from 'react-native';
import Artwork from '../../components/Artwork';
import {useIsShort} from '../../hooks/useIsShort';

/** Decoration, which gives way to the levels in a short window. */
const DeviceHero = ({formFactor, hasCase}) => {
  if (useIsShort()) {
    return null;
  }
  return (
    <View style={styles.hero}>
      {formFactor === 'headphones' ? (
        <Artwork name="headphones" size={116} />
      ) : (
        <>
          <Artwork name="left" size={86} />
          {hasCase && <Artwork name="case" size={116} />}
          <Artwork name="right" size={86} />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', height: 116, marginBottom: 2},
});

export default DeviceHero;
