import {useSelector} from 'react-redux';
import {selectDevice} from '../../redux/selectors/devices';
import {selectLastSeen} from '../../redux/selectors/lastSeen';
import Banner from '../components/Banner';
import Screen from '../components/Screen';
import BackgroundLocationRow from './lastSeen/BackgroundLocationRow';
import DeleteLocationButton from './lastSeen/DeleteLocationButton';
import DisconnectBanner from './lastSeen/DisconnectBanner';
import LocationCard from './lastSeen/LocationCard';
import LocationDetails from './lastSeen/LocationDetails';
import NoLocationState from './lastSeen/NoLocationState';
import {useInactiveNotice} from './lastSeen/useInactiveNotice';

const LastSeenScreen = ({navigation, route}) => {
  const {deviceId} = route.params;
  const device = useSelector(state => selectDevice(state, deviceId));
  const record = useSelector(state => selectLastSeen(state, deviceId));
  const inactiveNotice = useInactiveNotice(deviceId);
  const openFinder = () => navigation.navigate('FindNearby', {deviceId}, {pop: true});

  return (
    <Screen title="Last Seen" subtitle={device.displayName} onBack={navigation.goBack}>
      {record ? (
        <>
          {inactiveNotice && <Banner {...inactiveNotice} />}
          <DisconnectBanner device={device} hasRecord />
          <LocationCard key={record.at} record={record} onSearchNearby={openFinder} />
          <LocationDetails record={record} />
        </>
      ) : (
        <>
          {!inactiveNotice && <DisconnectBanner device={device} hasRecord={false} />}
          <NoLocationState device={device} inactiveNotice={inactiveNotice} onSearchNearby={openFinder} />
        </>
      )}
      {!inactiveNotice && <BackgroundLocationRow />}
      {record && <DeleteLocationButton deviceId={deviceId} />}
    </Screen>
  );
};

export default LastSeenScreen;
