import {encodeAppleFrame} from '../encoders/appleFrame';
import {encodeFastPairFrame} from '../encoders/fastPairFrame';
import {formatHex} from '../encoders/hex';

const ADDRESS_ROTATION_INTERVAL_MS = 15 * 60 * 1000;
const CLOSED_CASE_BROADCAST_MS = 2000;
const SIDES = ['left', 'right'];

// A resolvable private address: its top two bits are 01.
const createRandomAddress = () => {
  const getRandomByte = () => Math.floor(Math.random() * 256);
  const bytes = [0x40 + (getRandomByte() % 0x40), ...Array.from({length: 5}, getRandomByte)];
  return formatHex(bytes).toUpperCase().match(/../g).join(':');
};

export const countBudsInCase = state => SIDES.filter(side => state[`${side}Position`] === 'case').length;

/** In the case both buds advertise; otherwise only the primary does, which is a worn bud if there is one. */
const getSenderSides = state => {
  const findSide = position => SIDES.find(side => state[`${side}Position`] === position);
  const primarySide = findSide('ear') ?? findSide('hand');
  return primarySide ? [primarySide] : SIDES;
};

/** Turns the state of one pair into advertisements from addresses that rotate every 15 min. */
export const createTransmitter = ({protocol, modelId, color}, clock) => {
  let addresses;
  let rotationTime;
  let lastActiveTime = -Infinity;

  const rotateAddresses = () => {
    addresses = {left: createRandomAddress(), right: createRandomAddress()};
    rotationTime = clock.getElapsedTime();
  };
  rotateAddresses();

  const getAddress = state => addresses[protocol === 'apple' ? getSenderSides(state)[0] : 'left'];

  const encodeAdvertisements = state => {
    // The case level reaches the buds only through the charging contacts.
    const frameState = {...state, modelId, color, case: countBudsInCase(state) > 0 ? state.case : null};
    if (protocol === 'fastPair') {
      return [{mac: getAddress(state), ...encodeFastPairFrame(frameState)}];
    }
    return getSenderSides(state).map(senderSide => ({
      mac: addresses[senderSide],
      ...encodeAppleFrame({...frameState, senderSide}),
    }));
  };

  /** @param overrideFrame `{manufacturerData, serviceData}` to send in place of the encoded state, or null. */
  const createAdvertisements = (state, overrideFrame = null) => {
    const time = clock.getElapsedTime();
    if (time - rotationTime >= ADDRESS_ROTATION_INTERVAL_MS) {
      rotateAddresses();
    }
    if (overrideFrame || state.lidOpen || countBudsInCase(state) < SIDES.length) {
      lastActiveTime = time;
    }
    if (state.isSilent || time - lastActiveTime > CLOSED_CASE_BROADCAST_MS) {
      return [];
    }
    const advertisements = overrideFrame ? [{mac: getAddress(state), ...overrideFrame}] : encodeAdvertisements(state);
    return advertisements.map(advertisement => ({...advertisement, rssi: state.rssi}));
  };

  return {createAdvertisements, getAddress, rotateAddresses};
};
