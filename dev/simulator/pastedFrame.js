import {parseHex} from '../encoders/hex';

const APPLE_COMPANY_ID = [0x4c, 0x00];

/** Returns `{manufacturerData, serviceData}`. Without the company id, `protocol` decides which one `hexText` is. */
export const parsePastedFrame = (hexText, protocol) => {
  const bytes = parseHex(hexText);
  if (bytes.length === 0) {
    throw new Error('The frame is empty: expected hex digits.');
  }
  if (APPLE_COMPANY_ID.every((byte, index) => bytes[index] === byte)) {
    return {manufacturerData: bytes, serviceData: null};
  }
  return protocol === 'apple'
    ? {manufacturerData: Uint8Array.from([...APPLE_COMPANY_ID, ...bytes]), serviceData: null}
    : {manufacturerData: null, serviceData: bytes};
};
