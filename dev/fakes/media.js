import {createObservable} from './emitter';

export const createFakeMedia = ({reportEffect}) => {
  const playback = createObservable(false);

  const sendMediaKey = (effectType, isPlaying) => {
    reportEffect(effectType);
    // The player is another process, so its state change never arrives inside the call.
    return Promise.resolve(isPlaying).then(playback.setValue);
  };

  return {
    service: {
      isPlaying: playback.getValue,
      pause: () => sendMediaKey('mediaPause', false),
      play: () => sendMediaKey('mediaPlay', true),
      addPlaybackListener: playback.addListener,
    },
    controls: {isPlaying: playback.getValue, setPlaying: playback.setValue, addPlaybackListener: playback.addListener},
  };
};
