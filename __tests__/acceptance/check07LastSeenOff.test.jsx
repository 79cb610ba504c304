import {screen} from '@testing-library/react-native';
import {selectLastSeen} from '../../src/redux/selectors/lastSeen';
import {APPLE_DEVICE} from '../support/createTestRuntime';
import {renderApp} from '../support/renderApp';

test('check 7: with last seen off a disconnect saves no record, and the screen offers Enable', async () => {
  const device = {...APPLE_DEVICE, lastSeenEnabled: false};
  const app = await renderApp({devices: [device]});
  const locationRequests = app.phone.recordEffects('locationRequested');
  app.phone.location.setFix({lat: 52.5219, lon: 13.4132, accuracyM: 18});
  await app.connect(device);

  await app.disconnect(device);
  await app.advance(30000);
  await app.openDevice(device);
  await app.press(/Last Seen/);

  expect(locationRequests).toEqual([]);
  expect(app.select(selectLastSeen, device.id)).toBeNull();
  expect(screen.getByRole('switch', {name: 'Enable last seen'})).not.toBeChecked();
});
