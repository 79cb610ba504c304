import {NativeModules} from 'react-native';
import {addNativeListener} from './support/addNativeListener';

export function createScreen() {
  const {EarmarkScreen} = NativeModules;
  return {
    isOn: () => EarmarkScreen.isOn(),
    setKeepAwake: isKeptAwake => EarmarkScreen.setKeepAwake(isKeptAwake),
    addStateListener: listener => addNativeListener('earmarkScreenState', ({isOn}) => listener(isOn)),
  };
}
