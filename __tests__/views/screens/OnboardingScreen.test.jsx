import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';

const renderFreshInstall = () => renderApp({storedItems: [], grants: {bluetooth: false, notifications: false}});

async function passFeatureCards(app) {
  await app.press('Next');
  await app.press('Next');
  await app.press('Next');
}

test('asks for nearby devices and then notifications, and ends on Devices', async () => {
  const app = await renderFreshInstall();
  const requests = app.phone.recordEffects('permissionRequested');

  await passFeatureCards(app);
  await app.press('Allow nearby devices');
  await app.press('Allow notifications');

  expect(requests.map(({name}) => name)).toEqual(['bluetooth', 'notifications']);
  expect(screen.getByText('No earbuds yet')).toBeOnTheScreen();
});

test('continues after a refusal, which Devices then reports', async () => {
  const app = await renderFreshInstall();
  app.phone.permissions.setRequestHandler(() => 'denied');

  await passFeatureCards(app);
  await app.press('Allow nearby devices');
  await app.press('Allow notifications');

  expect(screen.getByText('Nearby devices permission needed')).toBeOnTheScreen();
});

test('"Set up later" requests nothing and is remembered across a restart', async () => {
  const app = await renderFreshInstall();
  const requests = app.phone.recordEffects('permissionRequested');

  await app.press('Set up later');
  await app.relaunch();

  expect(requests).toEqual([]);
  expect(screen.getByText('No earbuds yet')).toBeOnTheScreen();
});

test('the system Back returns to the previous card', async () => {
  const app = await renderFreshInstall();
  await app.press('Next');
  expect(screen.getByLabelText('Step 2 of 5')).toBeOnTheScreen();

  await app.pressSystemBack();

  expect(screen.getByLabelText('Step 1 of 5')).toBeOnTheScreen();
});
