export const setClockInterval = (clock, callback, intervalMs) => {
  const runAndRepeat = () => {
    clock.setTimeout(runAndRepeat, intervalMs);
    callback();
  };
  clock.setTimeout(runAndRepeat, intervalMs);
};
