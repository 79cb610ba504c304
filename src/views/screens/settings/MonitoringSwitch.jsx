import {useDispatch, useSelector} from 'react-redux';
import {selectMonitoringStatus} from '../../../redux/selectors/monitoring';
import {selectAppSettings} from '../../../redux/selectors/settings';
import {setMonitoringEnabled} from '../../../redux/thunks/settings';
import SwitchRow from '../../components/SwitchRow';

const DESCRIPTION = 'Keeps the popup, alerts and last seen working while Earmark is closed.';
const UNAVAILABLE_DESCRIPTION = 'Starts once you have added a device and allowed nearby devices.';

const MonitoringSwitch = () => {
  const dispatch = useDispatch();
  const {isMonitoringEnabled} = useSelector(selectAppSettings);
  const status = useSelector(selectMonitoringStatus);
  return (
    <SwitchRow
      icon="access-point"
      title="Monitoring"
      description={isMonitoringEnabled && status === 'unavailable' ? UNAVAILABLE_DESCRIPTION : DESCRIPTION}
      value={isMonitoringEnabled}
      onValueChange={isEnabled => dispatch(setMonitoringEnabled(isEnabled))}
    />
  );
};

export default MonitoringSwitch;
