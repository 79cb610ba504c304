import {encodeAppleFrame} from '../../../dev/encoders/appleFrame';
import {encodeFastPairFrame} from '../../../dev/encoders/fastPairFrame';
import {decodeAdvertisement} from '../../../src/protocols/decodeAdvertisement';
import {attributeFrame, createAttributionState, recordConnect, recordDisconnect} from '../../../src/rules/attribution';

export const APPLE_DEVICE = {
  id: 'apple',
  macAddress: '00:00:00:00:00:01',
  protocol: 'apple',
  modelId: '0x0E20',
  color: 0,
  connected: true,
};
export const FAST_PAIR_DEVICE = {
  id: 'fastPair',
  macAddress: '00:00:00:00:00:02',
  protocol: 'fastPair',
  modelId: null,
  color: null,
  capabilities: {splitBattery: true},
  connected: true,
};
export const DISCONNECTED_DEVICE = {...APPLE_DEVICE, connected: false};

// A transmitter is an address, an RSSI and an encoder state.
export const OWN_PAIR = {mac: 'own', rssi: -60, left: 80, right: 70};
export const FOREIGN_PAIR = {mac: 'foreign', rssi: -60, left: 30, right: 30};
export const OPEN_CASE = {rssi: -48, case: 50, leftPosition: 'case', rightPosition: 'case'};
export const OWN_CASE = {...OWN_PAIR, ...OPEN_CASE};
export const FOREIGN_CASE = {...FOREIGN_PAIR, ...OPEN_CASE};

export function createObservation({mac, rssi, protocol = 'apple', ...state}, time) {
  const encodeFrame = protocol === 'apple' ? encodeAppleFrame : encodeFastPairFrame;
  return {mac, rssi, time, frame: decodeAdvertisement(encodeFrame(state))};
}

export function createScene(initialDevices = [APPLE_DEVICE]) {
  const scene = {
    state: createAttributionState(),
    devices: initialDevices,
    time: 0,

    advanceSeconds(seconds) {
      scene.time += seconds * 1000;
    },

    /** Sends one frame without advancing the time, and returns its attribution. */
    sendFrame: transmitter => attributeFrame(scene.state, createObservation(transmitter, scene.time), scene.devices),

    /** Sends one frame a second from each transmitter, and returns the last attribution of each by address. */
    sendFrames(seconds, ...transmitters) {
      const resultsByMac = {};
      for (let second = 0; second < seconds; second += 1) {
        transmitters.forEach(transmitter => {
          scene.advanceSeconds(1 / transmitters.length);
          resultsByMac[transmitter.mac] = scene.sendFrame(transmitter);
        });
      }
      return resultsByMac;
    },

    setConnected(deviceId, connected) {
      scene.devices = scene.devices.map(device => (device.id === deviceId ? {...device, connected} : device));
      (connected ? recordConnect : recordDisconnect)(scene.state, deviceId, scene.time);
    },
  };
  return scene;
}

/** The owner has opened the case, and has then worn both buds for 20 s. */
export function createConfirmedScene(devices) {
  const scene = createScene(devices);
  scene.sendFrames(2, OWN_CASE);
  scene.sendFrames(20, OWN_PAIR);
  return scene;
}
