import {resolveEarbudState} from './earbudState';
import {parseHex} from './hex';

// The header, a 4-byte account key filter and a 2-byte salt.
const FRAME_START = parseHex('00 40 8C21A047 21 5EB9');
const SHOW_BATTERY_TYPE = 3;
const HIDE_BATTERY_TYPE = 4;
const UNKNOWN_BATTERY_BYTE = 0x7f;

const encodeBatteryByte = (level, isCharging) =>
  level === null ? UNKNOWN_BATTERY_BYTE : (Number(isCharging) << 7) | Math.floor(level);

/** See resolveEarbudState for the input. A `single` level selects the one-byte battery field. */
export function encodeFastPairFrame(partialState) {
  const state = resolveEarbudState(partialState);
  const batteryBytes =
    state.single === null
      ? [
          encodeBatteryByte(state.left, state.leftPosition === 'case'),
          encodeBatteryByte(state.right, state.rightPosition === 'case'),
          encodeBatteryByte(state.case, state.caseCharging),
        ]
      : [encodeBatteryByte(state.single, state.singleCharging)];
  const fieldHeader = (batteryBytes.length << 4) | (state.lidOpen ? SHOW_BATTERY_TYPE : HIDE_BATTERY_TYPE);
  return {manufacturerData: null, serviceData: Uint8Array.from([...FRAME_START, fieldHeader, ...batteryBytes])};
}
