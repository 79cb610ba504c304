const ALLOWED_LABELS = {grantedLabel: 'Allowed', deniedLabel: 'Not allowed'};

/** `name` is a key of selectGrants. The absence of an `isRequired` permission is shown as a warning. */
export const PERMISSION_ROWS = [
  {
    ...ALLOWED_LABELS,
    name: 'bluetooth',
    icon: 'bluetooth',
    title: 'Nearby devices',
    description: 'For battery levels and Find Nearby',
    isRequired: true,
  },
  {
    ...ALLOWED_LABELS,
    name: 'notifications',
    icon: 'bell-outline',
    title: 'Notifications',
    description: 'For battery and left-behind alerts',
    isRequired: true,
  },
  {
    ...ALLOWED_LABELS,
    name: 'overlay',
    icon: 'dock-bottom',
    title: 'Display over other apps',
    description: 'For the battery popup',
  },
  {
    ...ALLOWED_LABELS,
    name: 'location',
    icon: 'map-marker-outline',
    title: 'Location',
    description: 'For last seen, only at a disconnection',
  },
];

/** Android offers this only after the location permission. */
export const BACKGROUND_LOCATION_ROW = {
  ...ALLOWED_LABELS,
  name: 'backgroundLocation',
  icon: 'crosshairs-gps',
  title: 'Location all the time',
  description: 'For last seen after your phone restarts',
};

export const BATTERY_OPTIMIZATION_ROW = {
  name: 'unrestrictedBattery',
  icon: 'battery-heart-outline',
  title: 'Battery optimization',
  description: 'While it is on, Android may stop monitoring',
  grantedLabel: 'Off for Earmark',
  deniedLabel: 'On for Earmark',
  isRequired: true,
};
