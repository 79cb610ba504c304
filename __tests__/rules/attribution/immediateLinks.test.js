import {DISCONNECTED_DEVICE, OWN_CASE, OWN_PAIR, createConfirmedScene, createScene} from './createScene';

const RIGHT_SENDER = {mac: 'right', senderSide: 'right'};
const LEFT_REMOVED = {...OWN_PAIR, ...RIGHT_SENDER, leftPosition: 'hand'};

function createOpenCaseScene(devices) {
  const scene = createScene(devices);
  scene.sendFrames(2, OWN_CASE);
  return scene;
}

describe('the second bud in the case', () => {
  const RIGHT_IN_CASE = {...OWN_CASE, ...RIGHT_SENDER};

  test('it is linked at its first frame, also without a case level', () => {
    const scene = createOpenCaseScene();
    const expected = scene.sendFrame(OWN_CASE);
    expect(scene.sendFrame({...RIGHT_IN_CASE, case: null})).toEqual(expected);
  });

  test.each([
    ['other levels', {right: 60}],
    ['an RSSI 16 dB lower', {rssi: -64}],
    ['the same side', {senderSide: 'left'}],
  ])('an address with %s is not linked', (_description, difference) => {
    expect(createOpenCaseScene().sendFrames(5, {...RIGHT_IN_CASE, ...difference}, OWN_CASE).right).toBeNull();
  });

  test('a third bud is dropped once the second is heard again', () => {
    const scene = createOpenCaseScene();
    scene.sendFrames(2, RIGHT_IN_CASE, OWN_CASE);
    const results = scene.sendFrames(2, {...RIGHT_IN_CASE, mac: 'third'}, RIGHT_IN_CASE, OWN_CASE);
    expect(results).toMatchObject({third: null, right: {isTrusted: true}});
  });

  test('it stays linked when it reports a change 2 s late', () => {
    const scene = createOpenCaseScene();
    scene.sendFrames(2, RIGHT_IN_CASE, OWN_CASE);
    expect(scene.sendFrames(2, {...OWN_CASE, leftPosition: 'ear'}, RIGHT_IN_CASE).right).not.toBeNull();
  });

  test('it is dropped when it keeps reporting another state', () => {
    const scene = createOpenCaseScene();
    scene.sendFrames(2, RIGHT_IN_CASE, OWN_CASE);
    expect(scene.sendFrames(10, OWN_PAIR, RIGHT_IN_CASE).right).toBeNull();
  });

  test('it can take over from the same address after 40 s of silence', () => {
    const scene = createOpenCaseScene();
    scene.sendFrames(2, RIGHT_IN_CASE, OWN_CASE);
    scene.sendFrames(40, OWN_PAIR);
    expect(scene.sendFrames(1, LEFT_REMOVED).right.isTrusted).toBe(true);
  });
});

describe('a change of sender', () => {
  test('the bud that is still worn is linked at its first frame', () => {
    const scene = createConfirmedScene();
    const expected = scene.sendFrame(OWN_PAIR);
    expect(scene.sendFrames(1, LEFT_REMOVED).right).toEqual(expected);
  });

  test.each([
    ['both buds worn', {leftPosition: 'ear'}],
    ['both buds in an open case', {leftPosition: 'case', rightPosition: 'case'}],
    ['other levels', {left: 70}],
    ['an RSSI 17 dB lower', {rssi: -77}],
  ])('an opposite bud with %s is not linked at once', (_description, difference) => {
    expect(createConfirmedScene().sendFrames(5, {...LEFT_REMOVED, ...difference}).right).toBeNull();
  });

  test('the link waits until a pair that fits better is heard again', () => {
    const scene = createConfirmedScene();
    const foreignPair = {...OWN_PAIR, mac: 'foreign', senderSide: 'right'};
    scene.sendFrames(5, foreignPair, OWN_PAIR);
    expect(scene.sendFrames(1, LEFT_REMOVED).right).toBeNull();
    expect(scene.sendFrames(1, foreignPair, LEFT_REMOVED).right).not.toBeNull();
  });

  test('the link is undone for good when the old address returns with another worn count', () => {
    const scene = createConfirmedScene();
    scene.sendFrames(1, LEFT_REMOVED);
    scene.sendFrames(1, OWN_PAIR);
    expect(scene.sendFrames(10, LEFT_REMOVED).right).toBeNull();
  });

  test('a bud that handed the sending back is linked again at the next removal', () => {
    const scene = createConfirmedScene();
    scene.sendFrames(5, LEFT_REMOVED);
    scene.sendFrames(12, OWN_PAIR);
    expect(scene.sendFrames(1, LEFT_REMOVED).right).not.toBeNull();
  });

  test('the link holds when the old address returns with the same worn count', () => {
    const scene = createConfirmedScene();
    expect(scene.sendFrames(10, LEFT_REMOVED, {...OWN_PAIR, leftPosition: 'hand'}).right).not.toBeNull();
  });
});

test('a reopened case is linked at its first frame, below the RSSI that confirms', () => {
  const scene = createOpenCaseScene([DISCONNECTED_DEVICE]);
  scene.advanceSeconds(8);
  expect(scene.sendFrame({...OWN_CASE, mac: 'rotated', rssi: -65})).toMatchObject({isTrusted: true});
});
