import {flushPromises} from './flushPromises';

export const DEFAULT_START_TIME = Date.UTC(2027, 0, 4, 8);

/** Timers run on uptime, which excludes CPU suspend and is independent of the wall clock, as on Android. */
export const createVirtualClock = (startTime = DEFAULT_START_TIME) => {
  // Sorted by dueUptimeMs, then by creation.
  const timers = [];
  let nextHandle = 1;
  let uptimeMs = 0;
  let suspendedMs = 0;
  let wallClockOffsetMs = startTime;

  const getElapsedTime = () => uptimeMs + suspendedMs;

  return {
    getTime: () => wallClockOffsetMs + getElapsedTime(),
    /** Milliseconds since creation, including suspend and excluding wall clock jumps. */
    getElapsedTime,
    getTimerCount: () => timers.length,

    setTimeout: (callback, delayMs = 0) => {
      const timer = {handle: nextHandle++, callback, dueUptimeMs: uptimeMs + (delayMs > 0 ? delayMs : 0)};
      const index = timers.findIndex(other => other.dueUptimeMs > timer.dueUptimeMs);
      timers.splice(index === -1 ? timers.length : index, 0, timer);
      return timer.handle;
    },

    clearTimeout: handle => {
      const index = timers.findIndex(timer => timer.handle === handle);
      if (index !== -1) {
        timers.splice(index, 1);
      }
    },

    /** Runs the due timers in order. Promise chains settle before the first timer and after each one. */
    advance: async (durationMs = 0) => {
      const endUptimeMs = uptimeMs + durationMs;
      await flushPromises();
      while (timers.length > 0 && timers[0].dueUptimeMs <= endUptimeMs) {
        const {callback, dueUptimeMs} = timers.shift();
        uptimeMs = Math.max(uptimeMs, dueUptimeMs);
        callback();
        await flushPromises();
      }
      uptimeMs = Math.max(uptimeMs, endUptimeMs);
    },

    /** A wall clock jump. Timers keep their remaining delay. */
    setTime: time => {
      wallClockOffsetMs = time - getElapsedTime();
    },

    /** CPU suspend: time passes while timers stall. */
    sleep: durationMs => {
      suspendedMs += durationMs;
    },
  };
};
