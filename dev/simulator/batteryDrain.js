export const DRAIN_STEP_MS = 3 * 60 * 1000;
const CHARGE_POINTS_PER_STEP = 4;

const addPoints = (level, points) => (level === null ? null : Math.min(100, Math.max(0, level + points)));

/** Returns the levels after DRAIN_STEP_MS: a bud outside the case loses 20 %/h, and one inside charges from it. */
export const getDrainedLevels = (state, isConnected) => {
  const isCharging = side => state[`${side}Position`] === 'case' && state[side] < 100 && state.case > 0;
  const getBudLevel = side =>
    state[`${side}Position`] === 'case'
      ? addPoints(state[side], isCharging(side) ? CHARGE_POINTS_PER_STEP : 0)
      : addPoints(state[side], -1);
  const caseLoss = isCharging('left') || isCharging('right') ? 1 : 0;
  return {
    left: getBudLevel('left'),
    right: getBudLevel('right'),
    case: addPoints(state.case, state.caseCharging ? CHARGE_POINTS_PER_STEP : -caseLoss),
    single: addPoints(state.single, isConnected ? -1 : 0),
  };
};
