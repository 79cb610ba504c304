const COMPANY_ID = 0x004c;
const COMPANY_ID_LENGTH = 2;
const TYPE_AND_LENGTH_SIZE = 2;
const PROXIMITY_TYPE = 0x07;
const PAIRED_PREFIX = 0x01;
const MODEL_ID_LOW_BYTE = 0x20;
const STANDARD_LENGTH = 0x19;

export const CLONE_LENGTH = 0x13;

/** Byte offsets from the start of a proximity message. */
export const OFFSETS = {
  length: 1,
  prefix: 2,
  modelId: 3,
  status: 5,
  budLevels: 6,
  caseLevelAndCharging: 7,
  lid: 8,
  color: 9,
  encryptedBlock: 11,
  cloneBatteries: 12,
};

function isProximityMessage(manufacturerData, offset) {
  const length = manufacturerData[offset + OFFSETS.length];
  return (
    manufacturerData[offset] === PROXIMITY_TYPE &&
    (length === STANDARD_LENGTH || length === CLONE_LENGTH) &&
    offset + TYPE_AND_LENGTH_SIZE + length <= manufacturerData.length &&
    manufacturerData[offset + OFFSETS.prefix] === PAIRED_PREFIX &&
    manufacturerData[offset + OFFSETS.modelId + 1] === MODEL_ID_LOW_BYTE
  );
}

/** Apple's manufacturer data is a list of type-length-value messages. Returns a view that starts at the type byte, or null. */
export function findProximityMessage(manufacturerData) {
  if ((manufacturerData[0] | (manufacturerData[1] << 8)) !== COMPANY_ID) {
    return null;
  }
  let offset = COMPANY_ID_LENGTH;
  while (offset + TYPE_AND_LENGTH_SIZE <= manufacturerData.length) {
    if (isProximityMessage(manufacturerData, offset)) {
      return manufacturerData.subarray(offset);
    }
    offset += TYPE_AND_LENGTH_SIZE + manufacturerData[offset + OFFSETS.length];
  }
  return null;
}
