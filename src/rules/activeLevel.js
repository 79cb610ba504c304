import {BUD_KEYS, hasRecentAdvert} from './battery';

/** Whether the system level stands in for the buds of a split device that has stopped advertising. */
export const isSystemLevelActive = (battery, time) =>
  battery.singleSource === 'system' && battery.single.receivedAt > battery.advertAt && !hasRecentAdvert(battery, time);

function getKnownKeys(battery, time) {
  const keys = battery.singleSource === 'advert' || isSystemLevelActive(battery, time) ? ['single'] : BUD_KEYS;
  return keys.filter(key => battery[key].level !== null);
}

const getLowestLevel = (battery, keys) => Math.min(...keys.map(key => battery[key].level));

/**
 * The level that drives sessions and the low alert: the lowest among the components that are discharging.
 * Returns null when there is none, otherwise `{level, componentKeys, source}`.
 */
export function getActiveLevel(battery, time) {
  const componentKeys = getKnownKeys(battery, time).filter(key => !battery[key].isCharging);
  if (componentKeys.length === 0) {
    return null;
  }
  const source = componentKeys.includes('single') ? battery.singleSource : 'advert';
  return {level: getLowestLevel(battery, componentKeys), componentKeys, source};
}

/** The level that the estimate starts from: the active level, or the lowest one while everything charges. */
export function getEstimateLevel(battery, time) {
  const knownKeys = getKnownKeys(battery, time);
  return getActiveLevel(battery, time)?.level ?? (knownKeys.length > 0 ? getLowestLevel(battery, knownKeys) : null);
}
