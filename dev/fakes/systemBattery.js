import {createEmitter} from './emitter';

export const createFakeSystemBattery = ({permissions, bluetooth}) => {
  const levels = new Map();
  const changes = createEmitter();

  const getLevel = macAddress => levels.get(macAddress) ?? null;

  bluetooth.addConnectionListener(({macAddress, isConnected}) => isConnected || levels.delete(macAddress));

  return {
    service: {
      getLevel: macAddress => {
        permissions.assertGranted('bluetooth');
        return getLevel(macAddress);
      },
      addLevelListener: changes.addListener,
    },
    controls: {
      getLevel,
      /** The level stays readable until the device disconnects. */
      setLevel: (macAddress, level) => {
        levels.set(macAddress, level);
        if (permissions.isGranted('bluetooth')) {
          changes.emit({macAddress, level});
        }
      },
    },
  };
};
