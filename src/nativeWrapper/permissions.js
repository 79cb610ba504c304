import {NativeModules} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

const {ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN} =
  PERMISSIONS.ANDROID;

function combineStatuses(statuses) {
  if (statuses.every(status => status === RESULTS.GRANTED)) {
    return 'granted';
  }
  return statuses.includes(RESULTS.BLOCKED) ? 'blocked' : 'denied';
}

/** Asks for `required` and `optional` in one dialog. Only `required` decides the result. */
function createRuntimePermission(required, optional = []) {
  const combineRequired = statuses => combineStatuses(required.map(permission => statuses[permission]));
  return {
    isGranted: async () => combineRequired(await checkMultiple(required)) === 'granted',
    request: async () => combineRequired(await requestMultiple([...required, ...optional])),
    openSettings: () => openSettings('application'),
  };
}

/** A permission that has no dialog. The caller reads the result when the app is visible again. */
const createSettingsPermission = (isGranted, openSettingsPage) => ({
  isGranted,
  async request() {
    await openSettingsPage();
    return 'denied';
  },
  openSettings: openSettingsPage,
});

export function createPermissions() {
  const {EarmarkSystemSettings} = NativeModules;
  const permissionsByName = {
    bluetooth: createRuntimePermission([BLUETOOTH_SCAN, BLUETOOTH_CONNECT]),
    notifications: {
      isGranted: async () => (await checkNotifications()).status === RESULTS.GRANTED,
      request: async () => combineStatuses([(await requestNotifications()).status]),
      openSettings: () => openSettings('notifications'),
    },
    location: createRuntimePermission([ACCESS_COARSE_LOCATION], [ACCESS_FINE_LOCATION]),
    backgroundLocation: createRuntimePermission([ACCESS_BACKGROUND_LOCATION]),
    overlay: createSettingsPermission(
      () => EarmarkSystemSettings.canDrawOverlays(),
      () => EarmarkSystemSettings.openOverlaySettings(),
    ),
    unrestrictedBattery: createSettingsPermission(
      () => EarmarkSystemSettings.isIgnoringBatteryOptimizations(),
      () => EarmarkSystemSettings.openBatteryOptimizationSettings(),
    ),
  };

  const getPermission = name => {
    if (!(name in permissionsByName)) {
      throw new Error(`Unknown permission name "${name}".`);
    }
    return permissionsByName[name];
  };

  return {
    async getGrants() {
      const readEntry = async name => [name, await getPermission(name).isGranted()];
      return Object.fromEntries(await Promise.all(Object.keys(permissionsByName).map(readEntry)));
    },
    async request(name) {
      const permission = getPermission(name);
      return (await permission.isGranted()) ? 'granted' : permission.request();
    },
    openSettings: async name => getPermission(name).openSettings(),
  };
}
