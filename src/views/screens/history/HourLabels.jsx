import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectClock} from '../../../redux/selectors/phone';
import {formatShortTime} from '../../../text/formatTime';
import AppText from '../../components/AppText';
import {useColumnFontScale} from './useColumnFontScale';

/** The clock time at the start of each of `quarters`, in equal columns. */
const HourLabels = ({quarters}) => {
  const clock = useSelector(selectClock);
  const maxFontScale = useColumnFontScale();
  return (
    <View aria-hidden style={styles.row}>
      {quarters.map(({start}) => (
        <AppText
          key={start}
          variant="caption"
          tone="secondaryText"
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {formatShortTime(start, {...clock, time: start})}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  label: {flex: 1},
});

export default HourLabels;
