import {createListenerMiddleware} from '@reduxjs/toolkit';
import {createMonitorContext} from './monitor/createMonitorContext';
import {startMonitor} from './monitor/startMonitor';
import {selectStorageStatus, selectStoredTables} from './redux/selectors/storage';
import {updateStorageStatus} from './redux/slices/storageStatus';
import {createStore} from './redux/store';
import {loadHistory, loadMainData} from './redux/thunks/storage';
import {createStorage} from './storage/createStorage';

/** Builds the store and the monitor that the screens and the headless tasks share. See docs/services.md. */
export function createRuntime(services) {
  const listenerMiddleware = createListenerMiddleware();
  const storage = createStorage({keyValueStore: services.keyValueStore, onFlushed: updateWriteStatus});
  const store = createStore({services, storage, listenerMiddleware: listenerMiddleware.middleware});
  let launchPromise = null;

  function updateWriteStatus({hasFailed}) {
    if (hasFailed !== selectStorageStatus(store.getState()).hasWriteFailure) {
      store.dispatch(updateStorageStatus({hasWriteFailure: hasFailed}));
    }
  }

  /** Resolves to the monitor, or to null if the stored keys cannot be listed; the next call then tries again. */
  async function launch() {
    store.dispatch(updateStorageStatus({loadStatus: 'loading'}));
    const openResult = await storage.open().catch(() => null);
    if (openResult === null) {
      launchPromise = null;
      store.dispatch(updateStorageStatus({loadStatus: 'failed'}));
      return null;
    }
    await store.dispatch(loadMainData());
    store.subscribe(() => storage.saveTables(selectStoredTables(store.getState())));
    const monitor = await startMonitor(createMonitorContext({services, store, listenerMiddleware}));
    store.dispatch(updateStorageStatus({...openResult, loadStatus: 'ready'}));
    store.dispatch(loadHistory());
    return monitor;
  }

  const getMonitor = () => (launchPromise ??= launch());

  async function runHeadlessTask(handleEvent) {
    const monitor = await getMonitor();
    if (monitor !== null) {
      await handleEvent(monitor);
      await storage.flush();
    }
  }

  return {
    store,
    services,
    async start() {
      await getMonitor();
    },
    handleSystemEvent: event => runHeadlessTask(monitor => monitor.handleSystemEvent(event)),
    handleWidgetEvent: event => runHeadlessTask(monitor => monitor.handleWidgetEvent(event)),
  };
}
