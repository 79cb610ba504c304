import {getSessionDurationMs, isSessionOpen} from './sessions';
import {HOUR_MS, MINUTE_MS} from './time';

export const REQUIRED_SESSION_COUNT = 3;

const MIN_DURATION_MS = 15 * MINUTE_MS;
const MIN_DROP = 3;

const getDrop = session => session.startLevel - session.endLevel;
const sumValues = (sessions, getValue) => sessions.reduce((sum, session) => sum + getValue(session), 0);

/**
 * Returns `{sessionCount, percentPerHour}`. Until REQUIRED_SESSION_COUNT sessions qualify, `percentPerHour` is null
 * and `sessionCount` is the progress; afterwards it is the number of sessions in the rate.
 *
 * With `hasCoarseLevels` (10-point steps) a session with no visible drop still counts towards the rate. Leaving such
 * sessions out would turn a true 18 %/h into 30 %/h.
 */
export function getDrainRate(sessions, hasCoarseLevels) {
  const longSessions = sessions.filter(
    session => !isSessionOpen(session) && getSessionDurationMs(session) >= MIN_DURATION_MS,
  );
  const qualifyingSessions = longSessions.filter(session => getDrop(session) >= MIN_DROP);
  if (qualifyingSessions.length < REQUIRED_SESSION_COUNT) {
    return {sessionCount: qualifyingSessions.length, percentPerHour: null};
  }
  const rateSessions = hasCoarseLevels ? longSessions : qualifyingSessions;
  const hours = sumValues(rateSessions, getSessionDurationMs) / HOUR_MS;
  return {sessionCount: rateSessions.length, percentPerHour: sumValues(rateSessions, getDrop) / hours};
}

export const getRemainingMinutes = (level, percentPerHour) =>
  level === null || percentPerHour === null ? null : Math.round((level / percentPerHour) * 60);
