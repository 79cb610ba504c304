import {
  APPLE_DEVICE,
  DISCONNECTED_DEVICE,
  FAST_PAIR_DEVICE,
  FOREIGN_CASE,
  FOREIGN_PAIR,
  OWN_CASE,
  OWN_PAIR,
  createConfirmedScene,
  createScene,
} from './createScene';

describe('the bonded address', () => {
  const SYSTEM_DEVICE = {...FAST_PAIR_DEVICE, id: 'system', protocol: 'system'};

  test('its first frame is trusted at any RSSI, also while disconnected', () => {
    const scene = createScene([{...SYSTEM_DEVICE, connected: false}]);
    const result = scene.sendFrame({...OWN_PAIR, protocol: 'fastPair', mac: SYSTEM_DEVICE.macAddress, rssi: -95});
    expect(result).toMatchObject({deviceId: 'system', isTrusted: true});
  });

  test('a system device gets no frame from another address', () => {
    expect(createScene([SYSTEM_DEVICE]).sendFrames(5, {...OWN_CASE, protocol: 'fastPair'}).own).toBeNull();
  });

  test('it excludes random addresses while it is in use', () => {
    const results = createScene().sendFrames(5, {...OWN_PAIR, mac: APPLE_DEVICE.macAddress}, FOREIGN_CASE);
    expect(results.foreign).toBeNull();
  });
});

test.each([
  ['model', {modelId: '0x1320'}],
  ['color', {color: 1}],
  ['protocol', {protocol: 'fastPair'}],
])('an open case of another %s is discarded', (_description, difference) => {
  expect(createScene().sendFrames(5, {...OWN_CASE, ...difference}).own).toBeNull();
});

describe('two saved devices of one model', () => {
  const SECOND_DEVICE = {...DISCONNECTED_DEVICE, id: 'second', macAddress: '00:00:00:00:00:03'};

  test('the connected one gets an open case', () => {
    expect(createScene([SECOND_DEVICE, APPLE_DEVICE]).sendFrames(2, OWN_CASE).own.deviceId).toBe('apple');
  });

  test('neither gets an open case until one connects', () => {
    const scene = createScene([DISCONNECTED_DEVICE, SECOND_DEVICE]);
    expect(scene.sendFrames(5, OWN_CASE).own).toBeNull();
    scene.setConnected('second', true);
    expect(scene.sendFrames(1, OWN_CASE).own.deviceId).toBe('second');
  });

  test('the disconnected one gets an open case while the other is worn', () => {
    const results = createConfirmedScene([APPLE_DEVICE, SECOND_DEVICE]).sendFrames(3, OWN_PAIR, FOREIGN_CASE);
    expect([results.own.deviceId, results.foreign.deviceId]).toEqual(['apple', 'second']);
  });

  test('a device that connects takes the pair of one that has disconnected', () => {
    const scene = createConfirmedScene([APPLE_DEVICE, SECOND_DEVICE]);
    scene.setConnected('apple', false);
    scene.setConnected('second', true);
    expect(scene.sendFrames(2, OWN_CASE).own.deviceId).toBe('second');
  });

  test('a device that connects does not take the pair of a connected one', () => {
    const scene = createConfirmedScene([SECOND_DEVICE, APPLE_DEVICE]);
    scene.setConnected('second', true);
    expect(scene.sendFrames(20, OWN_PAIR).own.deviceId).toBe('apple');
  });
});

describe('an Apple device without a model', () => {
  const UNIDENTIFIED_DEVICE = {...APPLE_DEVICE, id: 'new', macAddress: '00:00:00:00:00:04', modelId: null, color: null};

  test('it gets an open case of any model while connected', () => {
    const {own} = createScene([UNIDENTIFIED_DEVICE]).sendFrames(2, {...OWN_CASE, modelId: '0x1320'});
    expect(own).toMatchObject({deviceId: 'new', isTrusted: true});
  });

  test('it gets nothing while disconnected', () => {
    expect(createScene([{...UNIDENTIFIED_DEVICE, connected: false}]).sendFrames(5, OWN_CASE).own).toBeNull();
  });

  test('it gets a worn pair only after the candidate window', () => {
    const scene = createScene([UNIDENTIFIED_DEVICE]);
    expect(scene.sendFrames(14, OWN_PAIR).own).toBeNull();
    expect(scene.sendFrames(3, OWN_PAIR).own.isTrusted).toBe(true);
  });

  test('it gets no worn pair below -65 dBm', () => {
    expect(createScene([UNIDENTIFIED_DEVICE]).sendFrames(30, {...OWN_PAIR, rssi: -66}).own).toBeNull();
  });

  test('a pair of another model is a rival', () => {
    const results = createScene([UNIDENTIFIED_DEVICE]).sendFrames(30, OWN_PAIR, {...FOREIGN_PAIR, modelId: '0x1320'});
    expect(results).toEqual({own: null, foreign: null});
  });

  test('it leaves the model of another saved device to that device', () => {
    expect(createScene([UNIDENTIFIED_DEVICE, DISCONNECTED_DEVICE]).sendFrames(2, OWN_CASE).own.deviceId).toBe('apple');
  });
});
