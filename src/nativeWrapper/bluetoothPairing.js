import {NativeModules} from 'react-native';
import {addNativeListener} from './support/addNativeListener';
import {rejectAfterTimeout} from './support/rejectAfterTimeout';

// BluetoothDevice.BOND_* constants.
const BOND_NONE = 10;
const BOND_BONDED = 12;

// BluetoothDevice.UNBOND_REASON_* constants: AUTH_REJECTED, AUTH_CANCELED, REMOTE_AUTH_CANCELED and REMOVED.
const REFUSAL_REASONS = [2, 3, 8, 9];

// Android ends an unanswered pairing after about 30 s. This timeout covers a lost broadcast.
const PAIRING_TIMEOUT_MS = 90000;

export async function pairDevice(macAddress) {
  const {EarmarkBluetooth} = NativeModules;
  let removeListener;
  const pairingResult = new Promise(resolve => {
    removeListener = addNativeListener('earmarkBondState', event => {
      if (event.macAddress === macAddress && event.bondState === BOND_BONDED) {
        resolve('paired');
      } else if (event.macAddress === macAddress && event.bondState === BOND_NONE) {
        resolve(REFUSAL_REASONS.includes(event.reason) ? 'refused' : 'failed');
      }
    });
  });

  try {
    const bondState = await EarmarkBluetooth.getBondState(macAddress);
    if (bondState === BOND_BONDED) {
      return 'paired';
    }
    if (bondState === BOND_NONE && !(await EarmarkBluetooth.createBond(macAddress))) {
      return 'failed';
    }
    return await rejectAfterTimeout(pairingResult, PAIRING_TIMEOUT_MS, 'pairDevice').catch(() => 'failed');
  } finally {
    removeListener();
  }
}
