import {encodeAppleFrame} from '../../dev/encoders/appleFrame';
import {encodeFastPairFrame} from '../../dev/encoders/fastPairFrame';
import {createFakePhone} from '../../dev/fakes/createFakePhone';
import {DEFAULT_START_TIME} from '../../dev/fakes/virtualClock';
import {createDeviceRecord, createSettingsTable, createStoredItems, indexBy} from '../../dev/sampleData/storedItems';
import {SAMPLE_DEVICES} from '../../dev/simulator/sampleDevices';
import {createRuntime} from '../../src/createRuntime';

export const OWNER_ADDRESS = '4A:00:00:00:00:01';
export const FOREIGN_ADDRESS = '6C:00:00:00:00:02';
export const OPEN_CASE = {leftPosition: 'case', rightPosition: 'case', lidOpen: true};

function createTestDevice(id, displayName, {macAddress, protocol, modelId, name}, creationIndex) {
  const identity = {id, displayName, macAddress, protocol, modelId, bluetoothName: name};
  return createDeviceRecord(identity, DEFAULT_START_TIME + creationIndex);
}

// Saved Device records. Spread one to change it: {...APPLE_DEVICE, autoPause: true}.
export const APPLE_DEVICE = createTestDevice('apple', 'Gym buds', SAMPLE_DEVICES.apple, 0);
export const FAST_PAIR_DEVICE = createTestDevice('fast-pair', 'Commute buds', SAMPLE_DEVICES.fastPair, 1);
export const HEADPHONES_DEVICE = createTestDevice('headphones', 'Studio', SAMPLE_DEVICES.headphones, 2);

/**
 * Starts the real runtime on a fake phone that has finished onboarding and has every permission.
 *
 * Options: `devices` (records); `popupSettings`, `alertSettings` and `appSettings` (overrides); `tables` (further stored
 * rows by table name); `storedItems` (replaces all of those); `grants`; `isAppVisible`; `extraServices`; and
 * `preparePhone(phone)`, which runs before the launch.
 */
export async function createTestRuntime(options = {}) {
  const {devices = [], tables, grants, isAppVisible = false, extraServices, preparePhone} = options;
  const storedItems =
    options.storedItems ??
    createStoredItems({devices: indexBy(devices, 'id'), settings: createSettingsTable(options), ...tables});
  const phone = createFakePhone({storedItems, grants});
  const advance = phone.clock.advance;

  const app = {
    phone,
    runtime: null,
    advance,
    dispatch: action => app.runtime.store.dispatch(action),
    select: (selector, ...selectorArguments) => selector(app.runtime.store.getState(), ...selectorArguments),

    /** Starts a new runtime on the same phone. Call `phone.killProcess()` first. */
    async launch() {
      phone.appState.setVisible(isAppVisible);
      app.runtime = createRuntime({...phone.services, ...extraServices});
      app.runtime.start();
      await advance();
    },

    async relaunch() {
      phone.killProcess();
      await app.launch();
    },

    async connect({macAddress}) {
      phone.bluetooth.connect(macAddress);
      await advance();
    },

    async disconnect({macAddress}) {
      phone.bluetooth.disconnect(macAddress);
      await advance();
    },

    async reportSystemLevel({macAddress}, level) {
      phone.systemBattery.setLevel(macAddress, level);
      await advance();
    },

    /** Broadcasts `state` (see resolveEarbudState) in the protocol of `device`, once a second for `seconds`. */
    async broadcast(device, {seconds = 3, mac = OWNER_ADDRESS, rssi = -48, ...state}) {
      const encodeFrame = device.protocol === 'fastPair' ? encodeFastPairFrame : encodeAppleFrame;
      const payload = encodeFrame({modelId: device.modelId ?? undefined, ...state});
      for (let second = 0; second < seconds; second += 1) {
        phone.bleScanner.broadcast({mac, rssi, ...payload});
        await advance(1000);
      }
    },
  };

  preparePhone?.(phone);
  await app.launch();
  return app;
}
