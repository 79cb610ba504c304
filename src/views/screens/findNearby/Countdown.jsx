import moment from 'moment';
import {StyleSheet} from 'react-native';
import {FINDER_PALETTE} from '../../../assets/palette';
import {LIMITED_FONT_SCALE} from '../../../assets/typography';
import {SECOND_MS} from '../../../rules/time';
import AppText from '../../components/AppText';

const Countdown = ({remainingSeconds}) => (
  <AppText
    role="timer"
    aria-label={`${remainingSeconds} seconds left`}
    variant="heading"
    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
    style={styles.time}
  >
    {moment.utc(remainingSeconds * SECOND_MS).format('m:ss')}
  </AppText>
);

const styles = StyleSheet.create({
  time: {marginLeft: 8, color: FINDER_PALETTE.secondaryText, fontVariant: ['tabular-nums']},
});

export default Countdown;
