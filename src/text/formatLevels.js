import {formatAge, formatDuration} from './formatTime';

export const COMPONENT_LABELS = {left: 'Left', right: 'Right', case: 'Case', single: 'Battery'};

export const formatLevel = level => (level === null ? '—' : `${level}%`);

export const formatPhoneReportedLevel = level => `Phone reports ${formatLevel(level)}`;

/** From an hour up the time is rounded to 5 min, since '14 h 1 min' claims more than an estimate knows. */
export const formatEstimatedDuration = minutes => formatDuration(minutes < 60 ? minutes : 5 * Math.round(minutes / 5));

export const formatEstimate = remainingMinutes => `About ${formatEstimatedDuration(remainingMinutes)} left`;

/** The caption of a tile: 'updated just now', 'stale, 2 h ago', 'was 60%, 40 min ago' or 'no reading yet'. */
export function formatComponentCaption({level, lastKnownLevel, isStale, receivedAt}, time) {
  if (receivedAt === null) {
    return 'no reading yet';
  }
  const age = formatAge(receivedAt, time);
  if (level === null) {
    return `was ${lastKnownLevel}%, ${age}`;
  }
  return isStale ? `stale, ${age}` : `updated ${age}`;
}

/** For TalkBack and notifications: 'Case 40% charging', 'Left 80% stale' or 'Case unknown'. */
export function describeComponent({label, level, isCharging, isStale}) {
  if (level === null) {
    return `${label} unknown`;
  }
  return [label, formatLevel(level), isCharging && 'charging', isStale && 'stale'].filter(Boolean).join(' ');
}

/** 'Left was in the case, right was out, 40%'. The level is the lowest among the buds that were out, or of both. */
export function describeBudStates({left, right}) {
  const describePosition = bud => (bud.isInCase ? 'in the case' : 'out');
  const positions =
    left.isInCase === right.isInCase
      ? `Both were ${left.isInCase ? 'in' : 'out of'} the case`
      : `Left was ${describePosition(left)}, right was ${describePosition(right)}`;
  const levels = [left, right]
    .filter(bud => bud.level !== null && (!bud.isInCase || left.isInCase === right.isInCase))
    .map(bud => bud.level);
  return levels.length > 0 ? `${positions}, ${formatLevel(Math.min(...levels))}` : positions;
}
