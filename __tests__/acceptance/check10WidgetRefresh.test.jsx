import {screen} from '@testing-library/react-native';
import {DARK_PALETTE} from '../../src/assets/palette';
import {MINUTE_MS, SECOND_MS} from '../../src/rules/time';
import {buildHomeWidgetTree, listSvgs, listTexts} from '../layouts/layoutTree';
import {APPLE_DEVICE, createTestRuntime, OPEN_CASE} from '../support/createTestRuntime';
import {MEDIUM_WIDGET, renderWidgetConfiguration} from '../support/renderWidgetConfiguration';

test('check 10: a medium dark rings widget shows a new reading within 1 min', async () => {
  const app = await createTestRuntime({devices: [APPLE_DEVICE]});
  const getModel = () => app.phone.widgets.getModel(MEDIUM_WIDGET.widgetId);
  const getLevels = () => listTexts(buildHomeWidgetTree(getModel())).filter(text => /^\d+$/.test(text));
  await app.connect(APPLE_DEVICE);
  await app.broadcast(APPLE_DEVICE, {...OPEN_CASE, left: 80, right: 70, case: 40});
  const configuration = await renderWidgetConfiguration(app);
  await configuration.selectOption('Medium');
  await configuration.selectOption('Dark');
  await configuration.selectOption('Rings');
  await configuration.press('Save widget');
  screen.unmount();
  expect(getLevels()).toEqual(['80', '70', '40']);

  await app.broadcast(APPLE_DEVICE, {...OPEN_CASE, left: 90, right: 80, case: 30, seconds: 1});
  await app.advance(MINUTE_MS - SECOND_MS);

  expect(getLevels()).toEqual(['90', '80', '30']);
  expect(getModel()).toMatchObject({size: 'm', layout: 'rings'});
  expect(listSvgs(buildHomeWidgetTree(getModel()))[0]).toContain(DARK_PALETTE.surface);
});
