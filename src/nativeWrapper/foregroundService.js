import {createTaskQueue} from './support/createTaskQueue';
import {rejectAfterTimeout} from './support/rejectAfterTimeout';

const START_TIMEOUT_MS = 10000;

/** Registers the service's runner, so it must be called while index.js is evaluated. */
export function createForegroundService({notifeeClient, permissions, appState}) {
  const enqueue = createTaskQueue();
  let handleRunnerStart = null;
  let finishRunner = null;
  // Pending from start to stop, so a runner that begins after its start timed out ends at once.
  let runnerResult = Promise.resolve();
  // `{title, body, hasLocationType}` while the service runs.
  let shownContent = null;

  // The runner is a headless task. While its promise is pending, JavaScript timers run without an Activity.
  notifeeClient.registerServiceRunner(() => {
    handleRunnerStart?.();
    return runnerResult;
  });

  // Android 14 throws if the type is added from the background without background location. A service that already
  // has the type keeps it, because it could not be added again until the app is opened.
  const canHaveLocationType = grants =>
    grants.location && (appState.isVisible() || grants.backgroundLocation || shownContent?.hasLocationType === true);

  const stop = async () => {
    finishRunner?.();
    shownContent = null;
    await notifeeClient.stopService();
  };

  const start = async content => {
    const runnerStart = new Promise(resolve => {
      handleRunnerStart = resolve;
    });
    runnerResult = new Promise(resolve => {
      finishRunner = resolve;
    });
    await notifeeClient.displayServiceNotification(content);
    try {
      await rejectAfterTimeout(runnerStart, START_TIMEOUT_MS, 'The foreground service start');
    } catch (error) {
      await stop();
      throw error;
    }
  };

  const show = async ({title, body, usesLocation}) => {
    const grants = await permissions.getGrants();
    if (!grants.bluetooth) {
      throw new Error('A connectedDevice foreground service requires the bluetooth permission.');
    }
    const content = {title, body, hasLocationType: Boolean(usesLocation) && canHaveLocationType(grants)};
    await (shownContent ? notifeeClient.displayServiceNotification(content) : start(content));
    shownContent = content;
  };

  return {
    show: content => enqueue(() => show(content)),
    stop: () => enqueue(stop),
    addStopActionListener: notifeeClient.addStopActionListener,
  };
}
