import {StyleSheet, View} from 'react-native';
import {CARD_PADDING} from '../../../assets/dimensions';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Spinner from '../../components/Spinner';

const ICON_SIZE = 24;
const ICON_GAP = 12;

const STATUS_STYLES = {
  passed: {icon: 'check-circle', tone: 'success', label: 'passed'},
  failed: {icon: 'close-circle', tone: 'error', label: 'failed'},
  warning: {icon: 'alert-circle', tone: 'warning', label: 'warning'},
  checking: {label: 'in progress'},
  blocked: {icon: 'clock-outline', tone: 'controlOutline', label: 'not checked'},
  notApplicable: {icon: 'minus-circle-outline', tone: 'controlOutline', label: 'skipped'},
};

/** `advice` and `action` (Button props) are the fix, if the row shows one. */
const CheckRow = ({title, status, summary, advice, action}) => {
  const {icon, tone, label} = STATUS_STYLES[status];
  const hasProblem = status === 'failed' || status === 'warning';
  const isInactive = status === 'blocked' || status === 'notApplicable';
  return (
    <View style={styles.row}>
      <View accessible aria-label={`${title}, ${label}: ${summary}`} style={styles.result}>
        <View style={styles.icon}>{icon ? <Icon name={icon} tone={tone} /> : <Spinner size="small" />}</View>
        <View style={styles.text}>
          <AppText variant="label" tone={isInactive ? 'secondaryText' : 'text'}>
            {title}
          </AppText>
          <AppText variant="bodySmall" tone={hasProblem ? tone : 'secondaryText'}>
            {summary}
          </AppText>
        </View>
      </View>
      {advice && (
        <View style={styles.fix}>
          <AppText variant="bodySmall">{advice}</AppText>
          {action && <Button isCompact variant="tonal" {...action} />}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {gap: 4, paddingHorizontal: CARD_PADDING, paddingVertical: 11},
  result: {flexDirection: 'row', alignItems: 'center', gap: ICON_GAP},
  icon: {width: ICON_SIZE},
  text: {flex: 1},
  fix: {alignItems: 'flex-start', gap: 8, marginLeft: ICON_SIZE + ICON_GAP, marginBottom: 3},
});

export default CheckRow;
