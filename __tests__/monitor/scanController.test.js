import {selectFailures} from '../../src/redux/selectors/phone';
import {startDiagnosis} from '../../src/redux/slices/diagnosis';
import {MINUTE_MS} from '../../src/rules/time';
import {APPLE_DEVICE, HEADPHONES_DEVICE, createTestRuntime} from '../support/createTestRuntime';

const createAppleApp = options => createTestRuntime({devices: [APPLE_DEVICE], ...options});
const getMode = app => app.phone.bleScanner.getMode();

test.each([
  ['lowPower', 'with the screen on', {}],
  ['balanced', 'with the app visible', {isAppVisible: true}],
  ['off', 'with the screen off', {preparePhone: phone => phone.screen.setOn(false)}],
  ['off', 'without an advertising device', {devices: [HEADPHONES_DEVICE], isAppVisible: true}],
  ['off', 'without the permission', {grants: {bluetooth: false}}],
  ['off', 'with monitoring stopped', {appSettings: {isMonitoringEnabled: false}}],
  [
    'balanced',
    'with monitoring stopped and the app visible',
    {appSettings: {isMonitoringEnabled: false}, isAppVisible: true},
  ],
])('the mode is %s %s', async (mode, condition, options) => {
  expect(getMode(await createAppleApp(options))).toBe(mode);
});

test('a connection with the screen off steps through the modes', async () => {
  const app = await createAppleApp({preparePhone: phone => phone.screen.setOn(false)});
  const startTime = app.phone.clock.getTime();
  const changes = app.phone.recordEffects('scanMode');
  await app.connect(APPLE_DEVICE);
  await app.advance(MINUTE_MS);
  await app.disconnect(APPLE_DEVICE);
  await app.advance(MINUTE_MS);
  expect(changes.map(({at, mode}) => [(at - startTime) / 1000, mode])).toEqual([
    [0, 'lowLatency'],
    [15, 'balanced'],
    [60, 'lowPower'],
    [90, 'off'],
  ]);
});

test('the connect burst ends at the next frame when timers have stalled', async () => {
  const app = await createAppleApp();
  await app.connect(APPLE_DEVICE);
  app.phone.clock.sleep(MINUTE_MS);
  await app.broadcast(APPLE_DEVICE, {left: 80, right: 80, seconds: 1});
  expect(getMode(app)).toBe('balanced');
});

test('a running scan restarts every 4 min', async () => {
  const app = await createAppleApp();
  const changes = app.phone.recordEffects('scanMode');
  await app.advance(9 * MINUTE_MS);
  expect(changes.map(({mode}) => mode)).toEqual(['lowPower', 'lowPower']);
});

test('a flapping screen never exceeds the start quota and ends in the right mode', async () => {
  const app = await createAppleApp();
  const changes = app.phone.recordEffects('scanMode');
  for (let index = 0; index < 60; index += 1) {
    app.phone.screen.setOn(index % 2 === 1);
    await app.advance(700);
  }
  await app.advance(31000);
  expect([changes.some(change => change.isThrottled), getMode(app)]).toEqual([false, 'lowPower']);
});

test('a failed scan is restarted', async () => {
  const app = await createAppleApp();
  app.phone.bleScanner.failScan();
  await app.advance(3000);
  expect([getMode(app), app.select(selectFailures)]).toEqual(['lowPower', {}]);
});

test('repeated failures are reported until a scan starts', async () => {
  const app = await createAppleApp({
    preparePhone: phone => phone.setCallError('bleScanner.startScan', new Error('Injected')),
  });
  await app.advance(MINUTE_MS);
  expect(app.select(selectFailures)).toHaveProperty('scan');
  app.phone.setCallError('bleScanner.startScan', null);
  await app.advance(MINUTE_MS);
  expect([getMode(app), app.select(selectFailures)]).toEqual(['lowPower', {}]);
});

test('the scan resumes when Bluetooth is turned back on', async () => {
  const app = await createAppleApp();
  app.phone.bluetooth.setEnabled(false);
  await app.advance(1000);
  app.phone.bluetooth.setEnabled(true);
  await app.advance();
  expect(getMode(app)).toBe('lowPower');
});

test('the scan resumes when a revoked permission is granted again', async () => {
  const app = await createAppleApp();
  app.phone.permissions.setGrant('bluetooth', false);
  await app.advance(MINUTE_MS);
  app.phone.permissions.setGrant('bluetooth', true);
  app.phone.appState.setVisible(true);
  await app.advance();
  expect(getMode(app)).toBe('balanced');
});

test('Troubleshoot left open in the background does not keep the search scan', async () => {
  const app = await createAppleApp({isAppVisible: true});
  app.dispatch(startDiagnosis(APPLE_DEVICE.id));
  await app.advance();
  expect(getMode(app)).toBe('search');
  app.phone.appState.setVisible(false);
  await app.advance();
  expect(getMode(app)).toBe('lowPower');
});
