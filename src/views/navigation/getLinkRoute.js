const DEVICE_URL_PATTERN = /^earmark:\/\/(device|last-seen|find)\/([\w-]+)$/;
const ROUTE_NAMES = {device: 'DeviceDetail', 'last-seen': 'LastSeen', find: 'FindNearby'};

/** The inverse of createDeviceUrl. Returns `{name, params}`, or null for any other `url`. */
export function getLinkRoute(url) {
  const match = DEVICE_URL_PATTERN.exec(url);
  return match && {name: ROUTE_NAMES[match[1]], params: {deviceId: match[2]}};
}
