import {selectDevices} from '../../src/redux/selectors/devices';
import {selectIdentification} from '../../src/redux/selectors/search';

const REACTION_DELAY_MS = 1500;

/** The person with the earbuds, who opens the case when the app asks to identify a pair. */
export const createOwner = (app, surroundings) => {
  const devices = Object.values(surroundings.devices);
  let isEnabled = true;
  let tappedDevice = surroundings.devices.apple;

  const findRequestedDevice = state => {
    const savedDevice = selectDevices(state).find(({id}) => id === selectIdentification(state).deviceId);
    return savedDevice ? surroundings.findDevice(savedDevice.macAddress) : tappedDevice;
  };

  const openRequestedCase = state => {
    const device = findRequestedDevice(state);
    if (!isEnabled || !selectIdentification(state).isRunning || !device || device.identity.protocol === 'system') {
      return;
    }
    // A second open case would be an equally good candidate.
    devices
      .filter(other => other !== device && other.getState().lidOpen)
      .forEach(other => (other.getState().isConnected ? other.wear() : other.closeCase()));
    device.openCase();
    device.connect();
  };

  app.addRuntimeListener(({store, services}) => {
    let wasRunning = false;
    store.subscribe(() => {
      const {isRunning} = selectIdentification(store.getState());
      if (isRunning && !wasRunning) {
        services.clock.setTimeout(() => openRequestedCase(store.getState()), REACTION_DELAY_MS);
      }
      wasRunning = isRunning;
    });
  });

  return {
    isEnabled: () => isEnabled,
    setEnabled: isNowEnabled => {
      isEnabled = isNowEnabled;
    },
    /** The store does not say which unsaved device is being added, so the text of the tapped row decides. */
    recordTap: text => {
      tappedDevice = devices.find(({identity}) => text.includes(identity.name)) ?? tappedDevice;
    },
  };
};
