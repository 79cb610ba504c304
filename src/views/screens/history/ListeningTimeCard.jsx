import {StyleSheet, View} from 'react-native';
import {HOUR_MS, MINUTE_MS} from '../../../rules/time';
import {formatDuration} from '../../../text/formatTime';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {usePalette} from '../../hooks/usePalette';
import CardHeading from './CardHeading';
import {describeListeningDay, formatBarDuration} from './historyText';
import {useColumnFontScale} from './useColumnFontScale';
import WeekdayLabels from './WeekdayLabels';

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 4;
// A few minutes on the first day must not fill the card.
const MIN_FULL_BAR_MS = HOUR_MS;
const PAST_DAY_ALPHA_HEX = '66';

function getBarColor(palette, day, isToday) {
  if (day.listeningMs === 0) {
    return palette.outline;
  }
  return isToday ? palette.primary : palette.primary + PAST_DAY_ALPHA_HEX;
}

const ListeningTimeCard = ({days}) => {
  const palette = usePalette();
  const maxFontScale = useColumnFontScale();
  const totalMs = days.reduce((sum, day) => sum + day.listeningMs, 0);
  const fullBarMs = Math.max(MIN_FULL_BAR_MS, ...days.map(day => day.listeningMs));
  const getBarStyle = day => ({
    height: Math.max(MIN_BAR_HEIGHT, (day.listeningMs / fullBarMs) * MAX_BAR_HEIGHT),
    backgroundColor: getBarColor(palette, day, day === days.at(-1)),
  });

  return (
    <Card>
      <CardHeading title="Listening time" detail={formatDuration(totalMs / MINUTE_MS)} />
      <View style={styles.columns}>
        {days.map(day => (
          <View key={day.start} accessible role="img" aria-label={describeListeningDay(day)} style={styles.column}>
            <AppText
              variant="captionBold"
              tone={day.listeningMs > 0 ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={maxFontScale}
            >
              {formatBarDuration(day.listeningMs)}
            </AppText>
            <View style={[styles.bar, getBarStyle(day)]} />
          </View>
        ))}
      </View>
      <WeekdayLabels days={days} style={styles.weekdays} />
    </Card>
  );
};

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', marginTop: 14, marginHorizontal: -8},
  column: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 4},
  bar: {width: '62%', maxWidth: 36, borderRadius: 8},
  weekdays: {marginTop: 6, marginHorizontal: -8},
});

export default ListeningTimeCard;
