import {screen} from '@testing-library/react-native';
import moment from 'moment';
import {APPLE_DEVICE} from '../support/createTestRuntime';
import {renderApp} from '../support/renderApp';

test('check 6: after a disconnect Last Seen shows a pin and that time, and Directions opens the maps app', async () => {
  const device = {...APPLE_DEVICE, lastSeenEnabled: true};
  const app = await renderApp({devices: [device]});
  app.phone.location.setFix({lat: 52.5219, lon: 13.4132, accuracyM: 18});
  await app.connect(device);
  await app.advance(10 * 60 * 1000);

  const expectedTime = moment(app.phone.clock.getTime()).format('HH:mm');
  await app.disconnect(device);
  await app.advance(5 * 60 * 1000);
  await app.openDevice(device);
  await app.press(/Last Seen/);

  expect(screen.getByText('Pin at 52.5219, 13.4132 within 18 m')).toBeOnTheScreen();
  expect(screen.getByText(`Today, ${expectedTime}`)).toBeOnTheScreen();

  await app.press('Directions');
  expect(app.phone.links.getOpenedUrls()).toEqual(['geo:52.521900,13.413200?q=52.521900,13.413200']);
});
