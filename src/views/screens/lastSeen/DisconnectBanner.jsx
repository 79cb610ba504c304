import {useSelector} from 'react-redux';
import {selectIsLocating, selectMissedFix} from '../../../redux/selectors/lastSeen';
import {selectClock} from '../../../redux/selectors/phone';
import {formatDayAndTime} from '../../../text/formatTime';
import Banner from '../../components/Banner';

/** Says what has happened since the saved location, if anything, so that it is not taken for the latest one. */
const DisconnectBanner = ({device, hasRecord}) => {
  const clock = useSelector(selectClock);
  const isLocating = useSelector(state => selectIsLocating(state, device.id));
  const missedFix = useSelector(state => selectMissedFix(state, device.id));
  const recordNote = hasRecord ? 'The place below is from an earlier disconnection.' : '';

  if (device.connected) {
    const message = `This device is within range of your phone. ${recordNote}`;
    return <Banner icon="bluetooth-connect" tone="success" title="Connected now" message={message.trim()} />;
  }
  if (isLocating) {
    return <Banner icon="crosshairs-gps" tone="primary" title="Saving the location…" message={recordNote} />;
  }
  if (missedFix) {
    const timeNote = missedFix.at ? formatDayAndTime(missedFix.at, clock) : 'Earmark was not running at the time';
    const message = `${timeNote}. ${recordNote}`;
    return (
      <Banner icon="map-marker-alert-outline" title="Location unavailable at disconnect" message={message.trim()} />
    );
  }
  return null;
};

export default DisconnectBanner;
