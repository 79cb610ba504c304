import {createRuntime} from '../../src/createRuntime';
import {removeDevice, renameDevice} from '../../src/redux/thunks/devices';
import {savePopupSettings} from '../../src/redux/thunks/settings';
import {saveWidgetConfig} from '../../src/redux/thunks/widgets';
import {MINUTE_MS} from '../../src/rules/time';
import {getStoredKeys, getStoredValue} from '../support/appQueries';
import {HEADPHONES_DEVICE as DEVICE, createTestRuntime} from '../support/createTestRuntime';

const WIDGET = {widgetId: 7, size: 'm'};
const CONFIG = {...WIDGET, deviceId: DEVICE.id, appearance: 'theme', layout: 'bars'};
const CONFIG_KEY = 'earmark/v1/widgets/7';

const createWidgetApp = options =>
  createTestRuntime({
    devices: [DEVICE],
    tables: {widgets: {7: CONFIG}},
    preparePhone: phone => phone.widgets.place(WIDGET),
    ...options,
  });

const getModel = app => app.phone.widgets.getModel(WIDGET.widgetId);

async function createAppWithLevel(level) {
  const app = await createWidgetApp();
  await app.advance(2 * MINUTE_MS);
  await app.connect(DEVICE);
  await app.reportSystemLevel(DEVICE, level);
  return app;
}

test('a reading redraws at once', async () => {
  expect(getModel(await createAppWithLevel(80)).device.components[0].level).toBe(80);
});

test('a burst of readings gives one redraw, with the last level, 60 s after the previous one', async () => {
  const app = await createAppWithLevel(80);
  const drawTime = app.phone.clock.getTime();
  const renders = app.phone.recordEffects('widgetRendered');
  await app.reportSystemLevel(DEVICE, 79);
  await app.reportSystemLevel(DEVICE, 78);
  await app.advance(3 * MINUTE_MS);
  expect(renders.map(({at, model}) => [at - drawTime, model.device.components[0].level])).toEqual([[MINUTE_MS, 78]]);
});

test('a widget is redrawn when its reading becomes stale', async () => {
  const app = await createAppWithLevel(80);
  await app.disconnect(DEVICE);
  await app.advance(32 * MINUTE_MS);
  expect(getModel(app).device).toMatchObject({isStale: true, isConnected: false});
});

test.each([
  ['a new layout', saveWidgetConfig({...CONFIG, layout: 'case'}), {layout: 'case'}],
  ['a new theme', savePopupSettings({theme: 'mint'}), {theme: 'mint'}],
  ['a new name', renameDevice(DEVICE.id, 'Desk'), {device: {name: 'Desk'}}],
  ['removing the device', removeDevice(DEVICE.id), {status: 'deviceRemoved', device: null}],
])('%s redraws at once', async (change, action, expectedModel) => {
  const app = await createAppWithLevel(80);
  await app.dispatch(action);
  expect(getModel(app)).toMatchObject(expectedModel);
});

test('a widget of a removed device keeps its configuration without the device', async () => {
  const app = await createWidgetApp();
  await app.dispatch(removeDevice(DEVICE.id));
  expect(getStoredValue(app, CONFIG_KEY)).toEqual({...CONFIG, deviceId: null});
});

test('the photo theme is Classic on a widget', async () => {
  const app = await createWidgetApp({popupSettings: {theme: 'ocean'}});
  await app.dispatch(savePopupSettings({theme: 'photo', photoPath: 'file:///photo.jpg'}));
  expect(getModel(app).theme).toBe('classic');
});

test('the widget task draws from a cold start', async () => {
  const app = await createAppWithLevel(80);
  app.phone.killProcess();
  const renders = app.phone.recordEffects('widgetRendered');
  await createRuntime(app.phone.services).handleWidgetEvent({type: 'update', ...WIDGET});
  expect(renders.at(-1).model).toMatchObject({layout: 'bars', device: {components: [{level: 80}]}});
});

test('a widget that was never configured is bound to the first device', async () => {
  const app = await createWidgetApp({tables: {}});
  expect(getStoredValue(app, CONFIG_KEY)).toMatchObject({deviceId: DEVICE.id, layout: 'rings'});
});

test('a widget placed before any device says so', async () => {
  expect(getModel(await createWidgetApp({devices: [], tables: {}})).status).toBe('noDevice');
});

test('deleting a widget deletes its configuration', async () => {
  const app = await createWidgetApp();
  await app.runtime.handleWidgetEvent({type: 'delete', ...WIDGET});
  expect(getStoredKeys(app)).not.toContain(CONFIG_KEY);
});
