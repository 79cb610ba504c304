// A case that is opened next to the phone is the best evidence of ownership that exists without the pairing keys.
import {SECOND_MS} from '../time';
import {CASE_SILENCE_MS} from './immediateLinks';
import {acceptsFrame, canTakePair, confirmPair} from './source';
import {getSilenceMs, isNearOpenCase} from './tracking';

const WORN_SILENCE_MS = 10 * SECOND_MS;

function hasPairFallenSilent({pair, device}, sender) {
  const isInUse = device.connected && pair.latestSender.lastFrame.wornCount > 0;
  return (
    pair.latestSender.lastTime <= sender.firstTime &&
    getSilenceMs(pair, sender.lastTime) >= (isInUse ? WORN_SILENCE_MS : CASE_SILENCE_MS)
  );
}

const canConfirm = (sources, source, sender) =>
  acceptsFrame(sources, source, sender.lastFrame, sender.lastTime) &&
  canTakePair(sources, source, sender.pair) &&
  (!source.isConfirmed || hasPairFallenSilent(source, sender));

const isWearingOtherPair = ({pair, device}, sender) =>
  device.connected && pair !== null && pair !== sender.pair && pair.latestSender.lastFrame.wornCount === 2;

/** A case with a bud in it is unlikely to belong to a device whose buds are both worn, if another device fits. */
function findEligibleSources(sources, sender) {
  const matchingSources = sources.filter(source => canConfirm(sources, source, sender));
  const idleSources = matchingSources.filter(source => !isWearingOtherPair(source, sender));
  const hasOwner = sources.some(source => source.pair === sender.pair);
  return idleSources.length > 0 || hasOwner ? idleSources : matchingSources;
}

export function selectByOpenCase(sources, sender) {
  if (!isNearOpenCase(sender)) {
    return;
  }
  const eligibleSources = findEligibleSources(sources, sender);
  const connectedSources = eligibleSources.filter(source => source.device.connected);
  const preferredSources = connectedSources.length > 0 ? connectedSources : eligibleSources;
  // Between two saved devices of one model, only a connection can decide.
  if (preferredSources.length === 1) {
    const [source] = preferredSources;
    const replacedPair = source.isConfirmed ? source.pair : null;
    confirmPair(sources, source, sender.pair);
    source.replacedPair = replacedPair;
  }
}

/** A replaced pair that is heard again had not fallen silent, so the open case was someone else's. */
export function restoreReplacedPair(sources, pair) {
  const source = sources.find(({replacedPair}) => replacedPair === pair);
  if (source && canTakePair(sources, source, pair)) {
    confirmPair(sources, source, pair);
  }
}
