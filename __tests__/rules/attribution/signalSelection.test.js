import {FAST_PAIR_DEVICE, FOREIGN_PAIR, OWN_PAIR, createScene} from './createScene';

test('the only pair is selected and trusted at its second frame', () => {
  const scene = createScene();
  expect(scene.sendFrame(OWN_PAIR)).toBeNull();
  expect(scene.sendFrame(OWN_PAIR)).toMatchObject({deviceId: 'apple', isTrusted: true});
});

test.each([
  ['apple', -75, true],
  ['apple', -76, false],
  ['fastPair', -55, true],
  ['fastPair', -56, false],
])('a worn %s pair at %i dBm is selected: %s', (protocol, rssi, expected) => {
  const scene = createScene(protocol === 'apple' ? undefined : [FAST_PAIR_DEVICE]);
  expect(scene.sendFrames(30, {...OWN_PAIR, protocol, rssi}).own !== null).toBe(expected);
});

test('a lead of 10 dB selects the stronger pair', () => {
  const results = createScene().sendFrames(30, {...FOREIGN_PAIR, rssi: -70}, OWN_PAIR);
  expect(results).toMatchObject({own: {isTrusted: true}, foreign: null});
});

test('a lead of 9 dB selects neither pair', () => {
  expect(createScene().sendFrames(30, {...FOREIGN_PAIR, rssi: -69}, OWN_PAIR)).toEqual({own: null, foreign: null});
});

test('a selected pair that loses its lead is attributed but not trusted', () => {
  const scene = createScene();
  scene.sendFrames(5, OWN_PAIR);
  expect(scene.sendFrames(5, {...FOREIGN_PAIR, rssi: -65}, OWN_PAIR).own.isTrusted).toBe(false);
});

test('a selected pair is dropped when a rival is stronger', () => {
  const scene = createScene();
  scene.sendFrames(5, {...FOREIGN_PAIR, rssi: -65});
  expect(scene.sendFrames(5, OWN_PAIR, {...FOREIGN_PAIR, rssi: -65})).toEqual({own: null, foreign: null});
});

test('a candidate that gains the lead later is selected', () => {
  const scene = createScene();
  scene.sendFrames(20, OWN_PAIR, FOREIGN_PAIR);
  expect(scene.sendFrames(60, OWN_PAIR, {...FOREIGN_PAIR, rssi: -85}).own.isTrusted).toBe(true);
});

test('the remaining candidate is selected after its rival has left', () => {
  const scene = createScene();
  scene.sendFrames(20, OWN_PAIR, FOREIGN_PAIR);
  expect(scene.sendFrames(62, OWN_PAIR).own.isTrusted).toBe(true);
});

test('a stronger pair that arrives after 15 s is no candidate', () => {
  const scene = createScene();
  scene.sendFrames(17, OWN_PAIR);
  const results = scene.sendFrames(120, OWN_PAIR, {...FOREIGN_PAIR, rssi: -40});
  expect(results).toMatchObject({own: {isTrusted: true}, foreign: null});
});

test('a pair that was heard just before the connect is a rival', () => {
  const scene = createScene();
  scene.setConnected('apple', false);
  scene.sendFrames(5, OWN_PAIR);
  scene.setConnected('apple', true);
  expect(scene.sendFrames(20, FOREIGN_PAIR).foreign).toBeNull();
});

test('a distant pair does not start the candidate window', () => {
  const scene = createScene();
  const distantPair = {...FOREIGN_PAIR, rssi: -90};
  scene.sendFrames(30, distantPair);
  expect(scene.sendFrames(2, distantPair, OWN_PAIR).own.isTrusted).toBe(true);
});

test('the window starts again when its only candidate turns out to be distant', () => {
  const scene = createScene();
  scene.sendFrame(FOREIGN_PAIR);
  scene.sendFrames(30, {...FOREIGN_PAIR, rssi: -95});
  expect(scene.sendFrames(2, OWN_PAIR).own.isTrusted).toBe(true);
});

test('the strongest of 100 candidates stays selected after the window', () => {
  const crowd = Array.from({length: 99}, (_, index) => ({...FOREIGN_PAIR, mac: `foreign ${index}`, rssi: -74}));
  expect(createScene().sendFrames(20, ...crowd, OWN_PAIR).own.isTrusted).toBe(true);
});

test('after a disconnect the pair is followed for 60 s, without trust', () => {
  const scene = createScene();
  scene.sendFrames(20, OWN_PAIR);
  scene.setConnected('apple', false);
  expect(scene.sendFrames(59, OWN_PAIR).own.isTrusted).toBe(false);
  expect(scene.sendFrames(4, OWN_PAIR).own).toBeNull();
});
