// Follows address rotation: matches the pairs that have fallen silent with the senders that appeared since.
import {canContinuePair, getLinkCost} from './continuity';
import {LINK_DELAY_MS, linkPairs} from './links';
import {getPairs, getSilenceMs} from './tracking';

function findPossibleLinks(pairs, selectedPairs, time) {
  const silentPairs = pairs.filter(pair => getSilenceMs(pair, time) >= LINK_DELAY_MS);
  const earliestSilenceTime = Math.min(...silentPairs.map(pair => pair.latestSender.lastTime));
  const newPairs = pairs.filter(
    pair => pair.senders[0].firstTime >= earliestSilenceTime && !selectedPairs.includes(pair),
  );
  return silentPairs.flatMap(oldPair =>
    newPairs
      .filter(newPair => canContinuePair(oldPair, newPair.senders[0]))
      .map(newPair => ({oldPair, newPair, cost: getLinkCost(oldPair, newPair.senders[0])})),
  );
}

/** Assigns the lowest costs first. None of selectedPairs is moved into another pair. */
export function linkRotatedAddresses(tracker, selectedPairs, time) {
  const links = findPossibleLinks(getPairs(tracker), selectedPairs, time);
  const assignedPairs = new Set();
  links.sort((first, second) => first.cost - second.cost);
  links.forEach(({oldPair, newPair}) => {
    if (assignedPairs.has(oldPair) || assignedPairs.has(newPair)) {
      return;
    }
    // A sender that is too new to link still keeps a worse one from taking its pair.
    assignedPairs.add(oldPair).add(newPair);
    if (newPair.latestSender.lastTime - newPair.senders[0].firstTime >= LINK_DELAY_MS) {
      linkPairs(tracker, oldPair, newPair);
    }
  });
}
