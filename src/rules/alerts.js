import {getActiveLevel} from './activeLevel';
import {getComponentState} from './battery';

export const MIN_LOW_THRESHOLD = 5;
export const MAX_LOW_THRESHOLD = 50;

const REARM_MARGIN = 10;
const CASE_FULL_REARM_LEVEL = 95;

/** For each alert kind, whether it is armed. An alert disarms when it fires. */
export const INITIAL_ALERT_STATE = {lowBattery: true, caseFull: true, lowCase: true};

const NO_CONDITION = {isMet: false, rearms: false};

function getLowBatteryCondition(battery, {lowEnabled, lowThreshold}, time) {
  const activeLevel = getActiveLevel(battery, time);
  if (activeLevel === null) {
    return NO_CONDITION;
  }
  const {level, componentKeys} = activeLevel;
  const lowKeys = componentKeys.filter(
    key => battery[key].level <= lowThreshold && !getComponentState(battery[key], time).isStale,
  );
  return {isMet: lowEnabled && lowKeys.length > 0, rearms: level > lowThreshold + REARM_MARGIN, componentKeys: lowKeys};
}

function getCaseConditions(battery, {caseFullEnabled, lowCaseEnabled, lowThreshold}, time) {
  const {level, isCharging, isStale} = getComponentState(battery.case, time);
  if (level === null || isStale) {
    return {caseFull: NO_CONDITION, lowCase: NO_CONDITION};
  }
  return {
    caseFull: {
      isMet: caseFullEnabled && isCharging && level === 100,
      rearms: level <= CASE_FULL_REARM_LEVEL,
      componentKeys: ['case'],
    },
    lowCase: {
      isMet: lowCaseEnabled && !isCharging && level <= lowThreshold,
      rearms: level > lowThreshold + REARM_MARGIN,
      componentKeys: ['case'],
    },
  };
}

/** Returns the `alerts` to send, each `{kind, componentKeys}`, and the disarmed kinds that re-arm. */
export function evaluateAlerts(alertState, battery, alertSettings, time) {
  const conditions = Object.entries({
    lowBattery: getLowBatteryCondition(battery, alertSettings, time),
    ...getCaseConditions(battery, alertSettings, time),
  });
  return {
    alerts: conditions
      .filter(([kind, {isMet}]) => alertState[kind] && isMet)
      .map(([kind, {componentKeys}]) => ({kind, componentKeys})),
    rearmedKinds: conditions.filter(([kind, {rearms}]) => !alertState[kind] && rearms).map(([kind]) => kind),
  };
}
