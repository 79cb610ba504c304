import {NativeModules} from 'react-native';

export function createClock() {
  const {EarmarkSystemSettings} = NativeModules;
  return {
    getTime: () => Date.now(),
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
    clearTimeout: handle => clearTimeout(handle),
    is24HourFormat: () => EarmarkSystemSettings.is24HourFormat(),
  };
}
