import {SAMPLE_SUMMARIES} from '../../dev/contactSheet/sampleSummaries';
import {createServicesOnMocks} from '../support/native/mockNativeLayer';

const PLACED_WIDGETS = [
  {widgetName: 'SmallWidget', widgetId: 7, width: 150, height: 170},
  {widgetName: 'LargeWidget', widgetId: 9, width: 330, height: 280},
];
const MODEL = {
  widgetId: 9,
  size: 's',
  appearance: 'dark',
  layout: 'rings',
  theme: 'classic',
  status: 'ready',
  device: SAMPLE_SUMMARIES.typical,
};

let native;
let services;

beforeEach(() => {
  ({native, services} = createServicesOnMocks());
  native.AndroidWidget.getWidgetInfo.mockImplementation(async name =>
    PLACED_WIDGETS.filter(({widgetName}) => widgetName === name),
  );
});

test("placed widgets are listed with their provider's size", async () => {
  expect(await services.widgets.getPlacedWidgets()).toEqual([
    {widgetId: 7, size: 's'},
    {widgetId: 9, size: 'l'},
  ]);
});

test("a widget is drawn at its real bounds when its content size differs from its provider's", async () => {
  await services.widgets.renderWidget(MODEL);
  const expectedProps = {width: 330, height: 280, clickAction: 'OPEN_URI', clickActionData: {uri: MODEL.device.url}};
  expect(native.AndroidWidget.drawWidgetById.mock.calls).toMatchObject([
    [{light: {props: expectedProps}}, 'LargeWidget', 9],
  ]);
});

test('a widget that is no longer placed is not drawn', async () => {
  await services.widgets.renderWidget({...MODEL, widgetId: 8});
  expect(native.AndroidWidget.drawWidgetById).not.toHaveBeenCalled();
});

test("requestPin names the size's provider and returns the launcher's answer", async () => {
  native.AndroidWidget.requestPinWidget.mockResolvedValue(false);
  expect(await services.widgets.requestPin('m')).toBe(false);
  expect(native.AndroidWidget.requestPinWidget).toHaveBeenCalledWith('MediumWidget');
});
