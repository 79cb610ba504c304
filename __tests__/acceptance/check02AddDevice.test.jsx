import {screen, within} from '@testing-library/react-native';
import {SAMPLE_DEVICES} from '../../dev/simulator/sampleDevices';
import {OPEN_CASE} from '../support/createTestRuntime';
import {renderApp} from '../support/renderApp';

test('check 2: bonded earbuds saved as "Gym buds" appear in the list as connected', async () => {
  const earbuds = SAMPLE_DEVICES.apple;
  const app = await renderApp({preparePhone: phone => phone.bluetooth.addBondedDevice(earbuds)});
  await app.connect(earbuds);

  await app.press('Add device');
  await app.press(/AirPods Pro/);
  await app.broadcast(earbuds, {...OPEN_CASE, left: 80, right: 70, case: 40});
  await app.press('Yes, these are mine');
  await app.enterText('Name', 'Gym buds');
  await app.press('Save');

  const card = within(screen.getByRole('button', {name: /^Gym buds: Left 80%/}));
  expect(card.getByText('Connected')).toBeOnTheScreen();
  expect(card.getByText('AirPods Pro · Earbuds')).toBeOnTheScreen();
});
