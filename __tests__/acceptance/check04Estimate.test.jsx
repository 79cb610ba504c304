import {screen} from '@testing-library/react-native';
import {MINUTE_MS} from '../../src/rules/time';
import {FAST_PAIR_DEVICE} from '../support/createTestRuntime';
import {renderApp} from '../support/renderApp';

/** Drains 5 points in 20 min, which is 15 %/h. */
async function recordSession(app, startLevel) {
  await app.connect(FAST_PAIR_DEVICE);
  await app.broadcast(FAST_PAIR_DEVICE, {left: startLevel, right: startLevel, lidOpen: true, seconds: 2});
  await app.advance(20 * MINUTE_MS - 2000);
  await app.broadcast(FAST_PAIR_DEVICE, {left: startLevel - 5, right: startLevel - 5, seconds: 1});
  await app.disconnect(FAST_PAIR_DEVICE);
}

test('check 4: "Collecting data" after two sessions becomes an estimate in hours after the third', async () => {
  const app = await renderApp({devices: [FAST_PAIR_DEVICE]});
  await recordSession(app, 75);
  await recordSession(app, 70);

  await app.press(/^Commute buds/);
  expect(screen.getByText('Collecting data')).toBeOnTheScreen();
  expect(screen.getByText('2 of 3 sessions')).toBeOnTheScreen();

  await recordSession(app, 65);
  expect(screen.queryByText('Collecting data')).toBeNull();
  expect(screen.getByText('4 h')).toBeOnTheScreen();
});
