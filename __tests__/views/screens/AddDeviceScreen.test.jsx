import {screen, within} from '@testing-library/react-native';
import {SAMPLE_DEVICES} from '../../../dev/simulator/sampleDevices';
import {selectDevices} from '../../../src/redux/selectors/devices';
import {DISCOVERY_DURATION_MS} from '../../../src/redux/slices/discovery';
import {APPLE_DEVICE, FOREIGN_ADDRESS, OPEN_CASE} from '../../support/createTestRuntime';
import {renderApp} from '../../support/renderApp';

const {apple, fastPair, headphones, unpaired} = SAMPLE_DEVICES;

async function openAddDevice({bondedDevices = [], ...options} = {}) {
  const app = await renderApp(options);
  bondedDevices.forEach(app.phone.bluetooth.addBondedDevice);
  await app.press('Add');
  return app;
}

async function pickUnpairedDevice(pairingHandler) {
  const app = await openAddDevice();
  app.phone.bluetooth.setPairingHandler(pairingHandler);
  await app.perform(() => app.phone.bluetooth.addNearbyDevice({...unpaired, rssi: -60}));
  await app.press(/Beats Fit Pro/);
  return app;
}

async function openNameStep(options) {
  const app = await openAddDevice({bondedDevices: [headphones], ...options});
  await app.press(/Studio headphones/);
  return app;
}

describe('scan', () => {
  test('shows signal bars where there is an RSSI, and otherwise the bond or connection', async () => {
    const app = await openAddDevice({bondedDevices: [apple, headphones]});
    await app.connect(apple);
    await app.perform(() => app.phone.bluetooth.addNearbyDevice({...unpaired, rssi: -60}));
    const getRow = name => within(screen.getByRole('button', {name}));

    expect(getRow(/AirPods Pro/).getByText('Connected')).toBeOnTheScreen();
    expect(getRow(/Studio headphones/).getByText('Paired')).toBeOnTheScreen();
    expect(getRow(/Beats Fit Pro/).getByLabelText('Signal 3 of 4')).toBeOnTheScreen();
  });

  test('ends after 30 s with "Nothing found", and Rescan starts again', async () => {
    const app = await openAddDevice();
    await app.advance(DISCOVERY_DURATION_MS);
    expect(screen.getByText('Nothing found')).toBeOnTheScreen();

    await app.press('Rescan');

    expect(screen.getByText('30 s')).toBeOnTheScreen();
    expect(app.phone.bluetooth.isDiscovering()).toBe(true);
  });

  test('starts once the user turns Bluetooth on', async () => {
    const app = await openAddDevice({bondedDevices: [apple], preparePhone: phone => phone.bluetooth.setEnabled(false)});

    await app.press('Turn on');

    expect(screen.getByText('AirPods Pro')).toBeOnTheScreen();
  });

  test('reports a discovery that cannot start', async () => {
    await openAddDevice({preparePhone: phone => phone.setCallError('bluetooth.startDiscovery', new Error('Busy'))});

    expect(screen.getByText("The scan couldn't start")).toBeOnTheScreen();
  });

  test('stops when the user leaves', async () => {
    const app = await openAddDevice();

    await app.press('Back');

    expect(app.phone.bluetooth.isDiscovering()).toBe(false);
  });

  test('opens a device that is already saved', async () => {
    const app = await openAddDevice({devices: [APPLE_DEVICE], bondedDevices: [apple]});

    await app.press(/Already saved/);

    expect(screen.getByRole('heading', {name: 'Gym buds'})).toBeOnTheScreen();
  });
});

describe('pairing', () => {
  test.each([
    ['refused', 'Pairing was declined'],
    ['failed', "Couldn't pair"],
  ])('explains the outcome "%s", and a retry continues to identification', async (outcome, title) => {
    const app = await pickUnpairedDevice(() => outcome);
    expect(screen.getByText(title)).toBeOnTheScreen();

    app.phone.bluetooth.setPairingHandler(() => 'paired');
    await app.press('Try again');

    expect(screen.getByText('Open the case next to your phone')).toBeOnTheScreen();
  });

  test('an outcome that arrives after the user went back does not change the step', async () => {
    let resolvePairing;
    const app = await pickUnpairedDevice(() => new Promise(resolve => (resolvePairing = resolve)));
    expect(screen.getByText('Pairing with Beats Fit Pro')).toBeOnTheScreen();

    await app.pressSystemBack();
    await app.perform(() => resolvePairing('paired'));

    expect(screen.getByText('Looking for devices…')).toBeOnTheScreen();
  });
});

describe('identification', () => {
  test('saves the pair that the user confirms, not the one that they rejected', async () => {
    const app = await openAddDevice({bondedDevices: [fastPair]});
    await app.press(/WF-1000XM5/);
    await app.broadcast(fastPair, {...OPEN_CASE, mac: FOREIGN_ADDRESS, left: 11, right: 12});
    await app.press('No, keep looking');
    await app.broadcast(fastPair, {...OPEN_CASE, left: 80, right: 75});
    expect(screen.getByText('Left 80, right 75: are these yours?')).toBeOnTheScreen();

    await app.press('Yes, these are mine');
    await app.press('Save');

    expect(screen.getByRole('button', {name: /^WF-1000XM5: Left 80% charging, Right 75%/})).toBeOnTheScreen();
  });

  test('can be skipped, which leaves one level', async () => {
    const app = await openAddDevice({bondedDevices: [fastPair]});
    await app.press(/WF-1000XM5/);

    await app.press('Skip for now');
    await app.press('Save');

    expect(screen.getByText('Battery')).toBeOnTheScreen();
  });
});

describe('name', () => {
  test.each([
    ['   ', 'Enter a name'],
    ['a'.repeat(41), 'Use 40 characters or fewer'],
  ])('"%s" is not saved', async (nameText, error) => {
    const app = await openNameStep();

    await app.enterText('Name', nameText);
    await app.press('Save');

    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(app.select(selectDevices)).toEqual([]);
  });

  test.each(['<b>&"\'</b>', 'سماعاتي', '🎧'.repeat(40)])('%s is trimmed and shown as text', async name => {
    const app = await openNameStep();

    await app.enterText('Name', ` ${name} `);
    await app.press('Save');

    expect(screen.getByText(name, {normalizer: text => text})).toBeOnTheScreen();
  });

  test('survives a return to the scan', async () => {
    const app = await openNameStep();
    await app.enterText('Name', 'Desk');

    await app.press('Back');
    await app.press(/Studio headphones/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Desk');
  });
});

describe('overlay permission', () => {
  test('is explained and then requested after the first device', async () => {
    const app = await openNameStep({grants: {overlay: false}});
    const requests = app.phone.recordEffects('permissionRequested');
    await app.press('Save');
    expect(screen.getByText('Show the battery popup?')).toBeOnTheScreen();
    expect(requests).toEqual([]);

    await app.press('Continue');

    expect(requests).toMatchObject([{name: 'overlay'}]);
  });

  test('is not offered after a later device', async () => {
    const app = await openNameStep({devices: [APPLE_DEVICE], grants: {overlay: false}});

    await app.press('Save');

    expect(screen.getByText('0 of 2 connected')).toBeOnTheScreen();
    expect(screen.queryByText('Show the battery popup?')).toBeNull();
  });
});
