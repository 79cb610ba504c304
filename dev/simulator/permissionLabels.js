export const PERMISSION_LABELS = {
  bluetooth: 'Nearby devices',
  notifications: 'Notifications',
  location: 'Location',
  backgroundLocation: 'Location all the time',
  overlay: 'Display over other apps',
  unrestrictedBattery: 'Unrestricted battery use',
};
