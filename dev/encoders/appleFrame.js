import {getAppleModel} from '../../src/protocols/appleModels';
import {resolveEarbudState} from './earbudState';
import {parseHex} from './hex';

const MESSAGE_START = parseHex('4C 00 07 19 01');
const UNKNOWN_NIBBLE = 0x0f;
const CONNECTION_STATE_IDLE = 0x04;
const ENCRYPTED_BLOCK_LENGTH = 16;
const HEADPHONES_WORN_STATUS = 0x2b;
const HEADPHONES_REMOVED_STATUS = 0x01;

const toNibble = level => (level === null ? UNKNOWN_NIBBLE : Math.floor(level / 10));

/** flags[0] becomes bit 0. */
const packBits = flags => flags.reduce((byte, isSet, bitIndex) => byte | (Number(isSet) << bitIndex), 0);

function encodeSplitState(state) {
  const otherSide = state.senderSide === 'left' ? 'right' : 'left';
  const senderPosition = state[`${state.senderSide}Position`];
  const otherPosition = state[`${otherSide}Position`];
  const isSenderInCase = senderPosition === 'case';
  const isOtherInCase = otherPosition === 'case';
  // A bud outside the case is the primary. With both inside, this encoder makes it the left one.
  const isSenderSecondary = isSenderInCase && (!isOtherInCase || state.senderSide === 'right');
  const status = packBits([
    true,
    (isSenderSecondary ? otherPosition : senderPosition) === 'ear',
    isSenderInCase && isOtherInCase,
    (isSenderSecondary ? senderPosition : otherPosition) === 'ear',
    isSenderInCase || isOtherInCase,
    state.senderSide === 'left',
    isSenderSecondary,
  ]);
  return [
    status,
    (toNibble(state[otherSide]) << 4) | toNibble(state[state.senderSide]),
    (packBits([isSenderInCase, isOtherInCase, state.caseCharging]) << 4) | toNibble(state.case),
    (Number(isSenderInCase && !state.lidOpen) << 3) | (state.lidCounter & 0x07),
  ];
}

function encodeSingleState(state) {
  const isWorn = state.leftPosition === 'ear' && state.rightPosition === 'ear';
  return [
    isWorn ? HEADPHONES_WORN_STATUS : HEADPHONES_REMOVED_STATUS,
    toNibble(state.single),
    Number(state.singleCharging) << 4,
    state.lidCounter & 0x07,
  ];
}

// Like the real block, it differs between frames that are otherwise equal.
const createEncryptedBlock = () => Array.from({length: ENCRYPTED_BLOCK_LENGTH}, () => Math.floor(Math.random() * 256));

/** See resolveEarbudState for the input. Headphones are worn while both positions are 'ear'. */
export function encodeAppleFrame(partialState) {
  const state = resolveEarbudState(partialState);
  const hasSplitBattery = getAppleModel(state.modelId)?.hasSplitBattery ?? true;
  const manufacturerData = Uint8Array.from([
    ...MESSAGE_START,
    ...parseHex(state.modelId),
    ...(hasSplitBattery ? encodeSplitState(state) : encodeSingleState(state)),
    state.color,
    CONNECTION_STATE_IDLE,
    ...createEncryptedBlock(),
  ]);
  return {manufacturerData, serviceData: null};
}
