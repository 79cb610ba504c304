// Fast Pair and the short frames of AirPods clones share this encoding: bit 7 is charging, bits 0-6 are the percentage.
const CHARGING_MASK = 0x80;
const LEVEL_MASK = 0x7f;
const MAX_LEVEL = 100;

/** A percentage above 100 means unknown; the charging bit is then meaningless (0xFF is common). */
export function decodeBatteryByte(byte) {
  const level = byte & LEVEL_MASK;
  return level > MAX_LEVEL ? {level: null, isCharging: false} : {level, isCharging: (byte & CHARGING_MASK) !== 0};
}
