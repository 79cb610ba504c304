const TICK_INTERVAL_MS = 50;
const MAX_STEP_MS = 60000;

/** Advances a virtual clock with the computer's. A longer gap than MAX_STEP_MS is a suspend. Returns a stop function. */
export const followRealTime = clock => {
  let lastTickTime = Date.now();
  let isAdvancing = false;

  const intervalId = setInterval(() => {
    if (isAdvancing) {
      return;
    }
    const elapsedMs = Math.max(0, Date.now() - lastTickTime);
    const stepMs = Math.min(elapsedMs, MAX_STEP_MS);
    lastTickTime = Date.now();
    isAdvancing = true;
    clock.sleep(elapsedMs - stepMs);
    clock.advance(stepMs).finally(() => {
      isAdvancing = false;
    });
  }, TICK_INTERVAL_MS);

  return () => clearInterval(intervalId);
};
