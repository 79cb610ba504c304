import {decodeBatteryByte} from './batteryByte';
import {createFrame, hasKnownLevel, setSingleBattery, setSplitBatteries} from './frame';

// Header 0x00 is the specified one, Xiaomi sends 0x10, and 0x06 is followed by a 3-byte model id.
const FIELD_OFFSETS_BY_HEADER = new Map([
  [0x00, 1],
  [0x10, 1],
  [0x06, 4],
]);
// A device in pairing mode sends only its model id, whose bytes can resemble a header and a field.
const DISCOVERABLE_LENGTH = 3;
const SHOW_BATTERY_TYPE = 3;
const HIDE_BATTERY_TYPE = 4;
const SINGLE_BATTERY_LENGTH = 1;
const SPLIT_BATTERY_LENGTH = 3;

/** Returns `{type, length, valueOffset}`, or null if there is no battery field or any field overruns serviceData. */
function findBatteryField(serviceData, firstFieldOffset) {
  let batteryField = null;
  let offset = firstFieldOffset;
  while (offset < serviceData.length) {
    const length = serviceData[offset] >> 4;
    const type = serviceData[offset] & 0x0f;
    if (batteryField === null && (type === SHOW_BATTERY_TYPE || type === HIDE_BATTERY_TYPE)) {
      batteryField = {type, length, valueOffset: offset + 1};
    }
    offset += 1 + length;
  }
  return offset === serviceData.length ? batteryField : null;
}

/** Decodes the service data of UUID 0xFE2C. Returns null unless it carries a known level. */
export function decodeFastPairFrame(serviceData) {
  const firstFieldOffset = FIELD_OFFSETS_BY_HEADER.get(serviceData[0]);
  if (firstFieldOffset === undefined || serviceData.length === DISCOVERABLE_LENGTH) {
    return null;
  }
  const field = findBatteryField(serviceData, firstFieldOffset);
  if (field === null) {
    return null;
  }

  const frame = createFrame('fastPair');
  const readBattery = index => decodeBatteryByte(serviceData[field.valueOffset + index]);
  if (field.length === SINGLE_BATTERY_LENGTH) {
    setSingleBattery(frame, readBattery(0));
  } else if (field.length === SPLIT_BATTERY_LENGTH) {
    setSplitBatteries(frame, readBattery(0), readBattery(1), readBattery(2));
    frame.lidOpen = field.type === SHOW_BATTERY_TYPE;
    // A bud that is not charging can still be in the case: it may be full, or the case empty.
    frame.leftInCase = frame.leftCharging ? true : null;
    frame.rightInCase = frame.rightCharging ? true : null;
  }
  return hasKnownLevel(frame) ? frame : null;
}
