import {HOUR_MS, MINUTE_MS, toIsoString} from './time';

const MIN_SESSION_MS = MINUTE_MS;
// Beyond this silence the drain is unknown. Android reports a system level only when it changes, which can take hours.
const MAX_SILENCE_MS = {advert: 30 * MINUTE_MS, system: 4 * HOUR_MS};

export const isSessionOpen = session => session.end === null;

export const getSessionDurationMs = session => Date.parse(session.end) - Date.parse(session.start);

function isContinuous(session, time) {
  const silenceMs = time - Date.parse(session.lastReadingAt);
  return silenceMs >= 0 && silenceMs <= MAX_SILENCE_MS[session.source];
}

function closeSession(session, time) {
  const end = time !== null && isContinuous(session, time) ? toIsoString(time) : session.lastReadingAt;
  const closedSession = {...session, end, endLevel: session.lastLevel};
  return getSessionDurationMs(closedSession) >= MIN_SESSION_MS ? [closedSession] : [];
}

/** Ends the open session at `time`, or at its last reading if `time` is null. Returns `sessions` if none is open. */
export function endOpenSession(sessions, time) {
  if (!sessions.some(isSessionOpen)) {
    return sessions;
  }
  return sessions.flatMap(session => (isSessionOpen(session) ? closeSession(session, time) : session));
}

const canContinue = (session, activeLevel, time) =>
  activeLevel.level <= session.lastLevel &&
  activeLevel.source === session.source &&
  activeLevel.componentKeys.join() === session.componentKeys.join() &&
  isContinuous(session, time);

/** Applies the `activeLevel` of a connected device. `id` is used if a session starts. */
export function applyActiveLevel(sessions, {id, deviceId, activeLevel, time}) {
  if (activeLevel === null) {
    return endOpenSession(sessions, time);
  }
  const {level, componentKeys, source} = activeLevel;
  const progress = {lastLevel: level, lastReadingAt: toIsoString(time)};
  const openSession = sessions.find(isSessionOpen);
  if (openSession && canContinue(openSession, activeLevel, time)) {
    return sessions.map(session => (session === openSession ? {...session, ...progress} : session));
  }
  return [
    ...endOpenSession(sessions, time),
    {
      id,
      deviceId,
      start: toIsoString(time),
      end: null,
      startLevel: level,
      endLevel: null,
      componentKeys,
      source,
      ...progress,
    },
  ];
}
