import {isAdvertisingDevice} from '../device';
import {runPhoneChecks} from './phoneChecks';
import {runSignalChecks} from './signalChecks';

function getConclusion(checks, device) {
  const findCheck = status => checks.find(check => check.status === status);
  if (findCheck('failed')) {
    return findCheck('failed').problem;
  }
  if (findCheck('checking')) {
    return 'checking';
  }
  if (!device.capabilities.splitBattery) {
    return isAdvertisingDevice(device) ? 'singleLevelModel' : 'systemLevelOnly';
  }
  return findCheck('warning')?.problem ?? 'working';
}

/**
 * `evidence` is `{device, grants, isBluetoothEnabled, monitoringStatus, diagnosis}`. Returns the ordered `checks`, each
 * `{id, status, problem}`, and one `conclusion`: the first failure, or else what the device reports. Battery
 * optimization is Android's default, so it is the conclusion only when nothing else needs explaining.
 */
export function createTroubleshootReport(evidence) {
  const phoneResults = runPhoneChecks(evidence);
  const signalResults = runSignalChecks(evidence, phoneResults.connection.status === 'passed');
  const checks = Object.entries({...phoneResults, ...signalResults}).map(([id, result]) => ({id, ...result}));
  return {checks, conclusion: getConclusion(checks, evidence.device)};
}
