import {screen, within} from '@testing-library/react-native';
import {FAST_PAIR_DEVICE} from '../support/createTestRuntime';
import {renderApp} from '../support/renderApp';

const getTile = label => within(screen.getByLabelText(new RegExp(`^${label} `)));

test('check 3: Device Detail shows left 80, right 75 and a charging case at 40, updated just now', async () => {
  const app = await renderApp({devices: [FAST_PAIR_DEVICE]});
  await app.connect(FAST_PAIR_DEVICE);
  await app.broadcast(FAST_PAIR_DEVICE, {left: 80, right: 75, case: 40, caseCharging: true, lidOpen: true});

  await app.press(/^Commute buds/);

  expect(getTile('Left').getByText('80%')).toBeOnTheScreen();
  expect(getTile('Right').getByText('75%')).toBeOnTheScreen();
  expect(getTile('Case').getByText('40%')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/lightning-bolt/).map(badge => badge.props.testID)).toEqual(['case-lightning-bolt']);
  expect(screen.getAllByText('updated just now')).toHaveLength(3);
});
