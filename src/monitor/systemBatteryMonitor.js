import {setConnection} from '../redux/actions';
import {selectConnectedDevices, selectDeviceByAddress} from '../redux/selectors/devices';
import {selectIsAppVisible} from '../redux/selectors/phone';
import {callService} from '../redux/thunks/callService';
import {MINUTE_MS, SECOND_MS} from '../rules/time';

// A headset reports its level a moment after it connects.
const CONNECT_POLL_DELAY_MS = 5 * SECOND_MS;
const POLL_INTERVAL_MS = 5 * MINUTE_MS;

/** Follows the system level of connected devices. It also polls, since the broadcast is not a public API. */
export function startSystemBatteryMonitor(context, batteries) {
  const {services, dispatch, getState, createTimer, onServiceEvent, onAction, onChange} = context;
  const pollTimer = createTimer(() => pollLevels(POLL_INTERVAL_MS));

  function handleLevel({macAddress, level}) {
    const device = selectDeviceByAddress(getState(), macAddress);
    if (device?.connected && level !== null) {
      batteries.receiveSystemLevel(device.id, level);
    }
  }

  function pollLevels(nextPollDelayMs) {
    const devices = selectConnectedDevices(getState());
    devices.forEach(async ({macAddress}) => {
      const level = await dispatch(
        callService('systemBattery', () => services.systemBattery.getLevel(macAddress), null),
      );
      handleLevel({macAddress, level});
    });
    if (devices.length > 0) {
      pollTimer.start(nextPollDelayMs);
    }
  }

  onServiceEvent(services.systemBattery.addLevelListener, handleLevel);
  onAction(setConnection, ({isConnected}) => isConnected && pollLevels(CONNECT_POLL_DELAY_MS));
  onChange(selectIsAppVisible, isAppVisible => isAppVisible && pollLevels(POLL_INTERVAL_MS));
}
