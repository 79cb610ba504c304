import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

test('check 1: a fresh install shows the empty state and the Add button', async () => {
  const app = await renderApp({storedItems: []});

  await app.press('Next');
  await app.press('Next');
  await app.press('Get started');

  expect(screen.getByText('No earbuds yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add device'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Add'})).toBeEnabled();
});
