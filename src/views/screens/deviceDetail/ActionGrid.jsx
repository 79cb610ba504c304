import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {CARD_GAP} from '../../../assets/dimensions';
import {selectLastSeen} from '../../../redux/selectors/lastSeen';
import {selectClock, selectGrants} from '../../../redux/selectors/phone';
import {HISTORY_DAY_COUNT} from '../../../rules/time';
import {formatDayAndTime} from '../../../text/formatTime';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconBadge from '../../components/IconBadge';
import {useIsNarrow} from '../../hooks/useIsNarrow';

const MIN_TWO_COLUMN_WINDOW_WIDTH = 290;

function getLastSeenCaption(device, lastSeen, clock) {
  if (lastSeen) {
    return formatDayAndTime(lastSeen.at, clock);
  }
  return device.lastSeenEnabled ? 'Nothing saved yet' : 'Off';
}

const ActionGrid = ({device}) => {
  const navigation = useNavigation();
  const isSingleColumn = useIsNarrow(MIN_TWO_COLUMN_WINDOW_WIDTH);
  const canSearch = useSelector(state => selectGrants(state).bluetooth);
  const lastSeenCaption = useSelector(state =>
    getLastSeenCaption(device, selectLastSeen(state, device.id), selectClock(state)),
  );

  const actions = [
    {
      routeName: 'FindNearby',
      icon: 'radar',
      title: 'Find Nearby',
      caption: canSearch ? 'Follow the signal' : 'Needs permission',
      isDisabled: !canSearch,
    },
    {routeName: 'LastSeen', icon: 'map-marker', title: 'Last Seen', caption: lastSeenCaption},
    {routeName: 'History', icon: 'chart-line-variant', title: 'History', caption: `Last ${HISTORY_DAY_COUNT} days`},
    {
      routeName: 'DeviceSettings',
      icon: 'tune',
      title: 'Device Settings',
      caption: device.autoPause && device.capabilities.earDetect ? 'Auto pause is on' : 'Name and features',
    },
  ];

  return (
    <View style={styles.grid}>
      {actions.map(({routeName, icon, title, caption, isDisabled}) => (
        <Card
          key={routeName}
          disabled={isDisabled}
          onPress={() => navigation.navigate(routeName, {deviceId: device.id})}
          style={isSingleColumn ? styles.wideCard : styles.card}
          contentStyle={[styles.content, isSingleColumn && styles.wideContent]}
        >
          <IconBadge name={icon} tone={isDisabled ? 'neutral' : 'primary'} />
          <View style={styles.text}>
            <AppText variant="heading" tone={isDisabled ? 'secondaryText' : 'text'}>
              {title}
            </AppText>
            <AppText variant="footnote" tone="secondaryText">
              {caption}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP},
  card: {flexGrow: 1, flexBasis: '40%'},
  wideCard: {width: '100%'},
  content: {gap: 12, paddingVertical: 14, paddingLeft: 16, paddingRight: 6},
  wideContent: {flexDirection: 'row', alignItems: 'center'},
  text: {flexShrink: 1},
});

export default ActionGrid;
