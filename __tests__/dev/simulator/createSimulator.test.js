import {DEFAULT_START_TIME} from '../../../dev/fakes/virtualClock';
import {createSimulator} from '../../../dev/simulator/createSimulator';
import {captureSnapshot, createFreshSnapshot, createSampleSnapshot} from '../../../dev/simulator/snapshots';

const startSimulator = async (snapshot = createSampleSnapshot(DEFAULT_START_TIME)) => {
  const simulator = createSimulator({snapshot, time: DEFAULT_START_TIME, MapView: null});
  await simulator.phone.clock.advance(0);
  return simulator;
};

const selectDialogAction = async ({dialogs, phone}, label) => {
  await phone.clock.advance(0);
  dialogs
    .getCurrent()
    .actions.find(action => action.label === label)
    .select();
  await phone.clock.advance(0);
};

test('a connection after process death starts the service without an Activity', async () => {
  const {app, devices, phone} = await startSimulator();
  app.killProcess();
  devices.fastPair.wear();
  await phone.clock.advance(1000);
  expect(phone.foregroundService.isRunning()).toBe(true);
  expect(app.hasMainActivity()).toBe(false);
});

test('a widget placed after process death is drawn', async () => {
  const {app, launcher, phone} = await startSimulator();
  app.killProcess();
  const {widgetId} = launcher.pinWidget('m');
  await phone.clock.advance(0);
  expect(phone.widgets.getModel(widgetId)).toMatchObject({widgetId, size: 'm'});
});

test('a link after process death becomes the initial URL of a new Activity', async () => {
  const {app, phone} = await startSimulator();
  app.killProcess();
  phone.links.deliverUrl('earmark://device/1');
  expect(await app.getRuntime().services.links.getInitialUrl()).toBe('earmark://device/1');
  expect(phone.appState.isVisible()).toBe(true);
});

test.each([
  ['removes a new widget', launcher => launcher.addWidget('s'), 0],
  ['keeps a placed widget', launcher => launcher.reconfigureWidget(launcher.pinWidget('s').widgetId), 1],
])('a cancelled configuration %s', async (title, openConfiguration, expectedCount) => {
  const {launcher, phone} = await startSimulator();
  openConfiguration(launcher);
  launcher.finishConfiguration(false);
  expect(phone.widgets.getPlacedWidgets()).toHaveLength(expectedCount);
});

test('the second denial of a permission blocks it', async () => {
  const simulator = await startSimulator(createFreshSnapshot());
  const denyRequest = async () => {
    const resultPromise = simulator.phone.services.permissions.request('location');
    await selectDialogAction(simulator, 'Don’t allow');
    return resultPromise;
  };
  expect([await denyRequest(), await denyRequest()]).toEqual(['denied', 'blocked']);
});

test('system settings hide the app until the user returns', async () => {
  const simulator = await startSimulator(createFreshSnapshot());
  const {services, appState, permissions} = simulator.phone;
  await services.permissions.request('overlay');
  expect(appState.isVisible()).toBe(false);
  await selectDialogAction(simulator, 'Allow');
  expect([appState.isVisible(), permissions.isGranted('overlay')]).toEqual([true, true]);
});

test('a snapshot restores the phone and the earbuds through JSON', async () => {
  const simulator = await startSimulator(createFreshSnapshot());
  simulator.devices.fastPair.wear();
  simulator.phone.permissions.setGrant('location', true);
  simulator.launcher.pinWidget('l');
  await simulator.phone.clock.advance(2000);
  const snapshot = captureSnapshot(simulator);
  expect(captureSnapshot(await startSimulator(JSON.parse(JSON.stringify(snapshot))))).toEqual(snapshot);
});
