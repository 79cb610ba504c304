import {StyleSheet, View} from 'react-native';
import {CONTROL_RADIUS} from '../../../assets/dimensions';
import {FINDER_PALETTE} from '../../../assets/palette';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {SIGNAL_HINT} from './phaseContent';

const BAR_NUMBERS = [1, 2, 3, 4];

// Keeps each trend on one line at 320 dp, so that the screen does not jump as the trend changes.
const TREND_MAX_FONT_SCALE = 1.7;

const TRENDS = {
  stronger: {icon: 'trending-up', label: 'Getting stronger'},
  weaker: {icon: 'trending-down', label: 'Getting weaker'},
  steady: {icon: 'trending-neutral', label: 'Holding steady'},
};
const UNKNOWN_TREND = {icon: 'access-point', label: 'Signal found'};

const SignalReadout = ({barCount, trend, isUncertain, color}) => {
  const {icon, label} = TRENDS[trend] ?? UNKNOWN_TREND;
  return (
    <>
      <View style={styles.trend}>
        <Icon name={icon} size={20} color={color} />
        <AppText variant="heading" maxFontSizeMultiplier={TREND_MAX_FONT_SCALE} style={[styles.rowText, {color}]}>
          {label}
        </AppText>
      </View>
      <View accessible role="img" aria-label={`Signal ${barCount} of ${BAR_NUMBERS.length}`} style={styles.bars}>
        {BAR_NUMBERS.map(barNumber => (
          <View key={barNumber} style={[styles.bar, barNumber <= barCount && {backgroundColor: color}]} />
        ))}
      </View>
      <AppText variant="bodySmall" style={styles.hint}>
        {SIGNAL_HINT}
      </AppText>
      {isUncertain && (
        <View aria-live="polite" style={styles.notice}>
          <Icon name="account-multiple-outline" size={20} color={FINDER_PALETTE.warning} />
          <AppText variant="bodySmall" tone="onHeader" style={styles.rowText}>
            This is the same model as yours, but it may be someone else's.
          </AppText>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  trend: {flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%'},
  rowText: {flexShrink: 1},
  bars: {flexDirection: 'row', gap: 6, width: 240, marginVertical: 12},
  bar: {flex: 1, height: 7, borderRadius: 4, backgroundColor: FINDER_PALETTE.track},
  hint: {color: FINDER_PALETTE.secondaryText, textAlign: 'center'},
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    maxWidth: '100%',
    marginTop: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: FINDER_PALETTE.panel,
  },
});

export default SignalReadout;
