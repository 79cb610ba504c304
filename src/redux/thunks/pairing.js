import {getFormFactorFromDeviceClass, getProtocolFromUuids, isAudioDeviceClass} from '../../protocols/classifyDevice';
import {selectDiscovery} from '../selectors/search';
import {mergeDiscoveryResults, updateDiscovery} from '../slices/discovery';
import {callService} from './callService';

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
          // AirPods declare the headphones class, and most Apple models are earbuds.
          formFactor: getProtocolFromUuids(uuids) === 'apple' ? 'earbuds' : getFormFactorFromDeviceClass(deviceClass),
          uuidProtocol: getProtocolFromUuids(uuids),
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
    dispatch(updateDiscovery({status: 'finished', remainingSeconds: 0}));
    // Pairing still works, only more slowly, if the cancel fails.
    await Promise.allSettled([bluetooth.cancelDiscovery()]);
    const outcome = await bluetooth.pairDevice(macAddress).catch(() => 'failed');
    if (outcome !== 'paired') {
      return {outcome, bondedDevice: null};
    }
    await dispatch(loadBondedDevices());
    return {outcome, bondedDevice: {...result, ...selectDiscovery(getState()).results[macAddress], isBonded: true}};
  };
