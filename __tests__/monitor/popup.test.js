import {requestPopup} from '../../src/redux/actions';
import {removeDevice} from '../../src/redux/thunks/devices';
import {APPLE_DEVICE as DEVICE, FAST_PAIR_DEVICE, OPEN_CASE, createTestRuntime} from '../support/createTestRuntime';

const OPEN = {left: 90, right: 80, case: 60, ...OPEN_CASE};

async function createPopupApp(options) {
  const app = await createTestRuntime({devices: [DEVICE], ...options});
  return {app, popups: app.phone.recordEffects('popupShown')};
}

test('the popup opens at a connect and takes the first levels in place', async () => {
  const {app, popups} = await createPopupApp();
  await app.connect(DEVICE);
  await app.broadcast(DEVICE, {left: 90, right: 80});
  expect([popups.length, app.phone.overlay.getModel().device.components[0].level]).toEqual([1, 90]);
});

test('an overlay that Android keeps beyond 8 s still takes new levels', async () => {
  const {app} = await createPopupApp();
  await app.connect(DEVICE);
  app.phone.clock.sleep(9000);
  await app.broadcast(DEVICE, {left: 90, right: 80});
  expect(app.phone.overlay.getModel().device.components[0].level).toBe(90);
});

test('a device found connected at launch opens no popup', async () => {
  const {app} = await createPopupApp({preparePhone: phone => phone.bluetooth.connect(DEVICE.macAddress)});
  expect(app.phone.overlay.getModel()).toBeNull();
});

test('a connect that starts the process opens the popup', async () => {
  const {app, popups} = await createPopupApp({preparePhone: phone => phone.bluetooth.connect(DEVICE.macAddress)});
  await app.runtime.handleSystemEvent({type: 'connect', macAddress: DEVICE.macAddress, at: app.phone.clock.getTime()});
  await app.advance();
  expect(popups).toHaveLength(1);
});

test.each([
  ['the popup is off', {popupSettings: {enabled: false}}],
  ['the screen is off', {preparePhone: phone => phone.screen.setOn(false)}],
  ['monitoring is stopped', {appSettings: {isMonitoringEnabled: false}}],
])('there is no popup while %s', async (condition, options) => {
  const {app, popups} = await createPopupApp(options);
  await app.connect(DEVICE);
  expect(popups).toEqual([]);
});

test('opening the case and connecting 10 s later count once', async () => {
  const {app, popups} = await createPopupApp();
  await app.broadcast(DEVICE, {...OPEN, seconds: 10});
  await app.connect(DEVICE);
  await app.broadcast(DEVICE, {...OPEN, seconds: 60});
  expect(popups).toHaveLength(1);
});

test.each([
  ['a closed frame', app => app.broadcast(DEVICE, {...OPEN, lidOpen: false}), {}],
  ['a changed lid counter', () => {}, {lidCounter: 5}],
  ['30 s without an open frame', app => app.advance(30000), {}],
])('an open lid shows a second popup after %s', async (condition, act, changes) => {
  const {app, popups} = await createPopupApp();
  await app.broadcast(DEVICE, {...OPEN, seconds: 10});
  await act(app);
  await app.broadcast(DEVICE, {...OPEN, ...changes});
  expect(popups).toHaveLength(2);
});

test('a Fast Pair case opens the popup', async () => {
  const {app, popups} = await createPopupApp({devices: [FAST_PAIR_DEVICE]});
  await app.broadcast(FAST_PAIR_DEVICE, OPEN);
  expect(popups).toHaveLength(1);
});

test.each([
  ['the permission is missing', {grants: {overlay: false}}],
  ['the window cannot be added', {preparePhone: phone => phone.setCallError('overlay.show', new Error('Injected'))}],
])('a notification shows the levels for 8 s when %s', async (condition, options) => {
  const {app} = await createPopupApp(options);
  await app.connect(DEVICE);
  await app.broadcast(DEVICE, {left: 90, right: 80, seconds: 7});
  expect(app.phone.notifications.getVisible()).toMatchObject([{title: 'Gym buds', body: 'Left 90% · Right 80%'}]);
  await app.broadcast(DEVICE, {left: 80, right: 80});
  expect(app.phone.notifications.getVisible()).toEqual([]);
});

test('a popup whose photo is missing is Classic', async () => {
  const {app, popups} = await createPopupApp({popupSettings: {theme: 'photo', photoPath: 'file:///missing.jpg'}});
  app.dispatch(requestPopup(DEVICE.id));
  await app.advance();
  expect(popups).toMatchObject([{model: {theme: 'classic', photoPath: null}}]);
});

test('removing the device closes its popup', async () => {
  const {app} = await createPopupApp();
  await app.connect(DEVICE);
  await app.dispatch(removeDevice(DEVICE.id));
  expect(app.phone.overlay.getModel()).toBeNull();
});

test('an overlay replaces the notification of the previous popup', async () => {
  const {app} = await createPopupApp({grants: {overlay: false}});
  await app.connect(DEVICE);
  app.phone.permissions.setGrant('overlay', true);
  app.dispatch(requestPopup(DEVICE.id));
  await app.advance();
  expect(app.phone.notifications.getVisible()).toEqual([]);
});
