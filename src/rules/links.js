/** `screen` is 'device', 'last-seen' or 'find'. */
export const createDeviceUrl = (screen, deviceId) => `earmark://${screen}/${encodeURIComponent(deviceId)}`;
