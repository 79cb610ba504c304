const TREND_MIN_DB = 3;
const WEAKEST_RSSI = -95;
const STRONGEST_RSSI = -45;

const BANDS = [
  {band: 'veryClose', minRssi: -55},
  {band: 'close', minRssi: -67},
  {band: 'nearby', minRssi: -79},
  {band: 'far', minRssi: -Infinity},
];

export const getAverageRssi = samples => Math.round(samples.reduce((sum, {rssi}) => sum + rssi, 0) / samples.length);

export const getBand = averageRssi => BANDS.find(({minRssi}) => averageRssi >= minRssi).band;

/** 0 for the weakest usable signal and 1 for the strongest. */
export const getStrength = averageRssi =>
  Math.min(1, Math.max(0, (averageRssi - WEAKEST_RSSI) / (STRONGEST_RSSI - WEAKEST_RSSI)));

export function getTrend(earlierRssi, averageRssi) {
  if (Math.abs(averageRssi - earlierRssi) < TREND_MIN_DB) {
    return 'steady';
  }
  return averageRssi > earlierRssi ? 'stronger' : 'weaker';
}

/** From 2 s at the weakest signal to 250 ms at the strongest. */
export const getPulseIntervalMs = strength => Math.round(2000 - 1750 * strength);
