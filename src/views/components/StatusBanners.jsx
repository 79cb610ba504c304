import {useDispatch, useSelector} from 'react-redux';
import {selectMonitoringStatus} from '../../redux/selectors/monitoring';
import {setMonitoringEnabled} from '../../redux/thunks/settings';
import {useBluetoothNotice} from '../hooks/useBluetoothNotice';
import Banner from './Banner';

const PAUSE_MESSAGES = {
  stopped: 'The popup, alerts and last seen are off until you resume.',
  refused: "Android didn't let Earmark run in the background, so the popup, alerts and last seen are off.",
};

/** Says what keeps levels from arriving: the permission, Bluetooth or paused monitoring. */
const StatusBanners = () => {
  const dispatch = useDispatch();
  const bluetoothNotice = useBluetoothNotice();
  const pauseMessage = PAUSE_MESSAGES[useSelector(selectMonitoringStatus)];

  return (
    <>
      {bluetoothNotice && <Banner {...bluetoothNotice} />}
      {pauseMessage && (
        <Banner
          icon="pause-circle-outline"
          title="Monitoring is paused"
          message={pauseMessage}
          actionLabel="Resume"
          onAction={() => dispatch(setMonitoringEnabled(true))}
        />
      )}
    </>
  );
};

export default StatusBanners;
