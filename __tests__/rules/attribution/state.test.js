import {confirmSource, countSimilarPairs, forgetSource, isAttributedAddress} from '../../../src/rules/attribution';
import {
  APPLE_DEVICE,
  DISCONNECTED_DEVICE,
  FAST_PAIR_DEVICE,
  FOREIGN_CASE,
  FOREIGN_PAIR,
  OWN_CASE,
  OWN_PAIR,
  createConfirmedScene,
  createObservation,
  createScene,
} from './createScene';

const WEAK_OWN_PAIR = {...OWN_PAIR, rssi: -85};

describe('silence', () => {
  test("a connected device's pair is kept for hours", () => {
    const scene = createConfirmedScene();
    scene.advanceSeconds(7200);
    expect(scene.sendFrame(WEAK_OWN_PAIR)).not.toBeNull();
  });

  test.each([
    [59, true],
    [61, false],
  ])("after %i s a disconnected device's pair is kept: %s", (seconds, expected) => {
    const scene = createConfirmedScene([DISCONNECTED_DEVICE]);
    scene.advanceSeconds(seconds);
    expect(scene.sendFrame(WEAK_OWN_PAIR) !== null).toBe(expected);
  });

  test.each([
    [59, true],
    [61, false],
  ])('a connect %i s after the last frame keeps the confirmed pair: %s', (seconds, expected) => {
    const scene = createConfirmedScene([DISCONNECTED_DEVICE]);
    scene.advanceSeconds(seconds);
    scene.setConnected('apple', true);
    expect(scene.sendFrame(WEAK_OWN_PAIR) !== null).toBe(expected);
  });
});

describe('forgetSource', () => {
  function createRejectedScene() {
    const scene = createScene();
    scene.sendFrames(5, FOREIGN_CASE);
    scene.sendFrames(20, FOREIGN_PAIR);
    forgetSource(scene.state, 'apple');
    return scene;
  }

  test.each([
    ['its signal', FOREIGN_PAIR],
    ['its open case', FOREIGN_CASE],
  ])('the rejected pair is not selected again by %s', (_description, transmitter) => {
    expect(createRejectedScene().sendFrames(30, transmitter).foreign).toBeNull();
  });

  test('the rejection follows the pair to its next address', () => {
    const scene = createRejectedScene();
    const rotatedPair = {...FOREIGN_PAIR, mac: 'rotated'};
    expect([5, 120].map(seconds => scene.sendFrames(seconds, rotatedPair).rotated)).toEqual([null, null]);
  });

  test('the rejected pair is no rival', () => {
    expect(createRejectedScene().sendFrames(3, FOREIGN_PAIR, OWN_PAIR).own.isTrusted).toBe(true);
  });

  test('confirmSource overrides the rejection', () => {
    const scene = createRejectedScene();
    confirmSource(scene.state, 'apple', createObservation(FOREIGN_PAIR, scene.time));
    expect(scene.sendFrame(FOREIGN_PAIR).isTrusted).toBe(true);
  });
});

test('confirmSource accepts an old observation of an untracked address, for a device that is not saved yet', () => {
  const scene = createScene([]);
  const observation = createObservation({...OWN_PAIR, protocol: 'fastPair'}, scene.time);
  scene.sendFrames(90, FOREIGN_PAIR);
  confirmSource(scene.state, 'fastPair', observation);
  scene.devices = [{...FAST_PAIR_DEVICE, connected: false}];
  scene.advanceSeconds(5);
  expect(scene.sendFrame({...WEAK_OWN_PAIR, protocol: 'fastPair'})).toMatchObject({isTrusted: true});
});

test('a removed device gets no frame and leaves no source', () => {
  const scene = createConfirmedScene();
  scene.devices = [];
  expect(scene.sendFrame(OWN_CASE)).toBeNull();
  expect(scene.state.sourcesByDeviceId.size).toBe(0);
});

test.each([
  ['own', true],
  [APPLE_DEVICE.macAddress, true],
  ['foreign', false],
  ['unheard', false],
])('isAttributedAddress for address %s is %s', (mac, expected) => {
  const scene = createConfirmedScene();
  scene.sendFrames(2, OWN_PAIR, FOREIGN_PAIR);
  expect(isAttributedAddress(scene.state, 'apple', mac)).toBe(expected);
});

describe('countSimilarPairs', () => {
  test("it counts the device's model only, and both buds of a case once", () => {
    const scene = createScene([APPLE_DEVICE, FAST_PAIR_DEVICE]);
    const rightBud = {...OWN_CASE, mac: 'right', senderSide: 'right'};
    scene.sendFrames(3, OWN_CASE, rightBud, FOREIGN_PAIR, {...FOREIGN_PAIR, mac: 'other', protocol: 'fastPair'});
    expect(countSimilarPairs(scene.state, APPLE_DEVICE, scene.time)).toBe(2);
  });

  test('it ignores a pair that has been silent for more than 15 s', () => {
    const scene = createConfirmedScene();
    expect(countSimilarPairs(scene.state, APPLE_DEVICE, scene.time + 15001)).toBe(0);
  });
});
