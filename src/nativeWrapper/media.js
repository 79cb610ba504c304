import {NativeModules} from 'react-native';
import {addNativeListener} from './support/addNativeListener';

export function createMedia() {
  const {EarmarkMedia} = NativeModules;
  return {
    isPlaying: () => EarmarkMedia.isPlaying(),
    pause: () => EarmarkMedia.pause(),
    play: () => EarmarkMedia.play(),
    addPlaybackListener: listener => addNativeListener('earmarkPlayback', ({isPlaying}) => listener(isPlaying)),
  };
}
