import {reportConnectionEvent, setConnection} from '../redux/actions';
import {selectDeviceByAddress, selectDevices} from '../redux/selectors/devices';
import {selectCanUseBluetooth, selectIsAppVisible} from '../redux/selectors/phone';
import {updateDevice} from '../redux/slices/devices';
import {callService} from '../redux/thunks/callService';
import {readClassification} from '../redux/thunks/pairing';
import {isAdvertisingDevice} from '../rules/device';
import {SECOND_MS} from '../rules/time';

// Android redelivers a broadcast after process death, and the phone has moved on by then.
const MAX_EVENT_AGE_MS = 30 * SECOND_MS;
// The audio profiles can report a disconnect after the link does, and the fix that follows needs the task's wake lock.
const PROFILE_EVENT_DELAY_MS = 3 * SECOND_MS;

/**
 * Keeps each device's `connected` equal to the system's. A change can be seen first by a query and then by its
 * events, which repeat for each profile; reportConnectionEvent is dispatched for the first event only.
 */
export async function startConnectionMonitor({services, dispatch, getState, waitForDelay, onServiceEvent, onChange}) {
  const {bluetooth, clock} = services;
  // By device id: the {isConnected, time} of a change for which no event has arrived yet.
  const unreportedChanges = new Map();
  let eventCount = 0;

  const isRecent = time => Math.abs(clock.getTime() - time) <= MAX_EVENT_AGE_MS;

  // Android may learn the UUIDs only at the first connection.
  async function classifyDevice({id, macAddress}) {
    const classification = await dispatch(readClassification(macAddress));
    if (classification?.uuidProtocol === 'apple') {
      dispatch(updateDevice({deviceId: id, changes: {protocol: 'apple'}}));
    }
  }

  function applyConnection(device, isConnected) {
    const hasChanged = device.connected !== isConnected;
    const isStillConnectedAtLaunch = isConnected && !(device.id in getState().monitoring.connectTimes);
    if (!hasChanged && !isStillConnectedAtLaunch) {
      return;
    }
    const time = clock.getTime();
    if (hasChanged) {
      unreportedChanges.set(device.id, {isConnected, time});
    }
    dispatch(setConnection({deviceId: device.id, isConnected, wasConnected: device.connected, time}));
    if (isConnected && !isAdvertisingDevice(device)) {
      classifyDevice(device);
    }
  }

  function reportEvent(deviceId, isConnected, time) {
    const change = unreportedChanges.get(deviceId);
    if (change?.isConnected === isConnected && isRecent(change.time) && isRecent(time)) {
      unreportedChanges.delete(deviceId);
      dispatch(reportConnectionEvent({deviceId, isConnected, time}));
    }
  }

  async function queryConnections() {
    const eventCountBefore = eventCount;
    const addresses = selectCanUseBluetooth(getState())
      ? await dispatch(callService('connections', () => bluetooth.getConnectedAddresses(), null))
      : [];
    if (eventCount !== eventCountBefore) {
      // The answer may predate the event.
      await queryConnections();
    } else if (addresses !== null) {
      selectDevices(getState()).forEach(device => applyConnection(device, addresses.includes(device.macAddress)));
    }
  }

  onServiceEvent(bluetooth.addConnectionListener, ({macAddress, isConnected}) => {
    const device = selectDeviceByAddress(getState(), macAddress);
    if (device) {
      eventCount += 1;
      applyConnection(device, isConnected);
      reportEvent(device.id, isConnected, clock.getTime());
    }
  });
  onChange(state => selectDevices(state).length, queryConnections);
  onChange(selectCanUseBluetooth, queryConnections);
  onChange(selectIsAppVisible, isAppVisible => isAppVisible && queryConnections());
  await queryConnections();

  return {
    /** A link event does not say whether audio is connected, so it only dates the change that a query finds. */
    async handleSystemEvent({type, macAddress, at}) {
      await queryConnections();
      const device = selectDeviceByAddress(getState(), macAddress);
      if (device) {
        reportEvent(device.id, type === 'connect', at);
      }
      if (device?.connected && type === 'disconnect') {
        await waitForDelay(PROFILE_EVENT_DELAY_MS);
      }
    },
  };
}
