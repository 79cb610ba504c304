import {captureSnapshot} from '../../simulator/snapshots';

const STORAGE_KEY = 'earmark-preview';
const SAVE_INTERVAL_MS = 2000;

/** Returns `{snapshot, clockOffsetMs}`, or null before the first visit. */
export const loadSavedState = () => JSON.parse(window.localStorage.getItem(STORAGE_KEY));

/** Saves the simulator to localStorage after the app writes and when the page unloads. Returns a stop function. */
export const startSaving = simulator => {
  let hasUnsavedWrite = true;

  const saveState = () => {
    hasUnsavedWrite = false;
    const clockOffsetMs = simulator.phone.clock.getTime() - Date.now();
    window.localStorage.setItem(STORAGE_KEY, JSON.stringify({snapshot: captureSnapshot(simulator), clockOffsetMs}));
  };

  simulator.phone.addEffectListener(({type}) => {
    hasUnsavedWrite ||= type === 'storageWrite' || type === 'storageRemove';
  });
  const intervalId = setInterval(() => hasUnsavedWrite && saveState(), SAVE_INTERVAL_MS);
  window.addEventListener('pagehide', saveState);

  return () => {
    clearInterval(intervalId);
    window.removeEventListener('pagehide', saveState);
  };
};
