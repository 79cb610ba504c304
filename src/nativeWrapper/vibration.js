import {Vibration} from 'react-native';

export const createVibration = () => ({
  vibrate: durationMs => Vibration.vibrate(durationMs),
});
