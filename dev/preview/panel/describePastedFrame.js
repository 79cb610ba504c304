import {decodeAdvertisement} from '../../../src/protocols/decodeAdvertisement';
import {parsePastedFrame} from '../../simulator/pastedFrame';

const LEVEL_KEYS = ['left', 'right', 'case', 'single'];
const IDENTITY_KEYS = ['protocol', 'modelId', 'color'];

/** Says what the decoder reads from `hexText`, and why the app would not attribute it to `identity`. */
export const describePastedFrame = (hexText, identity) => {
  const frame = decodeAdvertisement(parsePastedFrame(hexText, identity.protocol));
  if (!frame) {
    return 'Broadcasting, but the decoder finds no level in this frame.';
  }
  const levelsText = LEVEL_KEYS.filter(key => frame[key] !== null)
    .map(key => `${key} ${frame[key]}%`)
    .join(', ');
  const differingKey = IDENTITY_KEYS.find(key => frame[key] !== identity[key]);
  return differingKey
    ? `Broadcasting ${levelsText}. Its ${differingKey} is ${frame[differingKey]}, not ${identity[differingKey]}, ` +
        'so the app ignores it until the device is identified again.'
    : `Broadcasting ${levelsText}.`;
};
