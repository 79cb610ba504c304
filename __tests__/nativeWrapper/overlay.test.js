import {SAMPLE_SUMMARIES} from '../../dev/contactSheet/sampleSummaries';
import {createServicesOnMocks, recordValues} from '../support/native/mockNativeLayer';

const MODEL = {device: SAMPLE_SUMMARIES.typical, style: 'full', theme: 'sunset', photoPath: null};
const IMAGE = 'iVBORw0KGgo=';

let native;
let services;

beforeEach(() => {
  ({native, services} = createServicesOnMocks());
});

test("show passes the widget library's image, the description, the URL and the timeout to Kotlin", async () => {
  await services.overlay.show(MODEL, 8000);
  const [tree, width, height] = native.AndroidWidget.createPreview.mock.calls[0];
  expect(tree.props).toMatchObject({width, height});
  expect(JSON.stringify(tree)).toContain('"text":"Gym buds"');
  expect(native.EarmarkOverlay.show.mock.calls).toEqual([[IMAGE, MODEL.device.description, MODEL.device.url, 8000]]);
});

test('the card fits the shorter side of the screen', async () => {
  const size = {width: 640, height: 320, scale: 2, fontScale: 1};
  require('react-native').Dimensions.set({window: size, screen: size});
  await services.overlay.show(MODEL, 8000);
  expect(native.AndroidWidget.createPreview.mock.calls[0][1]).toBe(288);
});

test('show rejects when Kotlin cannot add the window', async () => {
  native.EarmarkOverlay.show.mockRejectedValue(new Error('SYSTEM_ALERT_WINDOW is not granted'));
  await expect(services.overlay.show(MODEL, 8000)).rejects.toThrow('not granted');
});

test('an update that arrives while show is rendering is applied after it', async () => {
  const device = SAMPLE_SUMMARIES.low;
  services.overlay.show(MODEL, 8000);
  await services.overlay.update({...MODEL, device});
  expect(native.EarmarkOverlay.update.mock.calls).toEqual([[IMAGE, device.description, device.url]]);
});

test('an update renders nothing after the popup closed', async () => {
  await services.overlay.show(MODEL, 8000);
  native.emitKotlinEvent('earmarkOverlayHide');
  await services.overlay.update(MODEL);
  expect(native.AndroidWidget.createPreview).toHaveBeenCalledTimes(1);
});

test('the closing of the popup is reported', async () => {
  const hideEvents = recordValues(services.overlay.addHideListener);
  native.EarmarkOverlay.hide.mockImplementation(async () => native.emitKotlinEvent('earmarkOverlayHide'));
  await services.overlay.show(MODEL, 8000);
  await services.overlay.hide();
  expect(hideEvents).toHaveLength(1);
});

test('the timeout of a popup that is being replaced is not reported', async () => {
  const hideEvents = recordValues(services.overlay.addHideListener);
  await services.overlay.show(MODEL, 8000);
  const replacement = services.overlay.show(MODEL, 8000);
  native.emitKotlinEvent('earmarkOverlayHide');
  await replacement;
  expect(hideEvents).toEqual([]);
});
