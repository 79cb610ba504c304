import {SAMPLE_DEVICES} from './sampleDevices';
import {DEFAULT_DEVICE_STATE} from './simulatedDevice';
import {createTransmitter} from './transmitter';

export const CROWD_PAIR_COUNT = 24;
const CROWD_IDENTITIES = [
  SAMPLE_DEVICES.apple,
  {protocol: 'apple', modelId: '0x1420', color: 0},
  {protocol: 'apple', modelId: '0x0F20', color: 0},
  SAMPLE_DEVICES.fastPair,
];

const createForeignPair = (clock, identity, index, rssi) => {
  const transmitter = createTransmitter(identity, clock);
  const level = 15 + ((index * 37) % 80);
  const state = {
    ...DEFAULT_DEVICE_STATE,
    left: level,
    right: level + 3,
    leftPosition: 'ear',
    rightPosition: 'ear',
    rssi,
  };
  return {createAdvertisements: () => transmitter.createAdvertisements(state)};
};

/** Strangers' earbuds a few metres away. Half of them share a model with a sample device. */
export const createCrowd = clock =>
  Array.from({length: CROWD_PAIR_COUNT}, (_, index) =>
    createForeignPair(clock, CROWD_IDENTITIES[index % CROWD_IDENTITIES.length], index, -70 - ((index * 7) % 25)),
  );

/** Two pairs of the model of `device`, so near that signal strength cannot tell them from it. */
export const createSimilarPairs = (clock, device) =>
  [-2, 2].map((offsetDb, index) => createForeignPair(clock, device.identity, index, device.getState().rssi + offsetDb));
