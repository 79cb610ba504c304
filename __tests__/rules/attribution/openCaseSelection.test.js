import {
  DISCONNECTED_DEVICE,
  FAST_PAIR_DEVICE,
  FOREIGN_CASE,
  FOREIGN_PAIR,
  OWN_CASE,
  OWN_PAIR,
  createConfirmedScene,
  createScene,
} from './createScene';

test('the second open-case frame at -55 dBm confirms the pair while disconnected', () => {
  const scene = createScene([DISCONNECTED_DEVICE]);
  expect(scene.sendFrame({...OWN_CASE, rssi: -55})).toBeNull();
  expect(scene.sendFrame({...OWN_CASE, rssi: -55})).toMatchObject({deviceId: 'apple', isTrusted: true});
});

test('an open Fast Pair case confirms the pair', () => {
  const scene = createScene([{...FAST_PAIR_DEVICE, connected: false}]);
  expect(scene.sendFrames(2, {...OWN_CASE, protocol: 'fastPair'}).own.isTrusted).toBe(true);
});

test.each([
  ['an open case at -56 dBm', {...OWN_CASE, rssi: -56}],
  ['a closed case', {...OWN_CASE, lidOpen: false}],
  ['a worn pair', {...OWN_PAIR, rssi: -40}],
])('%s confirms nothing', (_description, transmitter) => {
  expect(createScene([DISCONNECTED_DEVICE]).sendFrames(30, transmitter).own).toBeNull();
});

test('separate signal peaks of a distant case confirm nothing', () => {
  const scene = createScene([DISCONNECTED_DEVICE]);
  expect(scene.sendFrames(10, {...FOREIGN_CASE, rssi: -70}, {...FOREIGN_CASE, rssi: -54}).foreign).toBeNull();
});

test('a confirmed pair is followed at any RSSI, beside a stronger one', () => {
  const results = createConfirmedScene().sendFrames(120, {...OWN_PAIR, rssi: -95}, {...FOREIGN_PAIR, rssi: -40});
  expect(results).toMatchObject({own: {isTrusted: true}, foreign: null});
});

test('an open case replaces a pair that was selected by signal, under a new pairId', () => {
  const scene = createScene();
  const {foreign} = scene.sendFrames(20, FOREIGN_PAIR);
  const results = scene.sendFrames(3, FOREIGN_PAIR, OWN_CASE);
  expect(results.foreign).toBeNull();
  expect(results.own.pairId).not.toBe(foreign.pairId);
});

test('an open case does not replace a confirmed pair that is still heard', () => {
  expect(createConfirmedScene().sendFrames(30, OWN_PAIR, FOREIGN_CASE).foreign).toBeNull();
});

test('an open case does not replace a worn pair during a short gap', () => {
  expect(createConfirmedScene().sendFrames(8, FOREIGN_CASE).foreign).toBeNull();
});

test('a case that was already open does not replace a confirmed pair that falls silent', () => {
  const scene = createConfirmedScene();
  scene.sendFrames(5, FOREIGN_CASE, OWN_PAIR);
  expect(scene.sendFrames(30, FOREIGN_CASE).foreign).toBeNull();
});

test('a case that appears after the confirmed pair fell silent replaces it', () => {
  const scene = createScene([DISCONNECTED_DEVICE]);
  scene.sendFrames(5, FOREIGN_CASE);
  scene.advanceSeconds(3);
  expect(scene.sendFrames(2, OWN_CASE).own.isTrusted).toBe(true);
});

test('a replaced pair is restored when it is heard again', () => {
  const scene = createConfirmedScene();
  expect(scene.sendFrames(12, FOREIGN_CASE).foreign).not.toBeNull();
  expect(scene.sendFrames(3, OWN_PAIR, FOREIGN_CASE)).toMatchObject({own: {isTrusted: true}, foreign: null});
});
