import {classifyBondedDevice, isAudioDeviceClass} from '../../protocols/classifyDevice';
import {selectDiscovery} from '../selectors/search';
import {mergeDiscoveryResults, stopDiscovery} from '../slices/discovery';
import {callService} from './callService';

/** Resolves to classifyBondedDevice's result, or to null if the device is not bonded or Bluetooth is off. */
export const readClassification = macAddress =>
  callService(
    'connections',
    async ({bluetooth}) => {
      const bondedDevice = (await bluetooth.getBondedDevices()).find(device => device.macAddress === macAddress);
      return bondedDevice ? classifyBondedDevice(bondedDevice) : null;
    },
    null,
  );

/** Adds the bonded audio devices to the discovery results. */
export const loadBondedDevices = () => dispatch =>
  dispatch(
    callService('connections', async ({bluetooth}) => {
      const [bondedDevices, connectedAddresses] = await Promise.all([
        bluetooth.getBondedDevices(),
        bluetooth.getConnectedAddresses(),
      ]);
      const results = bondedDevices
        .map(({macAddress, name, deviceClass, uuids}) => ({
          macAddress,
          name,
          deviceClass,
          ...classifyBondedDevice({deviceClass, uuids}),
          isBonded: true,
          isConnected: connectedAddresses.includes(macAddress),
        }))
        .filter(result => isAudioDeviceClass(result.deviceClass) || result.isConnected);
      dispatch(mergeDiscoveryResults(results));
    }),
  );

/**
 * Ends the discovery, which would slow pairing down, and runs system pairing for a discovery result. Resolves to
 * `{outcome, bondedDevice}`: 'paired', 'refused' or 'failed', and the result as it is afterwards.
 */
export const pairDevice =
  result =>
  async (dispatch, getState, {services: {bluetooth}}) => {
    const {macAddress} = result;
    dispatch(stopDiscovery());
    // Pairing still works, only more slowly, if the cancel fails.
    await Promise.allSettled([bluetooth.cancelDiscovery()]);
    const outcome = await bluetooth.pairDevice(macAddress).catch(() => 'failed');
    if (outcome !== 'paired') {
      return {outcome, bondedDevice: null};
    }
    await dispatch(loadBondedDevices());
    return {outcome, bondedDevice: {...result, ...selectDiscovery(getState()).results[macAddress], isBonded: true}};
  };
