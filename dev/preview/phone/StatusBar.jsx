import moment from 'moment';
import SvgIcon from '../SvgIcon';

const StatusBar = ({phone, onPress}) => (
  <button className="system status-bar" aria-label="Notifications" title="Notifications" onClick={onPress}>
    {moment(phone.clock.getTime()).format(phone.clock.is24HourFormat() ? 'HH:mm' : 'h:mm')}
    {phone.foregroundService.isRunning() && <SvgIcon name="earbuds" size={14} />}
    {phone.notifications.getVisible().length > 0 && <SvgIcon name="bell" size={14} />}
    <span className="spacer" />
    {phone.media.isPlaying() && <SvgIcon name="play-circle-outline" size={15} />}
    {phone.bluetooth.isEnabled() && <SvgIcon name="bluetooth" size={15} />}
    <span className="battery-icon" />
  </button>
);

export default StatusBar;
