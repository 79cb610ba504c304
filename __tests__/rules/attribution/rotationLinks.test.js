import {FAST_PAIR_DEVICE, OWN_CASE, OWN_PAIR, createConfirmedScene, createScene} from './createScene';

const ROTATED_PAIR = {...OWN_PAIR, mac: 'rotated'};
// The 20 s delay, and the interval at which links are evaluated.
const LINK_SECONDS = 24;

test('a new address is linked after 20 s and keeps the pairId', () => {
  const scene = createConfirmedScene();
  const expected = scene.sendFrame(OWN_PAIR);
  expect(scene.sendFrames(19, ROTATED_PAIR).rotated).toBeNull();
  expect(scene.sendFrames(5, ROTATED_PAIR).rotated).toEqual(expected);
});

test.each([
  ['levels one step lower', {left: 70, right: 60}, true],
  ['a level two steps lower', {left: 60}, false],
  ['a level that rose while worn', {left: 90}, false],
  ['a level that rose while charging', {right: 80, rightPosition: 'case'}, true],
  ['a level that rose faster than any charge', {right: 100, rightPosition: 'case'}, false],
  ['an RSSI 23 dB lower', {rssi: -83}, true],
  ['an RSSI 26 dB lower', {rssi: -86}, false],
  ['the other sender side', {senderSide: 'right'}, true],
])('a new address with %s (%o) is linked: %s', (_description, difference, expected) => {
  const {rotated} = createConfirmedScene().sendFrames(LINK_SECONDS, {...ROTATED_PAIR, ...difference});
  expect(rotated !== null).toBe(expected);
});

test('a gap of one hour allows a fall of 30 further points', () => {
  const scene = createConfirmedScene();
  scene.advanceSeconds(3600);
  expect(scene.sendFrames(LINK_SECONDS, {...ROTATED_PAIR, left: 40, right: 30}).rotated).not.toBeNull();
});

test('an address that overlapped with the pair is never linked', () => {
  const scene = createConfirmedScene();
  scene.sendFrames(2, ROTATED_PAIR, OWN_PAIR);
  expect(scene.sendFrames(120, ROTATED_PAIR).rotated).toBeNull();
});

test.each([
  ['a weaker signal', {rssi: -70}],
  ['a changed level', {left: 70}],
  ['the other sender side', {senderSide: 'right'}],
])('an earlier address with %s loses to a later one that fits exactly', (_description, difference) => {
  const scene = createConfirmedScene();
  const rival = {...OWN_PAIR, mac: 'rival', ...difference};
  scene.sendFrames(6, rival);
  expect(scene.sendFrames(LINK_SECONDS, rival, ROTATED_PAIR)).toMatchObject({rival: null, rotated: {isTrusted: true}});
});

test('the rotation of a foreign pair is not linked to the silent own pair', () => {
  const scene = createConfirmedScene();
  const foreignPair = {...OWN_PAIR, mac: 'foreign', rssi: -75};
  scene.sendFrames(10, foreignPair, OWN_PAIR);
  expect(scene.sendFrames(40, {...foreignPair, mac: 'rotated'}).rotated).toBeNull();
});

test('the connected device regains an address that was linked to a pair that has left', () => {
  const scene = createConfirmedScene();
  const foreignPair = {...OWN_PAIR, mac: 'foreign', rssi: -75};
  scene.sendFrames(10, foreignPair, OWN_PAIR);
  expect(scene.sendFrames(66, {...ROTATED_PAIR, rssi: -75}).rotated).not.toBeNull();
});

test.each(['left', 'right'])('a link to a %s bud is undone when the old address returns', senderSide => {
  const scene = createConfirmedScene();
  const rotatedPair = {...ROTATED_PAIR, senderSide};
  expect(scene.sendFrames(LINK_SECONDS, rotatedPair).rotated).not.toBeNull();
  expect(scene.sendFrames(1, OWN_PAIR, rotatedPair)).toMatchObject({own: {isTrusted: true}, rotated: null});
});

test('a pair that was selected by signal is followed across a rotation after a disconnect', () => {
  const scene = createScene();
  scene.sendFrames(20, OWN_PAIR);
  scene.setConnected('apple', false);
  expect(scene.sendFrames(LINK_SECONDS, ROTATED_PAIR).rotated).not.toBeNull();
});

describe('Fast Pair', () => {
  function sendAfterGap(gapSeconds, difference) {
    const scene = createScene([FAST_PAIR_DEVICE]);
    scene.sendFrames(2, {...OWN_CASE, protocol: 'fastPair'});
    scene.advanceSeconds(gapSeconds);
    return scene.sendFrames(LINK_SECONDS, {...ROTATED_PAIR, protocol: 'fastPair', ...difference}).rotated;
  }

  test.each([
    [75, true],
    [74, false],
  ])('a fall from 80 to %i is linked: %s', (left, expected) => {
    expect(sendAfterGap(0, {left}) !== null).toBe(expected);
  });

  test.each([
    [-55, true],
    [-56, false],
  ])('after a long silence an address at %i dBm is linked: %s', (rssi, expected) => {
    expect(sendAfterGap(3600, {rssi}) !== null).toBe(expected);
  });
});
