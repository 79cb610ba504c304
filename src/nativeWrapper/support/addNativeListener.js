import {DeviceEventEmitter} from 'react-native';

/** Subscribes to an event of one of our Kotlin modules, and returns the function that unsubscribes. */
export function addNativeListener(eventName, listener) {
  const subscription = DeviceEventEmitter.addListener(eventName, listener);
  return () => subscription.remove();
}
