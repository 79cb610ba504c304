import {configureStore} from '@reduxjs/toolkit';
import alertStates from './slices/alertStates';
import batteries from './slices/batteries';
import clock from './slices/clock';
import devices from './slices/devices';
import diagnosis from './slices/diagnosis';
import discovery from './slices/discovery';
import failures from './slices/failures';
import finder from './slices/finder';
import identification from './slices/identification';
import lastSeen from './slices/lastSeen';
import monitoring from './slices/monitoring';
import phone from './slices/phone';
import readings from './slices/readings';
import sessions from './slices/sessions';
import settings from './slices/settings';
import storageStatus from './slices/storageStatus';
import widgets from './slices/widgets';

const reducer = {
  alertStates,
  batteries,
  clock,
  devices,
  diagnosis,
  discovery,
  failures,
  finder,
  identification,
  lastSeen,
  monitoring,
  phone,
  readings,
  sessions,
  settings,
  storageStatus,
  widgets,
};

/** Thunks receive `{services, storage}`. `listenerMiddleware` is how the monitor observes actions. */
export const createStore = ({services, storage, listenerMiddleware}) =>
  configureStore({
    reducer,
    // Both checks walk a week of readings on every dispatch.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {services, storage}},
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware),
    devTools: false,
  });
