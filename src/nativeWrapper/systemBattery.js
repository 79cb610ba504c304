import {NativeModules} from 'react-native';
import {addNativeListener} from './support/addNativeListener';

// Android reports -1 for an unknown level and -100 while Bluetooth is off.
const convertLevel = level => (level >= 0 && level <= 100 ? level : null);

export function createSystemBattery() {
  const {EarmarkSystemBattery} = NativeModules;
  return {
    getLevel: async macAddress => convertLevel(await EarmarkSystemBattery.getLevel(macAddress)),
    addLevelListener: listener =>
      addNativeListener('earmarkBatteryLevel', ({macAddress, level}) =>
        listener({macAddress, level: convertLevel(level)}),
      ),
  };
}
