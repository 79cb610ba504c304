import {BleManager} from 'react-native-ble-plx';
import {createAppState} from './appState';
import {createBleScanner} from './bleScanner';
import {createBluetooth} from './bluetooth';
import {createClock} from './clock';
import {createForegroundService} from './foregroundService';
import {createKeyValueStore} from './keyValueStore';
import {createLinks} from './links';
import {createLocation} from './location';
import MapView from './MapView';
import {createMedia} from './media';
import {createNotifeeClient} from './notifeeClient';
import {createNotifications} from './notifications';
import {createOverlay} from './overlay';
import {createPermissions} from './permissions';
import {createPhotos} from './photos';
import {createScreen} from './screen';
import {createSystemBattery} from './systemBattery';
import {createVibration} from './vibration';
import {createWidgets} from './widgets';

/** Returns the services of docs/services.md. It also registers notifee's headless tasks, so call it once. */
export function createNativeServices() {
  const bleManager = new BleManager();
  const notifeeClient = createNotifeeClient();
  const appState = createAppState();
  const permissions = createPermissions();

  return {
    appState,
    bleScanner: createBleScanner(bleManager),
    bluetooth: createBluetooth(bleManager),
    clock: createClock(),
    foregroundService: createForegroundService({notifeeClient, permissions, appState}),
    keyValueStore: createKeyValueStore(),
    links: createLinks(notifeeClient),
    location: createLocation(),
    media: createMedia(),
    notifications: createNotifications(notifeeClient),
    overlay: createOverlay(),
    permissions,
    photos: createPhotos(),
    screen: createScreen(),
    systemBattery: createSystemBattery(),
    vibration: createVibration(),
    widgets: createWidgets(),
    MapView,
  };
}
