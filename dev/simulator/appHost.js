import {createRuntime} from '../../src/createRuntime';
import {createEmitter} from '../fakes/emitter';

/**
 * Android's part in the app's life cycle: it starts the process for an Activity, a broadcast or a widget event.
 *
 * @param MapView The component that completes the phone's services.
 */
export const createAppHost = (phone, MapView, notifyChange) => {
  const runtimeCreations = createEmitter();
  let runtime = null;
  let hasMainActivity = false;
  let processCount = 0;
  // 'app', 'home' or 'widgetConfiguration'
  let foreground = 'home';

  const startProcess = () => {
    if (runtime === null) {
      runtime = createRuntime({...phone.services, MapView});
      processCount += 1;
      runtimeCreations.emit(runtime);
      runtime.start();
      notifyChange();
    }
    return runtime;
  };

  const updateVisibility = () => {
    phone.appState.setVisible(foreground !== 'home' && phone.screen.isOn());
    notifyChange();
  };

  const setForeground = nextForeground => {
    foreground = nextForeground;
    updateVisibility();
  };

  const openApp = () => {
    hasMainActivity = true;
    setForeground('app');
    startProcess();
  };

  const killProcess = () => {
    phone.killProcess();
    runtime = null;
    hasMainActivity = false;
    setForeground('home');
  };

  /** Another app's Activity covers this one until `action` ends. The app reads the phone's settings again on return. */
  const runInExternalActivity = async action => {
    phone.appState.setVisible(false);
    await action();
    updateVisibility();
  };

  const sendSystemEvent = event => startProcess().handleSystemEvent({...event, at: phone.clock.getTime()});

  phone.screen.addStateListener(updateVisibility);

  phone.links.addUrlListener(url => {
    if (!hasMainActivity) {
      phone.links.setInitialUrl(url);
    }
    openApp();
  });

  phone.bluetooth.addConnectionListener(({macAddress, isConnected}) => {
    if (phone.permissions.isGranted('bluetooth')) {
      // The manifest receiver's headless task runs after the listeners of a live process.
      phone.clock.setTimeout(() => sendSystemEvent({type: isConnected ? 'connect' : 'disconnect', macAddress}), 0);
    }
  });

  return {
    /** Null while the process is dead. */
    getRuntime: () => runtime,
    addRuntimeListener: runtimeCreations.addListener,
    getProcessCount: () => processCount,
    hasMainActivity: () => hasMainActivity,
    getForeground: () => foreground,
    setForeground,
    startProcess,
    openApp,
    goHome: () => setForeground('home'),
    runInExternalActivity,
    killProcess,
    restartProcess: () => {
      killProcess();
      openApp();
    },
    reboot: () => {
      killProcess();
      phone.notifications.getVisible().forEach(({id}) => phone.notifications.dismiss(id));
      return sendSystemEvent({type: 'boot'});
    },
    sendWidgetEvent: event => startProcess().handleWidgetEvent(event),
  };
};
