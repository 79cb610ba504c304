/** Each session as `{start, end}` in ms. The open one ends at its last reading, and none ends after `time`. */
export const getListeningPeriods = (sessions, time) =>
  sessions.map(session => ({
    start: Date.parse(session.start),
    end: Math.min(Date.parse(session.end ?? session.lastReadingAt), time),
  }));

const getOverlapMs = (first, second) =>
  Math.max(0, Math.min(first.end, second.end) - Math.max(first.start, second.start));

export const getListeningMs = (periods, day) => periods.reduce((sum, period) => sum + getOverlapMs(period, day), 0);
