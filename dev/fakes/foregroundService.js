import {createEmitter} from './emitter';

export const createFakeForegroundService = ({reportEffect, permissions}) => {
  const stopActions = createEmitter();
  let notification = null;
  let isStartRefused = false;

  const isRunning = () => notification !== null;

  const show = nextNotification => {
    permissions.assertGranted('bluetooth');
    if (nextNotification.usesLocation) {
      permissions.assertGranted('location');
    }
    if (isStartRefused && !isRunning()) {
      throw new Error('The service start failed with ForegroundServiceStartNotAllowedException.');
    }
    const effectType = isRunning() ? 'serviceUpdated' : 'serviceStarted';
    notification = nextNotification;
    reportEffect(effectType, {notification});
  };

  const stop = () => {
    if (isRunning()) {
      notification = null;
      reportEffect('serviceStopped');
    }
  };

  return {
    service: {show, stop, addStopActionListener: stopActions.addListener},
    controls: {
      isRunning,
      getNotification: () => notification,
      isStartRefused: () => isStartRefused,
      /** A running service can still update its notification. */
      setStartRefused: isRefused => {
        isStartRefused = isRefused;
      },
      /** Resolves when the app's listeners have finished. */
      pressStop: () => Promise.all(isRunning() ? stopActions.emit() : []),
    },
    handleProcessDeath: stop,
  };
};
