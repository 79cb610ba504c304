// Android reports Apple's accessory UUID in either byte order.
const APPLE_UUIDS = ['74ec2172-0bad-4d01-8f77-997b2be0722a', '2a72e02b-7b99-778f-014d-ad0b7221ec74'];
const FAST_PAIR_MESSAGE_STREAM_UUID = 'df21fe2c-2515-4fdb-8886-f12c4d67927c';

// Values of BluetoothClass.getDeviceClass(): the major class Audio/Video (0x0400) and a minor class.
const AUDIO_DEVICE_CLASSES = {
  uncategorized: 0x0400,
  wearableHeadset: 0x0404,
  handsFree: 0x0408,
  microphone: 0x0410,
  loudspeaker: 0x0414,
  headphones: 0x0418,
  portableAudio: 0x041c,
  carAudio: 0x0420,
  hiFiAudio: 0x0428,
};

/** uuids are lower-case SDP UUIDs. Null does not rule out Fast Pair: the message stream is optional. */
export function getProtocolFromUuids(uuids) {
  if (APPLE_UUIDS.some(uuid => uuids.includes(uuid))) {
    return 'apple';
  }
  return uuids.includes(FAST_PAIR_MESSAGE_STREAM_UUID) ? 'fastPair' : null;
}

export const isAudioDeviceClass = deviceClass => Object.values(AUDIO_DEVICE_CLASSES).includes(deviceClass);

/** A first guess, since the class has no value for earbuds. A model id or split levels override it. */
export const getFormFactorFromDeviceClass = deviceClass =>
  deviceClass === AUDIO_DEVICE_CLASSES.wearableHeadset ? 'earbuds' : 'headphones';

/** Returns `{uuidProtocol, formFactor}`. AirPods declare the headphones class, and most Apple models are earbuds. */
export function classifyBondedDevice({deviceClass, uuids}) {
  const uuidProtocol = getProtocolFromUuids(uuids);
  return {uuidProtocol, formFactor: uuidProtocol === 'apple' ? 'earbuds' : getFormFactorFromDeviceClass(deviceClass)};
}
