import {getAppleModel} from '../protocols/appleModels';

export const FINDER_BAND_LABELS = {
  searching: 'Searching…',
  veryClose: 'Very close',
  close: 'Close',
  nearby: 'Nearby',
  far: 'Far',
  notDetected: 'Not detected',
};

export const FORM_FACTOR_LABELS = {earbuds: 'Earbuds', headphones: 'Headphones'};

/** 'AirPods Pro', 'Fast Pair' or null, for a device or a frame. */
export const getModelName = ({protocol, modelId}) =>
  protocol === 'fastPair' ? 'Fast Pair' : (getAppleModel(modelId)?.name ?? null);

/** For each operation of callService, what to tell the user while its last call has failed. */
export const FAILURE_MESSAGES = {
  phoneState: "Earmark couldn't read the phone's settings. It will try again when you reopen it.",
  connections: "Earmark couldn't check which devices are connected. Try turning Bluetooth off and on.",
  scan: "The Bluetooth scan stopped. Earmark keeps trying; if levels don't return, turn Bluetooth off and on.",
  systemBattery: "Android didn't answer when asked for a battery level. Earmark will ask again.",
  enableBluetooth: "Earmark couldn't turn Bluetooth on. Turn it on in your phone's settings.",
  permissions: "Earmark couldn't open that request. You can change it in your phone's settings.",
  notifications: "A notification couldn't be shown. Check Earmark's notification settings.",
  service: "The monitoring notification couldn't be updated.",
  media: "Earmark couldn't pause or resume playback.",
  keepAwake: "Earmark couldn't keep the screen on. Tap it now and then, or the search will stop.",
  popup: "The battery popup couldn't be updated.",
  widgets: "A widget couldn't be updated. Earmark will try again with the next reading.",
  photos: "Earmark couldn't reach the popup photo in its storage.",
};
