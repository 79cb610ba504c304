import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {formatWeekday} from './historyText';
import {useColumnFontScale} from './useColumnFontScale';

/** One label for each of `days`, in equal columns. The last is today's. */
const WeekdayLabels = ({days, style}) => {
  const maxFontScale = useColumnFontScale();
  return (
    <View aria-hidden style={[styles.row, style]}>
      {days.map(day => {
        const isToday = day === days.at(-1);
        return (
          <AppText
            key={day.start}
            variant={isToday ? 'captionBold' : 'caption'}
            tone={isToday ? 'text' : 'secondaryText'}
            maxFontSizeMultiplier={maxFontScale}
            style={styles.label}
          >
            {formatWeekday(day)}
          </AppText>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  label: {flex: 1, textAlign: 'center'},
});

export default WeekdayLabels;
