import {flushPromises, mockNativeLayer} from '../support/native/mockNativeLayer';
import {recordRegisteredComponents} from '../support/native/recordRegisteredComponents';

const WIDGET_INFO = {widgetName: 'MediumWidget', widgetId: 4, width: 320, height: 160};

let native;
let runtime;
let openConfiguration;
let configurationRoot;

beforeEach(() => {
  native = mockNativeLayer();
  runtime = {handleWidgetEvent: jest.fn(async () => {})};
  const renderComponent = recordRegisteredComponents();
  const ConfigurationApp = jest.fn(() => null);
  require('../../src/nativeWrapper/registerWidgetHandlers').registerWidgetHandlers(runtime, ConfigurationApp);
  openConfiguration = () => {
    configurationRoot = renderComponent('RNWidgetConfigurationScreen', {widgetInfo: WIDGET_INFO});
    return ConfigurationApp.mock.calls[0][0];
  };
});

test.each([
  ['WIDGET_ADDED', 'update'],
  ['WIDGET_UPDATE', 'update'],
  ['WIDGET_RESIZED', 'update'],
  ['WIDGET_DELETED', 'delete'],
])('the task passes %s to the runtime as %s', async (widgetAction, type) => {
  await native.runHeadlessTask('RNWidgetBackgroundTask', {...WIDGET_INFO, widgetAction});
  expect(runtime.handleWidgetEvent.mock.calls).toEqual([[{type, widgetId: 4, size: 'm'}]]);
});

test('the task ignores a click', async () => {
  await native.runHeadlessTask('RNWidgetBackgroundTask', {...WIDGET_INFO, widgetAction: 'WIDGET_CLICK'});
  expect(runtime.handleWidgetEvent).not.toHaveBeenCalled();
});

test('the configuration screen receives the runtime and the widget', () => {
  expect(openConfiguration()).toMatchObject({runtime, widget: {widgetId: 4, size: 'm', width: 320, height: 160}});
});

test('a saved configuration is drawn before the Activity finishes', async () => {
  const steps = [];
  runtime.handleWidgetEvent.mockImplementation(async ({type}) => {
    await flushPromises();
    steps.push(type);
  });
  native.AndroidWidget.finishWidgetConfiguration.mockImplementation((widgetId, result) => steps.push(result));
  await openConfiguration().onFinish(true);
  expect(steps).toEqual(['update', 'ok']);
});

test('a cancelled configuration draws nothing', async () => {
  await openConfiguration().onFinish(false);
  expect(runtime.handleWidgetEvent).not.toHaveBeenCalled();
  expect(native.AndroidWidget.finishWidgetConfiguration).toHaveBeenCalledWith(4, 'cancel');
});

test('the result is set once when the screen finishes twice', async () => {
  const {onFinish} = openConfiguration();
  await Promise.all([onFinish(true), onFinish(true)]);
  expect(native.AndroidWidget.finishWidgetConfiguration.mock.calls).toEqual([[4, 'ok']]);
});

test('no result is set when the Activity is destroyed while the widget is drawn', async () => {
  const finishPromise = openConfiguration().onFinish(true);
  configurationRoot.unmount();
  await finishPromise;
  expect(native.AndroidWidget.finishWidgetConfiguration).not.toHaveBeenCalled();
});
