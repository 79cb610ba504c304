import {StyleSheet, View} from 'react-native';
import Artwork from './Artwork';

/** Headphones or a pair of earbuds, `size` dp wide. */
const DeviceArtwork = ({formFactor, size}) => {
  if (formFactor === 'headphones') {
    return <Artwork name="headphones" size={size * 0.85} />;
  }
  return (
    <View style={styles.pair}>
      <Artwork name="left" size={size * 0.62} />
      <Artwork name="right" size={size * 0.62} style={{marginLeft: -size * 0.12}} />
    </View>
  );
};

const styles = StyleSheet.create({
  pair: {flexDirection: 'row'},
});

export default DeviceArtwork;
