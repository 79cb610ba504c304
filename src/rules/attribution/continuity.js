// Whether a new sender can be the same earbuds as a known pair, and how well it fits.
import {HOUR_MS, SECOND_MS} from '../time';
import {NEAR_RSSI, PAIR_TIMEOUT_MS} from './tracking';

const COMPONENTS = [
  {levelKey: 'left', chargingKey: 'leftCharging'},
  {levelKey: 'right', chargingKey: 'rightCharging'},
  {levelKey: 'case', chargingKey: 'caseCharging'},
  {levelKey: 'single', chargingKey: 'singleCharging'},
];
const LEVEL_TOLERANCES = {apple: 10, fastPair: 5};
const MAX_DRAIN_PER_HOUR = 30;
const MAX_CHARGE_PER_HOUR = 360;
const MAX_RSSI_DIFFERENCE = 25;

// Costs are in dB of RSSI difference.
const LEVEL_CHANGE_COST = 10;
const SIDE_CHANGE_COST = 15;
const GAP_COST_PER_SECOND = 0.5;

export const isSameProduct = (first, second) =>
  first.protocol === second.protocol && first.modelId === second.modelId && first.color === second.color;

export const hasChargingBud = frame => frame.leftCharging || frame.rightCharging;

export const getRssiDifference = (first, second) => Math.abs(first.meanRssi - second.meanRssi);

const getSharedComponents = (first, second) =>
  COMPONENTS.filter(({levelKey}) => first[levelKey] !== null && second[levelKey] !== null);

const countChangedLevels = (first, second) =>
  getSharedComponents(first, second).filter(({levelKey}) => first[levelKey] !== second[levelKey]).length;

/** A level that only one of the frames carries is ignored: one bud may not know the case level. */
export const haveEqualLevels = (first, second) =>
  getSharedComponents(first, second).length > 0 && countChangedLevels(first, second) === 0;

function canLevelsFollow(oldFrame, newFrame, gapMs) {
  const tolerance = LEVEL_TOLERANCES[newFrame.protocol];
  const maxFall = tolerance + (MAX_DRAIN_PER_HOUR * gapMs) / HOUR_MS;
  const maxRise = tolerance + (MAX_CHARGE_PER_HOUR * gapMs) / HOUR_MS;
  const components = getSharedComponents(oldFrame, newFrame);
  return (
    components.length > 0 &&
    components.every(({levelKey, chargingKey}) => {
      const change = newFrame[levelKey] - oldFrame[levelKey];
      const isCharging = oldFrame[chargingKey] || newFrame[chargingKey];
      return change >= -maxFall && change <= (isCharging ? maxRise : 0);
    })
  );
}

// Fast Pair earbuds can be silent for hours and their frames name no model, so nearly any levels would fit by then.
const isDistantFastPairSender = (sender, gapMs) =>
  sender.firstFrame.protocol === 'fastPair' && gapMs > PAIR_TIMEOUT_MS && sender.meanRssi < NEAR_RSSI;

export function canContinuePair(pair, sender) {
  const previous = pair.latestSender;
  const gapMs = sender.firstTime - previous.lastTime;
  return (
    gapMs >= 0 &&
    pair !== sender.pair &&
    isSameProduct(previous.lastFrame, sender.firstFrame) &&
    getRssiDifference(previous, sender) <= MAX_RSSI_DIFFERENCE &&
    !isDistantFastPairSender(sender, gapMs) &&
    canLevelsFollow(previous.lastFrame, sender.firstFrame, gapMs)
  );
}

/** Lower is better. */
export function getLinkCost(pair, sender) {
  const previous = pair.latestSender;
  const gapMs = Math.min(Math.max(sender.firstTime - previous.lastTime, 0), PAIR_TIMEOUT_MS);
  return (
    getRssiDifference(previous, sender) +
    LEVEL_CHANGE_COST * countChangedLevels(previous.lastFrame, sender.firstFrame) +
    (previous.lastFrame.senderSide === sender.firstFrame.senderSide ? 0 : SIDE_CHANGE_COST) +
    (GAP_COST_PER_SECOND * gapMs) / SECOND_MS
  );
}
