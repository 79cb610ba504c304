// A link moves the senders of a new pair into an older one. It is a guess, so it keeps what is needed to undo it.
import {SECOND_MS} from '../time';
import {haveEqualLevels} from './continuity';
import {addToPair, removeFromPair} from './tracking';

/** Worn earbuds can be silent for this long without having changed their address. */
export const LINK_DELAY_MS = 20 * SECOND_MS;
// Two buds that both advertise report a change at slightly different times.
const MAX_DISAGREEMENT_MS = 10 * SECOND_MS;

function moveSender(tracker, sender, pair, link) {
  removeFromPair(tracker, sender);
  addToPair(tracker, sender, pair);
  sender.link = link;
}

/** agreementTime is when both pairs last reported the same state, if they did. */
export function linkPairs(tracker, oldPair, newPair, agreementTime = -Infinity) {
  newPair.senders.forEach(sender => moveSender(tracker, sender, oldPair, {originalPair: newPair, agreementTime}));
}

function isLinkDisproved(olderSender, linkedSender) {
  const olderFrame = olderSender.lastFrame;
  const linkedFrame = linkedSender.lastFrame;
  // A bud has one address at a time.
  if (olderFrame.senderSide === linkedFrame.senderSide) {
    return true;
  }
  if (olderFrame.wornCount === linkedFrame.wornCount && haveEqualLevels(olderFrame, linkedFrame)) {
    linkedSender.link.agreementTime = olderSender.lastTime;
  }
  return olderSender.lastTime - linkedSender.link.agreementTime > MAX_DISAGREEMENT_MS;
}

/** Checks the latest frame of sender against the senders that were linked to its pair after it. */
export function undoDisprovedLinks(tracker, sender) {
  const {senders} = sender.pair;
  for (let index = senders.indexOf(sender) + 1; index < senders.length; index += 1) {
    const linkedSender = senders[index];
    if (linkedSender.link !== null && isLinkDisproved(sender, linkedSender)) {
      moveSender(tracker, linkedSender, linkedSender.link.originalPair, null);
    }
  }
}
