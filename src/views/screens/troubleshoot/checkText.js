import {formatLevel} from '../../../text/formatLevels';
import {CONCLUSIONS} from './conclusions';

export const CHECK_TITLES = {
  permission: 'Nearby devices permission',
  bluetooth: 'Bluetooth',
  monitoring: 'Monitoring',
  batteryOptimization: 'Battery optimization',
  connection: 'Connection',
  anyAdvertisement: 'Any Bluetooth broadcasts',
  modelAdvertisement: 'Broadcasts from this model',
  similarPairs: 'Similar pairs nearby',
  modelId: 'Model',
  systemLevel: 'Level reported to your phone',
};

const getPassedSummaries = ({similarPairCount, systemLevel}, modelName) => ({
  permission: 'Allowed',
  bluetooth: 'On',
  monitoring: 'Running',
  batteryOptimization: 'Off for Earmark',
  connection: 'Connected',
  anyAdvertisement: 'Arriving',
  modelAdvertisement: 'Arriving',
  similarPairs: similarPairCount > 1 ? `${similarPairCount - 1} nearby, told apart from yours` : 'None',
  modelId: modelName,
  systemLevel: formatLevel(systemLevel),
});

const PENDING_SUMMARIES = {
  checking: 'Listening…',
  blocked: 'Waiting for the steps above',
  notApplicable: 'Not needed',
};

/** The state of one check in a few words. */
export function summarizeCheck({id, status, problem}, diagnosis, modelName) {
  if (problem !== null) {
    return CONCLUSIONS[problem].summary;
  }
  return status === 'passed' ? getPassedSummaries(diagnosis, modelName)[id] : PENDING_SUMMARIES[status];
}
