import {BLOCKED, PASSED, createFailure, createWarning} from './checkResults';

const MONITORING_RESULTS = {
  running: PASSED,
  stopped: createFailure('monitoringStopped'),
  refused: createFailure('monitoringRefused'),
  unavailable: BLOCKED,
};

function checkIfReady(isReady, isPassed, problem) {
  if (!isReady) {
    return BLOCKED;
  }
  return isPassed ? PASSED : createFailure(problem);
}

/** The checks that need no scan, by id and in order. */
export const runPhoneChecks = ({device, grants, isBluetoothEnabled, monitoringStatus}) => ({
  permission: grants.bluetooth ? PASSED : createFailure('permissionDenied'),
  bluetooth: checkIfReady(grants.bluetooth, isBluetoothEnabled, 'bluetoothOff'),
  monitoring: MONITORING_RESULTS[monitoringStatus],
  batteryOptimization: grants.unrestrictedBattery ? PASSED : createWarning('batteryOptimized'),
  connection: checkIfReady(grants.bluetooth && isBluetoothEnabled, device.connected, 'disconnected'),
});
