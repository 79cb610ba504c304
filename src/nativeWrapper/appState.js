import {AppState} from 'react-native';

export const createAppState = () => ({
  isVisible: () => AppState.currentState === 'active',
  addVisibilityListener(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
});
