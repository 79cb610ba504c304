import {
  getFormFactorFromDeviceClass,
  getProtocolFromUuids,
  isAudioDeviceClass,
} from '../../src/protocols/classifyDevice';

const AUDIO_SINK_UUID = '0000110b-0000-1000-8000-00805f9b34fb';

test.each([
  ['74ec2172-0bad-4d01-8f77-997b2be0722a', 'apple'],
  ['2a72e02b-7b99-778f-014d-ad0b7221ec74', 'apple'],
  ['df21fe2c-2515-4fdb-8886-f12c4d67927c', 'fastPair'],
  ['0000111e-0000-1000-8000-00805f9b34fb', null],
])('UUID %s gives protocol %s', (uuid, protocol) => {
  expect(getProtocolFromUuids([AUDIO_SINK_UUID, uuid])).toBe(protocol);
});

test('a device with both UUIDs uses the Apple protocol', () => {
  const uuids = ['df21fe2c-2515-4fdb-8886-f12c4d67927c', '74ec2172-0bad-4d01-8f77-997b2be0722a'];
  expect(getProtocolFromUuids(uuids)).toBe('apple');
});

test.each([
  ['a headset', 0x0404, true],
  ['a speaker', 0x0414, true],
  ['headphones', 0x0418, true],
  ['a video camera', 0x0430, false],
  ['a television', 0x043c, false],
  ['a phone', 0x020c, false],
  ['a missing class', null, false],
])('isAudioDeviceClass for %s (%s) is %s', (_description, deviceClass, expected) => {
  expect(isAudioDeviceClass(deviceClass)).toBe(expected);
});

test.each([
  [0x0404, 'earbuds'],
  [0x0418, 'headphones'],
])('device class %i has the form factor %s', (deviceClass, formFactor) => {
  expect(getFormFactorFromDeviceClass(deviceClass)).toBe(formFactor);
});
