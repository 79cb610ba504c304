import {createAttributionState} from '../rules/attribution';
import {createScheduler} from './createScheduler';

/** What every part of the monitor receives. */
export function createMonitorContext({services, store, listenerMiddleware}) {
  const {getMonotonicTime, runDueTimers, createTimer} = createScheduler(services.clock);
  const pendingTasks = new Set();

  return {
    services,
    dispatch: store.dispatch,
    getState: store.getState,
    attribution: createAttributionState(),
    getMonotonicTime,
    runDueTimers,
    createTimer,
    waitForDelay: delayMs => new Promise(resolve => createTimer(resolve).start(delayMs)),

    /** Subscribes through a service's `add...Listener` method, running late timers before each event. */
    onServiceEvent: (addListener, listener) =>
      addListener(event => {
        runDueTimers();
        return listener(event);
      }),

    /** Calls `listener(payload)` after the reducers have handled an action of `actionCreator`. */
    onAction: (actionCreator, listener) =>
      listenerMiddleware.startListening({actionCreator, effect: action => listener(action.payload)}),

    /** Calls `listener(value)` whenever the result of `selector` has another identity. */
    onChange(selector, listener) {
      let previousValue = selector(store.getState());
      store.subscribe(() => {
        const value = selector(store.getState());
        if (value !== previousValue) {
          previousValue = value;
          listener(value);
        }
      });
    },

    /** Keeps the headless task, and so its wake lock, until `task` has resolved. */
    async trackTask(task) {
      pendingTasks.add(task);
      await task;
      pendingTasks.delete(task);
    },

    waitForTasks: () => Promise.all([...pendingTasks]),
  };
}
