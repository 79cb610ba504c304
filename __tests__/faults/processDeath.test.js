import fc from 'fast-check';
import {selectDeviceByAddress, selectDevices} from '../../src/redux/selectors/devices';
import {selectLastSeen} from '../../src/redux/selectors/lastSeen';
import {selectAlertSettings, selectPopupSettings} from '../../src/redux/selectors/settings';
import {removeDevice, renameDevice, saveDevice} from '../../src/redux/thunks/devices';
import {saveAlertSettings, savePopupSettings} from '../../src/redux/thunks/settings';
import {getStoredKeys} from '../support/appQueries';
import {ALL_DEVICES, PROPERTY_OPTIONS} from '../support/arbitraryEvents';
import {createTestRuntime} from '../support/createTestRuntime';
import {failOnConsoleErrors} from '../support/failOnConsoleErrors';

failOnConsoleErrors();

const [APPLE, FAST_PAIR, HEADPHONES] = ALL_DEVICES;
const NEW_DEVICE = {macAddress: '02:00:00:00:00:09', name: 'New', uuidProtocol: null, formFactor: 'headphones'};

// An operation is acknowledged when the promise of `run` resolves; `isKept` must then hold after any death.
const OPERATIONS = {
  add: {
    run: app => app.dispatch(saveDevice({bondedDevice: NEW_DEVICE, nameText: 'Desk'})),
    isKept: app => app.select(selectDeviceByAddress, NEW_DEVICE.macAddress)?.displayName === 'Desk',
  },
  rename: {
    run: app => app.dispatch(renameDevice(APPLE.id, 'Running')),
    isKept: app => app.select(selectDeviceByAddress, APPLE.macAddress).displayName === 'Running',
  },
  threshold: {
    run: app => app.dispatch(saveAlertSettings({lowThreshold: 35})),
    isKept: app => app.select(selectAlertSettings).lowThreshold === 35,
  },
  theme: {
    run: app => app.dispatch(savePopupSettings({theme: 'mint'})),
    isKept: app => app.select(selectPopupSettings).theme === 'mint',
  },
  lastSeen: {
    run(app) {
      app.phone.bluetooth.disconnect(FAST_PAIR.macAddress);
      return app.runtime.handleSystemEvent({
        type: 'disconnect',
        macAddress: FAST_PAIR.macAddress,
        at: app.phone.clock.getTime(),
      });
    },
    isKept: app => app.select(selectLastSeen, FAST_PAIR.id)?.lat === 10,
  },
  remove: {
    run: app => app.dispatch(removeDevice(HEADPHONES.id)),
    isKept: app => !getStoredKeys(app).some(key => key.includes(HEADPHONES.id)),
  },
};

/** Kills the process just after write number `fatalWriteNumber`, and relaunches. */
async function runUntilDeath(operationNames, fatalWriteNumber) {
  const app = await createTestRuntime({devices: ALL_DEVICES});
  app.phone.location.setFix({lat: 10, lon: 20, accuracyM: 30});
  await app.connect(FAST_PAIR);
  await app.connect(HEADPHONES);
  await app.reportSystemLevel(HEADPHONES, 15);

  const writes = app.phone.recordEffects('storageWrite', 'storageRemove');
  const removeListener = app.phone.addEffectListener(() => {
    if (writes.length === fatalWriteNumber) {
      removeListener();
      app.phone.killProcess();
    }
  });
  const acknowledgedNames = [];
  for (const name of operationNames) {
    OPERATIONS[name].run(app).then(() => acknowledgedNames.push(name));
    await app.advance(2000);
  }
  removeListener();
  const hasDied = writes.length >= fatalWriteNumber;
  await app.relaunch();
  return {app, acknowledgedNames, hasDied};
}

test('process death at any write loses nothing that was acknowledged', () => {
  const names = Object.keys(OPERATIONS);
  return fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(names, {minLength: names.length}), async operationNames => {
      let result = {hasDied: true};
      for (let fatalWriteNumber = 1; result.hasDied; fatalWriteNumber += 1) {
        result = await runUntilDeath(operationNames, fatalWriteNumber);
        const {app, acknowledgedNames} = result;
        expect(acknowledgedNames.filter(name => !OPERATIONS[name].isKept(app))).toEqual([]);
        expect(app.select(selectDevices).map(device => device.id)).toEqual(
          expect.arrayContaining([APPLE.id, FAST_PAIR.id]),
        );
      }
      expect(result.acknowledgedNames).toEqual(operationNames);
    }),
    {...PROPERTY_OPTIONS, numRuns: 6},
  );
});
