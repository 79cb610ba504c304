/** Returns '25 m', '1.2 km' or '340 km'. */
export function formatDistance(distanceM) {
  const roundedM = Math.round(distanceM);
  if (roundedM < 1000) {
    return `${roundedM} m`;
  }
  return `${Number((roundedM / 1000).toFixed(roundedM < 10000 ? 1 : 0))} km`;
}
