import {selectLastSeen, selectMissedFix} from '../../src/redux/selectors/lastSeen';
import {deleteLastSeen, removeDevice, saveDeviceOptions} from '../../src/redux/thunks/devices';
import {MINUTE_MS, toIsoString} from '../../src/rules/time';
import {getStoredKeys} from '../support/appQueries';
import {APPLE_DEVICE, createTestRuntime} from '../support/createTestRuntime';

const DEVICE = {...APPLE_DEVICE, lastSeenEnabled: true};
const FIX = {lat: 51.5, lon: -0.12, accuracyM: 15};

async function createConnectedApp(options) {
  const app = await createTestRuntime({devices: [DEVICE], ...options});
  app.phone.location.setFix(FIX);
  const requests = app.phone.recordEffects('locationRequested');
  await app.connect(DEVICE);
  await app.advance(MINUTE_MS);
  return {app, requests};
}

/** Returns the ISO time of the disconnect. */
async function disconnectAndWait(app) {
  const at = toIsoString(app.phone.clock.getTime());
  await app.disconnect(DEVICE);
  await app.advance(MINUTE_MS);
  return at;
}

const createLinkEvent = app => ({type: 'disconnect', macAddress: DEVICE.macAddress, at: app.phone.clock.getTime()});

async function disconnectWhileDead(app, delayMs) {
  app.phone.killProcess();
  const event = createLinkEvent(app);
  await app.disconnect(DEVICE);
  await app.advance(delayMs);
  await app.launch();
  return event;
}

test('the record has the time of the disconnect, not of the fix', async () => {
  const {app} = await createConnectedApp();
  const at = await disconnectAndWait(app);
  expect(app.select(selectLastSeen, DEVICE.id)).toMatchObject({...FIX, at});
});

test('the disconnect events of two profiles and of the link request one fix', async () => {
  const {app, requests} = await createConnectedApp();
  await app.disconnect(DEVICE);
  await app.disconnect(DEVICE);
  app.runtime.handleSystemEvent(createLinkEvent(app));
  await app.advance(MINUTE_MS);
  expect(requests).toMatchObject([{timeoutMs: 20000}]);
});

test('a link event while audio stays connected requests no fix', async () => {
  const {app, requests} = await createConnectedApp();
  app.runtime.handleSystemEvent(createLinkEvent(app));
  await app.advance(MINUTE_MS);
  expect(requests).toEqual([]);
});

test("a link event that precedes the profile's event keeps its task until the fix is saved", async () => {
  const {app} = await createConnectedApp();
  const keysAtEnd = app.runtime.handleSystemEvent(createLinkEvent(app)).then(() => getStoredKeys(app));
  await app.advance(2500);
  await disconnectAndWait(app);
  expect(await keysAtEnd).toContain('earmark/v1/lastSeen/apple');
});

test('the record keeps where each bud was', async () => {
  const {app} = await createConnectedApp();
  await app.broadcast(DEVICE, {left: 80, right: 40, leftPosition: 'case', senderSide: 'right'});
  await disconnectAndWait(app);
  expect(app.select(selectLastSeen, DEVICE.id).budStates).toEqual({
    left: {isInCase: true, level: 80},
    right: {isInCase: false, level: 40},
  });
});

test('a failed fix keeps the old record and notes the newer disconnect', async () => {
  const {app} = await createConnectedApp();
  const firstAt = await disconnectAndWait(app);
  app.phone.location.setFix(null);
  await app.connect(DEVICE);
  const secondAt = await disconnectAndWait(app);
  expect([app.select(selectLastSeen, DEVICE.id).at, app.select(selectMissedFix, DEVICE.id).at]).toEqual([
    firstAt,
    secondAt,
  ]);
});

test('process death during the fix leaves the disconnect noted as missed', async () => {
  const {app} = await createConnectedApp();
  await app.disconnect(DEVICE);
  expect(app.select(selectMissedFix, DEVICE.id)).toBeNull();
  await app.relaunch();
  expect(app.select(selectMissedFix, DEVICE.id)).toEqual({at: toIsoString(app.phone.clock.getTime())});
});

test('a disconnect that starts the process saves a fix before its task ends', async () => {
  const {app} = await createConnectedApp();
  const event = await disconnectWhileDead(app, 2000);
  const keysAtEnd = app.runtime.handleSystemEvent(event).then(() => getStoredKeys(app));
  await app.advance(MINUTE_MS);
  expect(await keysAtEnd).toContain('earmark/v1/lastSeen/apple');
});

test('a redelivered old disconnect gets no fix', async () => {
  const {app, requests} = await createConnectedApp();
  const event = await disconnectWhileDead(app, 10 * MINUTE_MS);
  await app.runtime.handleSystemEvent(event);
  expect([requests, app.select(selectMissedFix, DEVICE.id)]).toEqual([[], {at: null}]);
});

test.each([
  ['without the permission', {grants: {location: false}}],
  ['while monitoring is stopped', {appSettings: {isMonitoringEnabled: false}}],
  ['while it is switched off', {devices: [APPLE_DEVICE]}],
])('no fix is requested %s', async (condition, options) => {
  const {app, requests} = await createConnectedApp(options);
  await disconnectAndWait(app);
  expect(requests).toEqual([]);
});

test.each([
  ['switching it off', saveDeviceOptions(DEVICE.id, {lastSeenEnabled: false})],
  ['removing the device', removeDevice(DEVICE.id)],
])('a fix that arrives after %s is discarded', async (condition, action) => {
  const {app} = await createConnectedApp();
  await app.disconnect(DEVICE);
  await app.dispatch(action);
  await app.advance(MINUTE_MS);
  expect(app.select(selectLastSeen, DEVICE.id)).toBeNull();
});

test('Delete removes the stored record', async () => {
  const {app} = await createConnectedApp();
  await disconnectAndWait(app);
  await app.dispatch(deleteLastSeen(DEVICE.id));
  expect(getStoredKeys(app)).not.toContain('earmark/v1/lastSeen/apple');
});
