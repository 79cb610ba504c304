import {updatePhoneState} from '../slices/phone';
import {callService} from './callService';

const STATE_READERS = {
  grants: ({permissions}) => permissions.getGrants(),
  isBluetoothEnabled: ({bluetooth}) => bluetooth.isEnabled(),
  isScreenOn: ({screen}) => screen.isOn(),
  isPlaying: ({media}) => media.isPlaying(),
};

/** Reads the permissions and switches that can change while the app is in the background. */
export const refreshPhoneState = () => dispatch =>
  dispatch(
    callService('phoneState', async services => {
      // One failed read must not hold back the others.
      const outcomes = await Promise.allSettled(
        Object.entries(STATE_READERS).map(async ([field, readValue]) =>
          dispatch(updatePhoneState({[field]: await readValue(services)})),
        ),
      );
      const failure = outcomes.find(outcome => outcome.status === 'rejected');
      if (failure) {
        throw failure.reason;
      }
    }),
  );

/** Resolves to 'granted', 'denied' or 'blocked'. */
export const requestPermission = name => async dispatch => {
  const result = await dispatch(callService('permissions', ({permissions}) => permissions.request(name), 'blocked'));
  await dispatch(refreshPhoneState());
  return result;
};

export const openPermissionSettings = name =>
  callService('permissions', ({permissions}) => permissions.openSettings(name));

export const openBluetoothSettings = () => callService('permissions', ({bluetooth}) => bluetooth.openSettings());

export const enableBluetooth = () => callService('enableBluetooth', ({bluetooth}) => bluetooth.requestEnable());
