import fc from 'fast-check';
import {createFakePhone} from '../../dev/fakes/createFakePhone';
import {PERMISSION_NAMES} from '../../dev/fakes/permissions';
import {selectDevices} from '../../src/redux/selectors/devices';
import {selectMonitoringStatus} from '../../src/redux/selectors/monitoring';
import {selectFailures, selectGrants} from '../../src/redux/selectors/phone';
import {startDiagnosis} from '../../src/redux/slices/diagnosis';
import {startDiscovery} from '../../src/redux/slices/discovery';
import {startFinder} from '../../src/redux/slices/finder';
import {removeDevice} from '../../src/redux/thunks/devices';
import {pairDevice} from '../../src/redux/thunks/pairing';
import {
  enableBluetooth,
  openBluetoothSettings,
  openPermissionSettings,
  requestPermission,
} from '../../src/redux/thunks/phone';
import {choosePhoto} from '../../src/redux/thunks/photo';
import {setMonitoringEnabled} from '../../src/redux/thunks/settings';
import {pinWidget} from '../../src/redux/thunks/widgets';
import {MINUTE_MS} from '../../src/rules/time';
import {FAILURE_MESSAGES} from '../../src/text/labels';
import {getLevels} from '../support/appQueries';
import {ALL_DEVICES, PROPERTY_OPTIONS, applyEvents, arbitraryEvents} from '../support/arbitraryEvents';
import {OPEN_CASE, createTestRuntime} from '../support/createTestRuntime';
import {failOnConsoleErrors} from '../support/failOnConsoleErrors';

failOnConsoleErrors();

const [APPLE, FAST_PAIR, HEADPHONES] = ALL_DEVICES;
const SYNCHRONOUS_METHOD = /^(appState|vibration)\.|\.add\w+Listener$|^clock\.(getTime|\w+Timeout)$/;

// The screens' tests cover `links`, which the runtime does not call.
const ASYNC_METHOD_PATHS = Object.entries(createFakePhone().services)
  .flatMap(([serviceName, service]) => Object.keys(service).map(methodName => `${serviceName}.${methodName}`))
  .filter(path => !SYNCHRONOUS_METHOD.test(path) && !path.startsWith('links.'));

async function useEveryFeature(app) {
  const worn = {left: 10, right: 10};
  await app.connect(APPLE);
  await app.broadcast(APPLE, {...worn, ...OPEN_CASE});
  app.phone.media.setPlaying(true);
  for (const state of [worn, {...worn, rightPosition: 'hand'}, worn]) {
    await app.broadcast(APPLE, state);
  }
  await app.connect(HEADPHONES);
  await app.disconnect(APPLE);
  await app.dispatch(removeDevice(HEADPHONES.id));
  const actions = [
    startFinder(APPLE.id),
    startDiscovery(),
    pairDevice({macAddress: '02:00:00:00:00:09'}),
    startDiagnosis(APPLE.id),
    requestPermission('location'),
    openPermissionSettings('location'),
    enableBluetooth(),
    openBluetoothSettings(),
    choosePhoto({width: 3, height: 2}),
    choosePhoto({width: 3, height: 2}),
    pinWidget('m'),
    setMonitoringEnabled(false),
  ];
  for (const action of actions) {
    await app.dispatch(action);
    await app.advance(1000);
  }
  [false, true, false].forEach(app.phone.appState.setVisible);
  await app.advance(MINUTE_MS);
}

async function expectWorkingApp(app) {
  app.phone.appState.setVisible(false);
  app.phone.appState.setVisible(true);
  await app.dispatch(setMonitoringEnabled(true));
  await app.connect(FAST_PAIR);
  await app.advance(2 * MINUTE_MS);
  await app.broadcast(FAST_PAIR, {left: 64, right: 58, case: 91, ...OPEN_CASE, mac: '5B:00:00:00:00:07'});
  expect([getLevels(app, FAST_PAIR), app.select(selectMonitoringStatus)]).toEqual([[64, 58, 91], 'running']);
}

test.each(ASYNC_METHOD_PATHS)('the app works again after %s has been rejecting', async path => {
  const [serviceName, methodName] = path.split('.');
  let rejectingMethod;
  const app = await createTestRuntime({
    devices: ALL_DEVICES,
    isAppVisible: true,
    preparePhone(phone) {
      rejectingMethod = jest.spyOn(phone.services[serviceName], methodName).mockRejectedValue(new Error('Injected'));
      phone.widgets.place({widgetId: 1, size: 's'});
    },
  });
  // No device is loaded while the reads fail.
  if (app.select(selectDevices).length > 0) {
    await useEveryFeature(app);
  }
  expect(rejectingMethod).toHaveBeenCalled();
  expect(Object.keys(FAILURE_MESSAGES)).toEqual(expect.arrayContaining(Object.keys(app.select(selectFailures))));

  rejectingMethod.mockRestore();
  await app.runtime.start();
  await app.advance(MINUTE_MS);
  await expectWorkingApp(app);
});

test.each([
  ['systemBattery.getLevel', 'systemBattery'],
  ['notifications.show', 'notifications'],
  ['media.play', 'media'],
  ['widgets.renderWidget', 'widgets'],
  ['permissions.getGrants', 'phoneState'],
  ['bluetooth.requestEnable', 'enableBluetooth'],
])('a rejecting %s is reported as %s', async (path, operation) => {
  const app = await createTestRuntime({
    devices: ALL_DEVICES,
    preparePhone: phone => phone.widgets.place({widgetId: 1, size: 's'}),
  });
  app.phone.setCallError(path, new Error('Injected failure'));
  const operations = new Set();
  app.runtime.store.subscribe(() => Object.keys(app.select(selectFailures)).forEach(name => operations.add(name)));
  await useEveryFeature(app);
  expect([...operations]).toEqual([operation]);
});

test.each(PERMISSION_NAMES)('the app notices that %s was revoked, and works again once it is granted', name =>
  fc.assert(
    fc.asyncProperty(arbitraryEvents, async events => {
      const app = await createTestRuntime({devices: ALL_DEVICES});
      await applyEvents(app, events.slice(0, 10));
      app.phone.permissions.setGrant(name, false);
      await applyEvents(app, events.slice(10));
      [false, true].forEach(app.phone.appState.setVisible);
      await app.advance();
      expect(app.select(selectGrants)[name]).toBe(false);

      app.phone.permissions.setGrant(name, true);
      app.phone.bluetooth.setEnabled(true);
      await expectWorkingApp(app);
    }),
    {...PROPERTY_OPTIONS, numRuns: 5},
  ),
);
