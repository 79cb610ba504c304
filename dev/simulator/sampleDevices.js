const A2DP_SINK_UUID = '0000110b-0000-1000-8000-00805f9b34fb';
const HANDS_FREE_UUID = '0000111e-0000-1000-8000-00805f9b34fb';
const APPLE_UUID = '74ec2172-0bad-4d01-8f77-997b2be0722a';
const FAST_PAIR_UUID = 'df21fe2c-2515-4fdb-8886-f12c4d67927c';

const AUDIO_UUIDS = [A2DP_SINK_UUID, HANDS_FREE_UUID];
const HEADSET_DEVICE_CLASS = 0x0404;
const HEADPHONES_DEVICE_CLASS = 0x0418;

const describeAppleDevice = (macAddress, name, modelId) => ({
  macAddress,
  name,
  deviceClass: HEADPHONES_DEVICE_CLASS,
  uuids: [...AUDIO_UUIDS, APPLE_UUID],
  protocol: 'apple',
  modelId,
  color: 0,
});

export const SAMPLE_DEVICES = {
  apple: describeAppleDevice('02:EA:00:00:00:01', 'AirPods Pro', '0x0E20'),
  fastPair: {
    macAddress: '02:EA:00:00:00:02',
    name: 'WF-1000XM5',
    deviceClass: HEADSET_DEVICE_CLASS,
    uuids: [...AUDIO_UUIDS, FAST_PAIR_UUID],
    protocol: 'fastPair',
    modelId: null,
    color: null,
  },
  headphones: {
    macAddress: '02:EA:00:00:00:03',
    name: 'Studio headphones',
    deviceClass: HEADPHONES_DEVICE_CLASS,
    uuids: AUDIO_UUIDS,
    protocol: 'system',
    modelId: null,
    color: null,
  },
  unpaired: describeAppleDevice('02:EA:00:00:00:04', 'Beats Fit Pro', '0x1220'),
  // This id has no row in the model table.
  unknownModel: describeAppleDevice('02:EA:00:00:00:05', 'New AirPods', '0x7E20'),
};
