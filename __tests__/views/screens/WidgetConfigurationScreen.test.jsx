import {act, screen, within} from '@testing-library/react-native';
import {selectWidgetConfig} from '../../../src/redux/selectors/output';
import {removeDevice, saveDevice} from '../../../src/redux/thunks/devices';
import {SAMPLE_DEVICES} from '../../../dev/simulator/sampleDevices';
import {APPLE_DEVICE, createTestRuntime, HEADPHONES_DEVICE} from '../../support/createTestRuntime';
import {MEDIUM_WIDGET, renderWidgetConfiguration} from '../../support/renderWidgetConfiguration';

const {widgetId} = MEDIUM_WIDGET;
const DEVICES = [APPLE_DEVICE, HEADPHONES_DEVICE];
const SAVED_CONFIG = {widgetId, deviceId: HEADPHONES_DEVICE.id, size: 'l', appearance: 'dark', layout: 'bars'};
const CONFIGURED = {devices: DEVICES, tables: {widgets: {[widgetId]: SAVED_CONFIG}}};

const getPreview = () => within(screen.getByTestId('widget-preview'));

function expectSelected(...names) {
  names.forEach(name => expect(screen.getByRole('radio', {name})).toBeChecked());
}

async function openConfiguration(options, widget) {
  const app = await createTestRuntime(options);
  return {app, ...(await renderWidgetConfiguration(app, widget))};
}

test("a new widget starts with the connected device and its provider's size", async () => {
  const preparePhone = phone => phone.bluetooth.connect(HEADPHONES_DEVICE.macAddress);

  await openConfiguration({devices: DEVICES, preparePhone}, {...MEDIUM_WIDGET, size: 's'});

  expectSelected('Studio', 'Small', 'Match theme', 'Rings');
});

test('saving stores every choice, draws the widget and finishes', async () => {
  const {app, onFinish, press, selectOption} = await openConfiguration({devices: DEVICES});
  for (const name of ['Studio', 'Large', 'Dark', 'Bars']) {
    await selectOption(name);
  }

  await press('Save widget');

  expect(onFinish.mock.calls).toEqual([[true]]);
  expect(app.phone.widgets.getModel(widgetId)).toMatchObject({layout: 'bars', device: {name: 'Studio'}});
  screen.unmount();
  await app.relaunch();
  expect(app.select(selectWidgetConfig, widgetId)).toEqual(SAVED_CONFIG);
});

test('the preview follows the chosen device and its readings', async () => {
  const {app, selectOption} = await openConfiguration({devices: DEVICES});

  await selectOption('Studio');
  await act(() => app.connect(HEADPHONES_DEVICE));
  await act(() => app.reportSystemLevel(HEADPHONES_DEVICE, 64));

  expect(getPreview().getByLabelText('Studio: Battery 64%')).toBeOnTheScreen();
});

test('reopening shows the saved choices', async () => {
  await openConfiguration(CONFIGURED);

  expectSelected('Studio', 'Large', 'Dark', 'Bars');
});

test('Back keeps the saved choices', async () => {
  const {app, onFinish, press, selectOption} = await openConfiguration(CONFIGURED);
  await selectOption('Light');

  await press('Back');

  expect(onFinish.mock.calls).toEqual([[false]]);
  expect(app.select(selectWidgetConfig, widgetId)).toEqual(SAVED_CONFIG);
});

test('a widget whose device was removed offers another device and keeps its look', async () => {
  const {app} = await openConfiguration(CONFIGURED);

  await act(() => app.dispatch(removeDevice(HEADPHONES_DEVICE.id)));

  expectSelected('Gym buds', 'Dark', 'Bars');
});

test('a failed save stays on the screen and can be repeated', async () => {
  const {app, onFinish, press} = await openConfiguration({devices: DEVICES});
  app.phone.keyValueStore.setWriteFailing(true);

  await press('Save widget');
  expect(screen.getByText(/couldn't save the widget/)).toBeOnTheScreen();
  expect(onFinish).not.toHaveBeenCalled();
  app.phone.keyValueStore.setWriteFailing(false);
  await press('Save widget');

  expect(onFinish.mock.calls).toEqual([[true]]);
});

test('the case layout explains itself for a device without a case', async () => {
  const {selectOption} = await openConfiguration({devices: DEVICES});
  await selectOption('Case');
  expect(screen.queryByText(/reports no case level/)).toBeNull();

  await selectOption('Studio');

  expect(screen.getByText(/reports no case level/)).toBeOnTheScreen();
});

test('the preview is drawn before the launcher reports the bounds', async () => {
  await openConfiguration({devices: DEVICES}, {...MEDIUM_WIDGET, width: 0, height: 0});

  expect(getPreview().getByText('Gym buds')).toBeOnTheScreen();
});

test('a widget that is kept without a device shows the first one that is saved', async () => {
  const {app, press} = await openConfiguration({devices: []});
  expect(screen.getByText('No earbuds yet')).toBeOnTheScreen();

  await press('Keep widget');
  screen.unmount();
  expect(app.phone.widgets.getModel(widgetId).status).toBe('noDevice');
  await app.dispatch(saveDevice({bondedDevice: SAMPLE_DEVICES.headphones, nameText: 'Studio'}));
  await app.advance();

  expect(app.phone.widgets.getModel(widgetId).device.name).toBe('Studio');
});
