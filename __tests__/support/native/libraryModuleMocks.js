import {randomBytes} from 'node:crypto';

export const ANDROID_API_LEVEL = 36;
export const DOCUMENT_DIRECTORY = '/data/user/0/app.earmark/files';
const NOTIFEE_SERVICE_TASK_KEY = 'app.notifee.foreground-service-headless-task';

const WINDOW_METRICS = {frame: {x: 0, y: 0, width: 390, height: 844}, insets: {top: 24, right: 0, bottom: 24, left: 0}};

const createAsyncMock = (result = null) => jest.fn(async () => result);
const EVENT_EMITTER_METHODS = {addListener: () => {}, removeListeners: () => {}};

const createAsyncStorageMock = storedItems => ({
  multiGet: jest.fn((keys, callback) =>
    callback(
      null,
      keys.map(key => [key, storedItems.get(key) ?? null]),
    ),
  ),
  multiSet: jest.fn((entries, callback) => {
    entries.forEach(([key, text]) => storedItems.set(key, text));
    callback();
  }),
  multiRemove: (keys, callback) => {
    keys.forEach(key => storedItems.delete(key));
    callback();
  },
  getAllKeys: callback => callback(null, [...storedItems.keys()]),
});

function createAppStateMock() {
  const activity = {appState: 'background'};
  return {
    ...EVENT_EMITTER_METHODS,
    activity,
    getConstants: () => ({initialAppState: activity.appState}),
    getCurrentAppState: callback => callback({app_state: activity.appState}),
  };
}

function createPermissionsMock(permissionStatuses) {
  const getStatus = permission => permissionStatuses[permission.replace('android.permission.', '')] ?? 'granted';
  const getStatuses = async permissions => Object.fromEntries(permissions.map(name => [name, getStatus(name)]));
  return {
    check: async permission => getStatus(permission),
    checkMultiple: getStatuses,
    request: jest.fn(async permission => getStatus(permission)),
    requestMultiple: jest.fn(getStatuses),
    openSettings: createAsyncMock(true),
  };
}

function createNotifeeMock(runHeadlessTask) {
  const displayedNotifications = new Map();
  const service = {task: null};
  return {
    ...EVENT_EMITTER_METHODS,
    ANDROID_API_LEVEL,
    displayedNotifications,
    service,
    createChannels: createAsyncMock(),
    displayNotification: jest.fn(async notification => {
      displayedNotifications.set(notification.id, notification);
      if (notification.android.asForegroundService) {
        service.task ??= runHeadlessTask(NOTIFEE_SERVICE_TASK_KEY, {notification});
      }
    }),
    getDisplayedNotifications: async () =>
      [...displayedNotifications].map(([id, notification]) => ({id, notification})),
    cancelAllNotificationsWithIds: async ids => ids.forEach(id => displayedNotifications.delete(id)),
    getInitialNotification: createAsyncMock(),
    stopForegroundService: jest.fn(async () => {
      service.task = null;
    }),
  };
}

/** The native halves of React Native and the libraries, with the method names and results of their Android source. */
export const createLibraryModuleMocks = ({storedItems, permissionStatuses, runHeadlessTask}) => ({
  AndroidWidget: {
    createPreview: createAsyncMock({base64Image: 'iVBORw0KGgo=', clickableAreas: [], collectionAreas: []}),
    drawWidgetById: jest.fn(),
    finishWidgetConfiguration: jest.fn(),
    getWidgetInfo: createAsyncMock([]),
    requestPinWidget: createAsyncMock(true),
  },
  AppState: createAppStateMock(),
  BlePlx: {
    ...EVENT_EMITTER_METHODS,
    ScanEvent: 'ScanEvent',
    StateChangeEvent: 'StateChangeEvent',
    createClient: () => {},
    state: createAsyncMock('PoweredOn'),
    startDeviceScan: createAsyncMock(),
    stopDeviceScan: createAsyncMock(),
  },
  ImagePicker: {launchImageLibrary: jest.fn()},
  IntentAndroid: {getInitialURL: createAsyncMock(), openURL: createAsyncMock(true)},
  NotifeeApiModule: createNotifeeMock(runHeadlessTask),
  RNCAsyncStorage: createAsyncStorageMock(storedItems),
  RNCImageCropPicker: {openCropper: jest.fn(), clean: createAsyncMock()},
  RNCSafeAreaContext: {getConstants: () => ({initialWindowMetrics: WINDOW_METRICS})},
  RNFSManager: {
    ...EVENT_EMITTER_METHODS,
    RNFSDocumentDirectoryPath: DOCUMENT_DIRECTORY,
    copyFile: createAsyncMock(),
    exists: createAsyncMock(true),
    unlink: createAsyncMock(),
  },
  RNFusedLocation: {...EVENT_EMITTER_METHODS, getCurrentPosition: jest.fn()},
  RNGetRandomValues: {getRandomBase64: byteLength => randomBytes(byteLength).toString('base64')},
  RNPermissions: createPermissionsMock(permissionStatuses),
  Vibration: {vibrate: jest.fn()},
});
