import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {CARD_PADDING} from '../../../assets/dimensions';
import {selectClock} from '../../../redux/selectors/phone';
import {formatAge, formatDayAndTime} from '../../../text/formatTime';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import {useServices} from '../../hooks/useServices';
import {useSnackbar} from '../../hooks/useSnackbar';
import LocationMap from './LocationMap';
import {createGeoUri, NOT_LIVE_STATEMENT} from './locationText';

const NO_MAPS_APP_MESSAGE = 'No maps app found. You can copy the coordinates instead.';

const LocationCard = ({record, onSearchNearby}) => {
  const {links} = useServices();
  const showSnackbar = useSnackbar();
  const clock = useSelector(selectClock);
  const openDirections = () => links.openUrl(createGeoUri(record)).catch(() => showSnackbar(NO_MAPS_APP_MESSAGE));

  return (
    <Card contentStyle={styles.card}>
      <LocationMap record={record} />
      <Divider />
      <View style={styles.body}>
        <View style={styles.times}>
          <AppText variant="value" style={styles.time}>
            {formatDayAndTime(record.at, clock)}
          </AppText>
          <AppText variant="bodySmall" tone="secondaryText">
            {formatAge(Date.parse(record.at), clock.time)}
          </AppText>
        </View>
        <AppText variant="bodySmall" tone="secondaryText">
          {NOT_LIVE_STATEMENT}
        </AppText>
        <View style={styles.actions}>
          <Button isCompact icon="directions" label="Directions" onPress={openDirections} style={styles.action} />
          <Button
            isCompact
            variant="tonal"
            icon="radar"
            label="Search nearby"
            onPress={onSearchNearby}
            style={styles.action}
          />
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: 0},
  body: {gap: 2, padding: CARD_PADDING, paddingTop: 14},
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  time: {maxWidth: '100%'},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12},
  action: {flexGrow: 1},
});

export default LocationCard;
