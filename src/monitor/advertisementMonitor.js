import {decodeAdvertisement} from '../protocols/decodeAdvertisement';
import {acceptSource, deleteDevice, dropSource, setConnection} from '../redux/actions';
import {selectDevice, selectDevices} from '../redux/selectors/devices';
import {selectIsIdentifying} from '../redux/selectors/search';
import {updateDevice} from '../redux/slices/devices';
import {
  attributeFrame,
  confirmSource,
  forgetSource,
  isAttributedAddress,
  recordConnect,
  recordDisconnect,
} from '../rules/attribution';
import {getModelFields, isIdentified} from '../rules/device';

/** Decodes and attributes each advertisement. This runs hundreds of times a second in a crowd. */
export function startAdvertisementMonitor(context, batteries) {
  const {services, dispatch, getState, attribution, getMonotonicTime, onServiceEvent, onAction} = context;
  const frameListeners = [];
  const searchListeners = new Set();

  function handleAttributedFrame({deviceId, isTrusted, pairId}, {frame, time}) {
    const device = selectDevice(getState(), deviceId);
    if (!isIdentified(device)) {
      if (!isTrusted) {
        return;
      }
      dispatch(updateDevice({deviceId, changes: getModelFields(frame)}));
    }
    batteries.receiveFrame(deviceId, frame);
    const event = {device: selectDevice(getState(), deviceId), frame, isTrusted, pairId, time};
    frameListeners.forEach(listener => listener(event));
  }

  onServiceEvent(services.bleScanner.addAdvertisementListener, advertisement => {
    const {mac, rssi} = advertisement;
    const observation = {mac, rssi, frame: decodeAdvertisement(advertisement), time: getMonotonicTime()};
    // The case that the user opens to identify one device must not be taken for another of the same model.
    const isAttributable = observation.frame && !(observation.frame.lidOpen && selectIsIdentifying(getState()));
    const match = isAttributable && attributeFrame(attribution, observation, selectDevices(getState()));
    if (match) {
      handleAttributedFrame(match, observation);
    }
    searchListeners.forEach(listener => listener(advertisement, observation));
  });

  onAction(setConnection, ({deviceId, isConnected}) =>
    (isConnected ? recordConnect : recordDisconnect)(attribution, deviceId, getMonotonicTime()),
  );
  onAction(acceptSource, ({deviceId, observation}) => {
    confirmSource(attribution, deviceId, {...observation, time: getMonotonicTime()});
    batteries.receiveFrame(deviceId, observation.frame);
  });
  onAction(dropSource, deviceId => forgetSource(attribution, deviceId));
  onAction(deleteDevice, deviceId => forgetSource(attribution, deviceId));

  return {
    /** `listener({device, frame, isTrusted, pairId, time})` follows each frame of a saved device. */
    addFrameListener: listener => frameListeners.push(listener),

    /** `listener(advertisement, {mac, rssi, frame, time})` follows every advertisement; `frame` may be null. */
    addSearchListener: listener => searchListeners.add(listener),
    removeSearchListener: listener => searchListeners.delete(listener),

    /** Returns the id of the saved device that `mac` is attributed to, or null. */
    findAddressOwnerId: mac =>
      selectDevices(getState()).find(device => isAttributedAddress(attribution, device.id, mac))?.id ?? null,
  };
}
