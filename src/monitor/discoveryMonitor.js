import {getFormFactorFromDeviceClass, isAudioDeviceClass} from '../protocols/classifyDevice';
import {selectCanUseBluetooth} from '../redux/selectors/phone';
import {selectDiscovery} from '../redux/selectors/search';
import {DISCOVERY_DURATION_MS, mergeDiscoveryResults, startDiscovery, updateDiscovery} from '../redux/slices/discovery';
import {callService} from '../redux/thunks/callService';
import {loadBondedDevices} from '../redux/thunks/pairing';
import {SECOND_MS} from '../rules/time';

// Keeps a discovery that ends at once from restarting in a tight loop.
const RESTART_DELAY_MS = SECOND_MS / 2;

/** Runs the scan of Add Device. Android ends a Classic discovery after about 12 s, so it is restarted. */
export function startDiscoveryMonitor(context) {
  const {services, dispatch, getState, getMonotonicTime, createTimer, onServiceEvent, onAction, onChange} = context;
  const {bluetooth} = services;
  const countdownTimer = createTimer(updateCountdown);
  const restartTimer = createTimer(runDiscovery);
  let endTime = null;

  const selectIsScanning = state => selectDiscovery(state).status === 'scanning';
  const selectIsOpen = state => selectDiscovery(state).status !== 'idle';
  const finishScan = status => selectIsScanning(getState()) && dispatch(updateDiscovery({status, remainingSeconds: 0}));

  function runDiscovery() {
    bluetooth.startDiscovery().catch(() => finishScan('failed'));
  }

  function updateCountdown() {
    const remainingSeconds = Math.ceil((endTime - getMonotonicTime()) / SECOND_MS);
    if (remainingSeconds > 0) {
      countdownTimer.start(SECOND_MS);
      dispatch(updateDiscovery({remainingSeconds}));
    } else {
      finishScan('finished');
    }
  }

  onAction(startDiscovery, () => {
    if (!selectCanUseBluetooth(getState())) {
      finishScan('finished');
      return;
    }
    endTime = getMonotonicTime() + DISCOVERY_DURATION_MS;
    countdownTimer.start(SECOND_MS);
    dispatch(loadBondedDevices());
    runDiscovery();
  });
  onChange(selectIsScanning, isScanning => {
    if (!isScanning) {
      countdownTimer.cancel();
      restartTimer.cancel();
      if (selectCanUseBluetooth(getState())) {
        dispatch(callService('connections', () => bluetooth.cancelDiscovery()));
      }
    }
  });
  onChange(selectCanUseBluetooth, canUseBluetooth => {
    if (!canUseBluetooth) {
      finishScan('finished');
    } else if (selectIsOpen(getState())) {
      dispatch(startDiscovery());
    }
  });

  onServiceEvent(bluetooth.addDiscoveryListener, result => {
    if (selectIsScanning(getState()) && isAudioDeviceClass(result.deviceClass)) {
      dispatch(mergeDiscoveryResults([{...result, formFactor: getFormFactorFromDeviceClass(result.deviceClass)}]));
    }
  });
  onServiceEvent(
    bluetooth.addDiscoveryEndListener,
    () => selectIsScanning(getState()) && restartTimer.start(RESTART_DELAY_MS),
  );
  onServiceEvent(bluetooth.addConnectionListener, () => selectIsOpen(getState()) && dispatch(loadBondedDevices()));
}
