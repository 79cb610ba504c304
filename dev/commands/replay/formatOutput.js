import {selectBattery, selectRemainingMinutes} from '../../../src/redux/selectors/battery';
import {selectDevices} from '../../../src/redux/selectors/devices';
import {selectDrainRate, selectReadings, selectSessions} from '../../../src/redux/selectors/history';
import {selectLastSeen} from '../../../src/redux/selectors/lastSeen';
import {selectClock} from '../../../src/redux/selectors/phone';
import {selectFinder} from '../../../src/redux/selectors/search';
import {COMPONENT_KEYS, getComponentState} from '../../../src/rules/battery';
import {isSessionOpen} from '../../../src/rules/sessions';
import {FINDER_BAND_LABELS} from '../../../src/text/labels';

const mapComponents = getValue => Object.fromEntries(COMPONENT_KEYS.map(key => [key, getValue(key)]));
const omitDetails = () => ({});

// A replayed device's id is its address.
const EFFECT_FORMATTERS = {
  notification: ({notification}) => ({macAddress: notification.deviceId, kind: notification.kind}),
  popupShown: ({model}) => ({macAddress: model.device.deviceId, style: model.style, theme: model.theme}),
  popupHidden: omitDetails,
  mediaPause: omitDetails,
  mediaPlay: omitDetails,
  locationRequested: omitDetails,
  widgetRendered: ({model: {widgetId, device, status}}) => ({
    widgetId,
    levels: mapComponents(key => device?.components.find(component => component.key === key)?.level ?? null),
    isStale: device?.isStale ?? false,
    isDeviceRemoved: status === 'deviceRemoved',
  }),
  scanMode: ({mode}) => ({mode}),
  storageWrite: ({text}) => ({byteCount: Buffer.byteLength(text)}),
};

export const EFFECT_TYPES = Object.keys(EFFECT_FORMATTERS);

export const formatEffect = (effect, startTime) => ({
  atMs: effect.at - startTime,
  type: effect.type,
  ...EFFECT_FORMATTERS[effect.type](effect),
});

function formatDevice(state, {id, connected}) {
  const lastSeen = selectLastSeen(state, id);
  return {
    isConnected: connected,
    readingCount: selectReadings(state, id).length,
    sessionCount: selectSessions(state, id).filter(session => !isSessionOpen(session)).length,
    ...mapComponents(key => {
      const {receivedAt, ...component} = getComponentState(selectBattery(state, id)[key], selectClock(state).time);
      return component;
    }),
    remainingMinutes: selectRemainingMinutes(state, id),
    drainPercentPerHour: selectDrainRate(state, id).percentPerHour,
    lastSeen: lastSeen && {lat: lastSeen.lat, lon: lastSeen.lon, accuracyM: lastSeen.accuracyM, at: lastSeen.at},
  };
}

export function formatSnapshot(state, atMs) {
  const finder = selectFinder(state);
  return {
    atMs,
    finderBand: finder.status === 'running' ? FINDER_BAND_LABELS[finder.band] : null,
    devices: Object.fromEntries(selectDevices(state).map(device => [device.macAddress, formatDevice(state, device)])),
  };
}
