/**
 * Android stalls timers while the CPU is suspended. Each timer therefore has a due time too, and runDueTimers, which
 * precedes every service event, runs the ones that are late.
 */
export function createScheduler(clock) {
  const runningTimers = new Set();
  let earliestDueTime = Infinity;
  let previousClockTime = clock.getTime();
  let offsetMs = 0;

  /** The clock's time plus every amount by which it was set back. For timeouts; never stored. */
  function getMonotonicTime() {
    const clockTime = clock.getTime();
    offsetMs += Math.max(0, previousClockTime - clockTime);
    previousClockTime = clockTime;
    return clockTime + offsetMs;
  }

  function cancelTimer(timer) {
    if (runningTimers.delete(timer)) {
      clock.clearTimeout(timer.handle);
    }
  }

  function runTimer(timer) {
    cancelTimer(timer);
    timer.callback();
  }

  function runDueTimers() {
    const time = getMonotonicTime();
    if (time < earliestDueTime) {
      return;
    }
    const timers = [...runningTimers].sort((first, second) => first.dueTime - second.dueTime);
    timers.forEach(timer => {
      // An earlier callback may have cancelled or restarted this timer.
      if (runningTimers.has(timer) && timer.dueTime <= time) {
        runTimer(timer);
      }
    });
    earliestDueTime = Math.min(...[...runningTimers].map(timer => timer.dueTime));
  }

  /** `start` replaces the timer's pending run, if any. */
  function createTimer(callback) {
    const timer = {callback, dueTime: null, handle: null};
    return {
      start(delayMs) {
        cancelTimer(timer);
        timer.dueTime = getMonotonicTime() + delayMs;
        timer.handle = clock.setTimeout(() => runTimer(timer), delayMs);
        runningTimers.add(timer);
        earliestDueTime = Math.min(earliestDueTime, timer.dueTime);
      },
      cancel: () => cancelTimer(timer),
      isRunning: () => runningTimers.has(timer),
    };
  }

  return {getMonotonicTime, runDueTimers, createTimer};
}
