import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../hooks/usePalette';

const PageDots = ({pageCount, pageIndex}) => {
  const backgroundColor = usePalette().onHeader;
  return (
    <View
      accessible
      aria-live="polite"
      role="img"
      aria-label={`Step ${pageIndex + 1} of ${pageCount}`}
      style={styles.row}
    >
      {Array.from({length: pageCount}, (_, index) => (
        <View key={index} style={[styles.dot, {backgroundColor}, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignSelf: 'flex-start', gap: 6, marginTop: 20, marginBottom: 20},
  dot: {width: 8, height: 8, borderRadius: 4, opacity: 0.45},
  currentDot: {width: 26, opacity: 1},
});

export default PageDots;
