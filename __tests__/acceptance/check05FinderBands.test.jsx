import {screen} from '@testing-library/react-native';
import {APPLE_DEVICE} from '../support/createTestRuntime';
import {renderApp} from '../support/renderApp';

test('check 5: five samples at -50 dBm read "Very close", and 10 s of silence "Not detected"', async () => {
  const app = await renderApp({devices: [APPLE_DEVICE]});
  await app.openDevice(APPLE_DEVICE);
  await app.press(/Find Nearby/);

  // The last sample is followed by the first second of the silence.
  await app.broadcast(APPLE_DEVICE, {left: 80, right: 70, rssi: -50, seconds: 5});
  expect(screen.getByText('Very close')).toBeOnTheScreen();

  await app.advance(8000);
  expect(screen.getByText('Very close')).toBeOnTheScreen();

  await app.advance(1000);
  expect(screen.getByText('Not detected')).toBeOnTheScreen();
});
