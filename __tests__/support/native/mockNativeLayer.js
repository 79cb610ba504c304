import {setImmediate} from 'node:timers';
import {assertKotlinEvent, createKotlinModuleMocks} from './kotlinModuleMocks';
import {ANDROID_API_LEVEL, createLibraryModuleMocks} from './libraryModuleMocks';

/** Resolves after every pending promise callback, with real or fake timers. */
export const flushPromises = () => new Promise(resolve => setImmediate(resolve));

/**
 * Starts a new module registry in which only the native modules are mocks: the JavaScript of React Native and of each
 * library is real. Load the code under test with `require` after this call.
 */
export function mockNativeLayer({storedItems = new Map()} = {}) {
  jest.resetModules();
  jest.unmock('react-native/Libraries/AppState/AppState');
  jest.unmock('react-native/Libraries/Linking/Linking');
  jest.unmock('react-native/Libraries/Vibration/Vibration');
  // A native view has no module to mock.
  jest.doMock('react-native-webview', () => ({WebView: 'WebView'}));
  const ReactNative = require('react-native');

  const taskResolvers = [];
  /** Resolves when React Native reports the task as finished. */
  const runHeadlessTask = (taskKey, data) =>
    new Promise(resolve => ReactNative.AppRegistry.startHeadlessTask(taskResolvers.push(resolve) - 1, taskKey, data));

  // By short Android name, such as BLUETOOTH_SCAN. An absent permission is granted.
  const permissionStatuses = {};
  const kotlin = createKotlinModuleMocks();
  const libraryMocks = createLibraryModuleMocks({storedItems, permissionStatuses, runHeadlessTask});
  const platformConstants = {...ReactNative.NativeModules.PlatformConstants.getConstants(), Version: ANDROID_API_LEVEL};
  Object.assign(ReactNative.NativeModules, kotlin.nativeModules, libraryMocks, {
    HeadlessJsTaskSupport: {notifyTaskFinished: taskId => taskResolvers[taskId]()},
    PlatformConstants: {getConstants: () => platformConstants},
  });

  const emitLibraryEvent = (eventName, payload) => ReactNative.DeviceEventEmitter.emit(eventName, payload);

  return {
    ...kotlin.mocks,
    ...libraryMocks,
    permissionStatuses,
    runHeadlessTask,
    emitLibraryEvent,
    emitKotlinEvent(eventName, payload = {}) {
      assertKotlinEvent(eventName, payload);
      emitLibraryEvent(eventName, payload);
    },
    setAppState(appState) {
      libraryMocks.AppState.activity.appState = appState;
      emitLibraryEvent('appStateDidChange', {app_state: appState});
    },
  };
}

/** Returns the mocked native layer and the real services on top of it. */
export function createServicesOnMocks() {
  const native = mockNativeLayer();
  const {createNativeServices} = require('../../../src/nativeWrapper/createNativeServices');
  return {native, services: createNativeServices()};
}

/** Returns an array that receives each value that `addListener` delivers. */
export function recordValues(addListener) {
  const values = [];
  addListener(value => {
    values.push(value);
  });
  return values;
}
