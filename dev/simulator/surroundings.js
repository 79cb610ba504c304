import {DRAIN_STEP_MS} from './batteryDrain';
import {createCrowd, createSimilarPairs} from './crowd';
import {SAMPLE_DEVICES} from './sampleDevices';
import {setClockInterval} from './setClockInterval';
import {createSimulatedDevice} from './simulatedDevice';

export const BROADCAST_INTERVAL_MS = 500;
const CONNECT_AFTER_PAIRING_MS = 500;

const WORN = {leftPosition: 'ear', rightPosition: 'ear'};

const INITIAL_DEVICE_STATES = {
  apple: {isBonded: true, isConnected: true, left: 86, right: 74, case: 63, ...WORN},
  fastPair: {isBonded: true, left: 80, right: 75, case: 40},
  headphones: {isBonded: true, isConnected: true, single: 70, ...WORN},
  unpaired: {isBonded: false, left: 100, right: 92, case: 55, rssi: -52},
  unknownModel: {isBonded: true, left: 64, right: 61, case: 90},
};

/** Everything in radio range of the phone: the owner's devices and strangers' earbuds. */
export const createSurroundings = (phone, deviceStates) => {
  const {clock} = phone;
  const devices = Object.fromEntries(
    Object.entries(SAMPLE_DEVICES).map(([key, identity]) => [
      key,
      createSimulatedDevice(phone, identity, {...INITIAL_DEVICE_STATES[key], ...deviceStates[key]}),
    ]),
  );
  let crowd = [];
  let similarPairs = [];
  let isDraining = false;

  const findDevice = macAddress => Object.values(devices).find(device => device.identity.macAddress === macAddress);

  const broadcastAll = () =>
    [...Object.values(devices), ...crowd, ...similarPairs]
      .flatMap(source => source.createAdvertisements())
      .forEach(phone.bleScanner.broadcast);

  setClockInterval(clock, broadcastAll, BROADCAST_INTERVAL_MS);
  setClockInterval(
    clock,
    () => isDraining && Object.values(devices).forEach(device => device.drainBattery()),
    DRAIN_STEP_MS,
  );

  phone.addEffectListener(effect => {
    if (effect.type === 'devicePaired') {
      clock.setTimeout(() => findDevice(effect.macAddress)?.connect(), CONNECT_AFTER_PAIRING_MS);
    }
  });

  return {
    devices,
    findDevice,
    hasCrowd: () => crowd.length > 0,
    setCrowd: isPresent => {
      crowd = isPresent ? createCrowd(clock) : [];
    },
    hasSimilarPairs: () => similarPairs.length > 0,
    /** `deviceKey` names the device whose model they share; null removes them. */
    setSimilarPairs: deviceKey => {
      similarPairs = deviceKey ? createSimilarPairs(clock, devices[deviceKey]) : [];
    },
    isDraining: () => isDraining,
    setDraining: isEnabled => {
      isDraining = isEnabled;
    },
  };
};
