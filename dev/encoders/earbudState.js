const LEVEL_KEYS = ['left', 'right', 'case', 'single'];
const POSITIONS = ['ear', 'hand', 'case'];

const DEFAULT_STATE = {
  modelId: '0x0E20',
  color: 0,
  senderSide: 'left',
  left: null,
  right: null,
  case: null,
  single: null,
  caseCharging: false,
  singleCharging: false,
  leftPosition: 'ear',
  rightPosition: 'ear',
  lidCounter: 1,
};

/**
 * Fills in the defaults of an encoder's input and validates it. Levels are 0-100 or null (unknown). A position is
 * 'ear', 'hand' or 'case', where a bud charges. lidOpen defaults to whether a bud is in the case.
 */
export function resolveEarbudState(partialState) {
  const definedEntries = Object.entries(partialState).filter(([, value]) => value !== undefined);
  const state = {...DEFAULT_STATE, ...Object.fromEntries(definedEntries)};
  for (const key of LEVEL_KEYS) {
    if (state[key] !== null && !(state[key] >= 0 && state[key] <= 100)) {
      throw new RangeError(`${key} is ${state[key]}; expected null or a level from 0 to 100`);
    }
  }
  for (const key of ['leftPosition', 'rightPosition']) {
    if (!POSITIONS.includes(state[key])) {
      throw new RangeError(`${key} is "${state[key]}"; expected one of ${POSITIONS.join(', ')}`);
    }
  }
  return {...state, lidOpen: state.lidOpen ?? (state.leftPosition === 'case' || state.rightPosition === 'case')};
}
