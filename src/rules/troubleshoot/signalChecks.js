import {isAdvertisingDevice, isIdentified} from '../device';
import {
  BLOCKED,
  CHECKING,
  NOT_APPLICABLE,
  PASSED,
  createFailure,
  createWarning,
  deferUntilListened,
} from './checkResults';

// The frames of an unidentified device are attributed before they are trusted, and give no level until then.
const isReceivingLevels = (device, diagnosis) => diagnosis.hasAttributedAdvertisement && isIdentified(device);

const createResults = (anyAdvertisement, modelAdvertisement, similarPairs, modelId) => ({
  anyAdvertisement,
  modelAdvertisement,
  similarPairs,
  modelId,
});

const createUniformResults = result => createResults(result, result, result, result);

function checkAdvertisements(device, diagnosis) {
  if (isReceivingLevels(device, diagnosis)) {
    return createUniformResults(PASSED);
  }
  const pendingResult = deferUntilListened(diagnosis, BLOCKED);
  const modelIdResult = isIdentified(device) ? PASSED : pendingResult;
  const deferFailure = problem => deferUntilListened(diagnosis, createFailure(problem));

  if (!diagnosis.hasAnyAdvertisement) {
    return createResults(deferFailure('noAdvertisements'), pendingResult, pendingResult, modelIdResult);
  }
  // Every known Apple model matches an unidentified device, so strangers' pairs must not hide an unknown model id.
  if (!isIdentified(device) && diagnosis.unknownHeader !== null) {
    return createResults(PASSED, PASSED, NOT_APPLICABLE, deferFailure('unknownModel'));
  }
  if (!diagnosis.hasModelAdvertisement) {
    return createResults(PASSED, deferFailure('modelSilent'), pendingResult, modelIdResult);
  }
  const pairProblem = diagnosis.similarPairCount > 1 ? 'similarPairs' : 'unconfirmedPair';
  return createResults(PASSED, PASSED, deferFailure(pairProblem), modelIdResult);
}

function checkSystemLevel(device, diagnosis) {
  if (diagnosis.systemLevel !== null) {
    return PASSED;
  }
  if (isReceivingLevels(device, diagnosis)) {
    return NOT_APPLICABLE;
  }
  if (!diagnosis.hasListened) {
    return CHECKING;
  }
  return isAdvertisingDevice(device) ? createWarning('noSystemLevel') : createFailure('noSystemLevel');
}

/** The checks of what a connected device sends, by id and in order. */
export function runSignalChecks({device, diagnosis}, isConnected) {
  const getAdvertisementResults = () =>
    isConnected ? checkAdvertisements(device, diagnosis) : createUniformResults(BLOCKED);
  return {
    ...(isAdvertisingDevice(device) ? getAdvertisementResults() : createUniformResults(NOT_APPLICABLE)),
    systemLevel: isConnected ? checkSystemLevel(device, diagnosis) : BLOCKED,
  };
}
