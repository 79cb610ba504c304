import {getSuggestedName, parseDeviceName} from '../../src/rules/deviceName';

test.each([
  ['  Gym buds\n', 'Gym buds'],
  ['Gym\u00A0\tbuds', 'Gym buds'],
  ['سماعاتي', 'سماعاتي'],
  ['<b>&"\'</b>', '<b>&"\'</b>'],
  ['👨‍👩‍👧‍👦'.repeat(40), '👨‍👩‍👧‍👦'.repeat(40)],
])('%j is a valid name', (text, name) => {
  expect(parseDeviceName(text)).toEqual({name, error: null});
});

test.each([
  ['', 'Enter a name'],
  ['  \u200B ', 'Enter a name'],
  ['x'.repeat(41), 'Use 40 characters or fewer'],
])('%j is refused with "%s"', (text, error) => {
  expect(parseDeviceName(text)).toEqual({name: null, error});
});

test.each([
  [null, 'My earbuds'],
  ['🎧'.repeat(60), '🎧'.repeat(40)],
])('the Bluetooth name %j gives a valid suggestion', (bluetoothName, suggestion) => {
  expect(getSuggestedName(bluetoothName)).toBe(suggestion);
});
