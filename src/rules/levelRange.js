const LOW_MAX_LEVEL = 20;
const MEDIUM_MAX_LEVEL = 40;

/** Returns 'low', 'medium' or 'high', which are also the keys of a palette's level colors. */
export function getLevelRange(level) {
  if (level <= LOW_MAX_LEVEL) {
    return 'low';
  }
  return level <= MEDIUM_MAX_LEVEL ? 'medium' : 'high';
}
