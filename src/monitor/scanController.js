import {setConnection} from '../redux/actions';
import {selectDevice} from '../redux/selectors/devices';
import {selectScanConditions} from '../redux/selectors/monitoring';
import {clearFailure, reportFailure} from '../redux/slices/failures';
import {callService} from '../redux/thunks/callService';
import {refreshPhoneState} from '../redux/thunks/phone';
import {isAdvertisingDevice} from '../rules/device';
import {
  CONNECT_BURST_MS,
  DISCONNECT_SCAN_MS,
  MAX_SCAN_STARTS,
  SCAN_RESTART_MS,
  getQuotaDelayMs,
  getRetryDelayMs,
  getScanMode,
} from '../rules/scanMode';

/** Runs the one scan that getScanMode asks for, within Android's start quota. */
export function startScanController(context) {
  const {services, dispatch, getState, getMonotonicTime, createTimer, onServiceEvent, onAction, onChange} = context;
  const connectTimer = createTimer(requestUpdate);
  const disconnectTimer = createTimer(requestUpdate);
  const quotaTimer = createTimer(requestUpdate);
  const retryTimer = createTimer(requestUpdate);
  const restartTimer = createTimer(() => {
    failureCount = 0;
    requestUpdate();
  });
  let runningMode = 'off';
  let startTimes = [];
  let failureCount = 0;
  let lastUpdate = Promise.resolve();

  const selectMode = state =>
    getScanMode({
      ...selectScanConditions(state),
      hasJustConnected: connectTimer.isRunning(),
      hasJustDisconnected: disconnectTimer.isRunning(),
    });

  function handleFailure(error) {
    runningMode = 'off';
    failureCount += 1;
    restartTimer.cancel();
    retryTimer.start(getRetryDelayMs(failureCount));
    // A single failure is common while the adapter switches, and the retry hides it.
    if (failureCount > 1) {
      dispatch(reportFailure({operation: 'scan', reason: String(error)}));
    }
    dispatch(refreshPhoneState());
  }

  async function startScan(mode) {
    runningMode = mode;
    startTimes = [...startTimes, getMonotonicTime()].slice(-MAX_SCAN_STARTS);
    restartTimer.start(SCAN_RESTART_MS);
    try {
      await services.bleScanner.startScan(mode);
    } catch (error) {
      handleFailure(error);
    }
    if (runningMode === mode && 'scan' in getState().failures) {
      dispatch(clearFailure('scan'));
    }
  }

  async function stopScan() {
    if (runningMode === 'off' && failureCount === 0) {
      return;
    }
    runningMode = 'off';
    failureCount = 0;
    restartTimer.cancel();
    retryTimer.cancel();
    await dispatch(callService('scan', ({bleScanner}) => bleScanner.stopScan()));
  }

  async function updateScan() {
    const mode = selectMode(getState());
    if (mode === 'off') {
      await stopScan();
      return;
    }
    const isCurrent = mode === runningMode && restartTimer.isRunning();
    if (isCurrent || retryTimer.isRunning()) {
      return;
    }
    const quotaDelayMs = getQuotaDelayMs(startTimes, getMonotonicTime());
    if (quotaDelayMs > 0) {
      quotaTimer.start(quotaDelayMs);
    } else {
      await startScan(mode);
    }
  }

  // Deferring also merges the state changes of one event into one start.
  function requestUpdate() {
    lastUpdate = lastUpdate.then(updateScan);
  }

  onServiceEvent(services.bleScanner.addFailureListener, handleFailure);
  onAction(setConnection, ({deviceId, isConnected}) => {
    if (!isAdvertisingDevice(selectDevice(getState(), deviceId))) {
      return;
    }
    if (isConnected) {
      connectTimer.start(CONNECT_BURST_MS);
    } else {
      disconnectTimer.start(DISCONNECT_SCAN_MS);
    }
    requestUpdate();
  });
  onChange(state => Object.values(selectScanConditions(state)).join(), requestUpdate);
  requestUpdate();
}
