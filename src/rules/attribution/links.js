// A link moves the senders of a new pair into an older one. It is a guess, so it keeps what is needed to undo it.
import {SECOND_MS} from '../time';
import {hasChargingBud, haveEqualLevels} from './continuity';
import {addToPair, removeFromPair} from './tracking';

/** Worn earbuds can be silent for this long without having changed their address. */
export const LINK_DELAY_MS = 20 * SECOND_MS;
// Two buds that both advertise report a change at slightly different times.
const SECOND_BUD_CONFLICT_COUNT = 5;
// An unlinked bud that stays silent may only have handed the sending back. Once forgotten, it can be linked as new.
const UNLINKED_BUD_TIMEOUT_MS = 8 * SECOND_MS;

function moveSender(tracker, sender, pair, link) {
  removeFromPair(tracker, sender);
  addToPair(tracker, sender, pair);
  sender.link = link;
}

/** isSecondBud means that both pairs are expected to go on advertising; otherwise newPair succeeds oldPair. */
export function linkPairs(tracker, oldPair, newPair, {isSecondBud = false} = {}) {
  const allowedConflictCount = isSecondBud ? SECOND_BUD_CONFLICT_COUNT : 0;
  newPair.senders.forEach(sender =>
    moveSender(tracker, sender, oldPair, {originalPair: newPair, allowedConflictCount, comparedFrameCount: 0}),
  );
}

const haveSameSide = (first, second) => first.lastFrame.senderSide === second.lastFrame.senderSide;

/** While both buds are worn only one of them advertises, so two such senders are two pairs even if they agree. */
const canBothBudsSend = (first, second) =>
  (hasChargingBud(first) || first.wornCount === 0 || first.wornCount === 1) &&
  first.leftInEar === second.leftInEar &&
  first.rightInEar === second.rightInEar &&
  haveEqualLevels(first, second);

/** Returns whether the link survives the comparison of the two senders' latest frames. */
function verifyLink(olderSender, linkedSender) {
  const {link, lastFrame, frameCount} = linkedSender;
  // A bud has one address at a time.
  if (haveSameSide(olderSender, linkedSender)) {
    return false;
  }
  if (canBothBudsSend(olderSender.lastFrame, lastFrame)) {
    link.allowedConflictCount = SECOND_BUD_CONFLICT_COUNT;
  } else if (frameCount > link.comparedFrameCount) {
    // Each frame counts once: a bud that has stopped advertising is out of date, not in conflict.
    link.allowedConflictCount -= 1;
  }
  link.comparedFrameCount = frameCount;
  return link.allowedConflictCount >= 0;
}

/** Checks the latest frame of sender against the senders that were linked to its pair after it. */
export function undoDisprovedLinks(tracker, sender) {
  const {senders} = sender.pair;
  for (let index = senders.indexOf(sender) + 1; index < senders.length; index += 1) {
    const linkedSender = senders[index];
    if (linkedSender.link !== null && !verifyLink(sender, linkedSender)) {
      moveSender(tracker, linkedSender, linkedSender.link.originalPair, null);
      if (!haveSameSide(sender, linkedSender)) {
        linkedSender.expiryTime = sender.lastTime + UNLINKED_BUD_TIMEOUT_MS;
      }
    }
  }
}
