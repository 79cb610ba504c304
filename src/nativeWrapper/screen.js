import {NativeModules} from 'react-native';
import {addNativeListener} from './support/addNativeListener';

export function createScreen() {
  const {EarmarkScreen} = NativeModules;
  return {
    isOn: () => EarmarkScreen.isOn(),
    addStateListener: listener => addNativeListener('earmarkScreenState', ({isOn}) => listener(isOn)),
  };
}
