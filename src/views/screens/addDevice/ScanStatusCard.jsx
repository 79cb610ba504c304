import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {MIN_TOUCH_SIZE} from '../../../assets/dimensions';
import {selectDiscovery} from '../../../redux/selectors/search';
import {DISCOVERY_DURATION_MS} from '../../../redux/slices/discovery';
import {SECOND_MS} from '../../../rules/time';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';

const END_TITLES = {finished: 'Scan finished', failed: 'The scan stopped early'};

const ScanStatusCard = ({onRescan}) => {
  const {status, remainingSeconds} = useSelector(selectDiscovery);
  const hasEnded = status in END_TITLES;

  return (
    <Card contentStyle={styles.content}>
      <View style={styles.row}>
        <AppText aria-live="polite" variant="heading" style={styles.title}>
          {END_TITLES[status] ?? 'Looking for devices…'}
        </AppText>
        {hasEnded ? (
          <Button isCompact variant="tonal" icon="refresh" label="Rescan" onPress={onRescan} />
        ) : (
          <AppText variant="label" tone="secondaryText">{`${remainingSeconds} s`}</AppText>
        )}
      </View>
      {!hasEnded && (
        <ProgressBar label="Scan progress" progress={1 - (remainingSeconds * SECOND_MS) / DISCOVERY_DURATION_MS} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  // Equal in both states, so that the list below does not move when the scan ends.
  content: {justifyContent: 'center', gap: 12, minHeight: MIN_TOUCH_SIZE + 32, paddingVertical: 16},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 8},
  title: {flexShrink: 1},
});

export default ScanStatusCard;
