// The links that cannot wait for LINK_DELAY_MS, because a popup or a pause depends on them.
import {SECOND_MS} from '../time';
import {
  canContinuePair,
  getLinkCost,
  getRssiDifference,
  hasChargingBud,
  haveEqualLevels,
  isSameProduct,
} from './continuity';
import {LINK_DELAY_MS, linkPairs} from './links';
import {getPairs, getSilenceMs} from './tracking';

const MAX_BUD_RSSI_DIFFERENCE = 15;
/** A case advertises several times a second, so this much silence means that it has stopped. */
export const CASE_SILENCE_MS = 2 * SECOND_MS;

const isOnlySenderWorn = frame =>
  frame.wornCount === 1 && (frame.senderSide === 'left' ? frame.leftInEar : frame.rightInEar);

const isOppositeBud = (previous, sender) =>
  previous.lastFrame.senderSide !== sender.lastFrame.senderSide &&
  getRssiDifference(previous, sender) <= MAX_BUD_RSSI_DIFFERENCE &&
  isSameProduct(previous.lastFrame, sender.lastFrame) &&
  haveEqualLevels(previous.lastFrame, sender.lastFrame);

/** While a bud is in the case, both buds advertise, each from its own address. */
const isSecondBud = (pair, sender) =>
  hasChargingBud(pair.latestSender.lastFrame) &&
  pair !== sender.pair &&
  pair.senders.some(previous => isOppositeBud(previous, sender)) &&
  pair.senders.every(
    previous => previous.lastFrame.senderSide !== sender.lastFrame.senderSide || previous.lastTime <= sender.firstTime,
  );

/** When the sending bud leaves the ear, the one that is still worn takes over. */
const isSenderChange = (pair, sender) => isOnlySenderWorn(sender.lastFrame) && isOppositeBud(pair.latestSender, sender);

/** Closing and opening the lid can change both addresses. */
const isReopenedCase = (pair, sender) =>
  sender.lastFrame.lidOpen &&
  pair.latestSender.lastFrame.lidOpen !== null &&
  getSilenceMs(pair, sender.lastTime) >= CASE_SILENCE_MS;

function findLowestCostPair(tracker, sender, canLink) {
  const pairs = getPairs(tracker).filter(pair => canLink(pair, sender));
  const costs = pairs.map(pair => getLinkCost(pair, sender));
  return pairs[costs.indexOf(Math.min(...costs))];
}

function linkSecondBud(tracker, sender) {
  const pair = hasChargingBud(sender.lastFrame) && findLowestCostPair(tracker, sender, isSecondBud);
  if (pair) {
    linkPairs(tracker, pair, sender.pair, {isSecondBud: true});
  }
}

function linkSuccessor(tracker, sender) {
  const canBeSuccessor = sender.lastFrame.lidOpen || isOnlySenderWorn(sender.lastFrame);
  const pair = canBeSuccessor && findLowestCostPair(tracker, sender, canContinuePair);
  if (pair && (isSenderChange(pair, sender) || isReopenedCase(pair, sender))) {
    linkPairs(tracker, pair, sender.pair);
  }
}

const isNewAndUnlinked = sender =>
  sender.lastTime - sender.firstTime < LINK_DELAY_MS && sender.pair.senders[0] === sender;

/**
 * Runs for each frame of a new sender, since the pairs that it could continue drop out as they are heard again.
 * A pair for which isSelected(pair) is true is never moved into another.
 */
export function linkImmediately(tracker, sender, isSelected) {
  if (isNewAndUnlinked(sender) && !isSelected(sender.pair)) {
    linkSecondBud(tracker, sender);
    if (isNewAndUnlinked(sender)) {
      linkSuccessor(tracker, sender);
    }
  }
}
