// A bus ride: every passenger wears the owner's model, passengers board and leave, and all addresses rotate.
import fc from 'fast-check';
import {OWN_CASE, createScene} from './createScene';

const ROTATION_SECONDS = 900;
const NOISE_SAMPLE_COUNT = 1009;

const arbitraryPassenger = fc.record({
  level: fc.integer({min: 40, max: 100}),
  rssi: fc.integer({min: -90, max: -50}),
  senderSide: fc.constantFrom('left', 'right'),
  rightPosition: fc.constantFrom('ear', 'ear', 'ear', 'hand'),
  rotationOffset: fc.integer({min: 0, max: ROTATION_SECONDS - 1}),
  boardingSecond: fc.integer({min: -900, max: 1500}),
  rideSeconds: fc.integer({min: 300, max: 1800}),
});
const OWNER = {level: 85, rssi: -64, rotationOffset: 500, boardingSecond: 0, rideSeconds: Infinity};

const sampleValues = (arbitrary, count, seed) => fc.sample(arbitrary, {seed, numRuns: count, unbiased: true});

function createTransmitter(passenger, name, second, rssiNoise) {
  const level = Math.max(0, passenger.level - second / 240);
  const addressIndex = Math.floor((second + passenger.rotationOffset) / ROTATION_SECONDS);
  return {...passenger, mac: `${name} ${addressIndex}`, rssi: passenger.rssi + rssiNoise, left: level, right: level};
}

function simulateRide(seed) {
  const passengers = [OWNER, ...sampleValues(arbitraryPassenger, 15, seed)];
  const noiseSamples = sampleValues(
    fc.record({rssiNoise: fc.integer({min: -8, max: 8}), isReceived: fc.constantFrom(true, false, false)}),
    NOISE_SAMPLE_COUNT,
    seed,
  );
  const scene = createScene();
  scene.sendFrames(3, {...OWN_CASE, mac: '0 0', left: OWNER.level, right: OWNER.level});
  const frames = [];
  for (let second = 0; second < 1800; second += 1) {
    scene.advanceSeconds(1);
    passengers.forEach((passenger, index) => {
      const {rssiNoise, isReceived} = noiseSamples[(second * passengers.length + index) % NOISE_SAMPLE_COUNT];
      const isAboard = second >= passenger.boardingSecond && second < passenger.boardingSecond + passenger.rideSeconds;
      if (isAboard && isReceived) {
        const result = scene.sendFrame(createTransmitter(passenger, index, second, rssiNoise));
        frames.push({isOwn: passenger === OWNER, isAttributed: result !== null});
      }
    });
  }
  return frames;
}

test.each([1, 2, 3, 4, 5])("ride %i attributes 95%% of the owner's frames and no other", seed => {
  const frames = simulateRide(seed);
  const ownFrames = frames.filter(frame => frame.isOwn);
  expect(ownFrames.filter(frame => frame.isAttributed).length / ownFrames.length).toBeGreaterThan(0.95);
  expect(frames.filter(frame => frame.isAttributed && !frame.isOwn)).toEqual([]);
});

/** Counts every object that can be reached from root. */
function countReachableObjects(root) {
  const objects = new Set([root]);
  objects.forEach(object => {
    const values = object instanceof Map || object instanceof Set ? Array.from(object.values()) : Object.values(object);
    values.filter(value => typeof value === 'object' && value !== null).forEach(value => objects.add(value));
  });
  return objects.size;
}

test('the state does not grow over 24 h of rotating addresses', () => {
  const passengers = [OWNER, ...sampleValues(arbitraryPassenger, 7, 1)];
  const scene = createScene();
  const hourlyObjectCounts = Array.from({length: 24}, (_, hour) => {
    for (let second = hour * 3600; second < (hour + 1) * 3600; second += 10) {
      scene.advanceSeconds(10);
      passengers.forEach((passenger, index) =>
        scene.sendFrame({...createTransmitter(passenger, index, second, 0), left: passenger.level, right: 50}),
      );
    }
    return countReachableObjects(scene.state);
  });
  expect(Math.max(...hourlyObjectCounts)).toBeLessThanOrEqual(hourlyObjectCounts[0] * 1.1);
});
