import {PERMISSION_NAMES} from '../fakes/permissions';
import {createSampleItems} from '../sampleData/createSampleItems';
import {POSITIONS} from './positions';

// A snapshot is the JSON-serializable part of a simulator: what survives a reload of the preview.

const createGrants = isGranted => Object.fromEntries(PERMISSION_NAMES.map(name => [name, isGranted]));

export const createFreshSnapshot = () => ({
  storedItems: [],
  grants: createGrants(false),
  isBluetoothEnabled: true,
  fix: POSITIONS['Large city'],
  photoUris: [],
  placedWidgets: [],
  deviceStates: {},
});

export const createSampleSnapshot = time => ({
  ...createFreshSnapshot(),
  storedItems: [...createSampleItems({time})],
  grants: createGrants(true),
});

export const captureSnapshot = ({phone, devices}) => ({
  storedItems: [...phone.keyValueStore.getItems()],
  grants: phone.permissions.getGrants(),
  isBluetoothEnabled: phone.bluetooth.isEnabled(),
  fix: phone.location.getFix(),
  photoUris: phone.photos.getUris(),
  placedWidgets: phone.widgets.getPlacedWidgets(),
  deviceStates: Object.fromEntries(Object.entries(devices).map(([key, device]) => [key, device.getState()])),
});
