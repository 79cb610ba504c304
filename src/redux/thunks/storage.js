import {HISTORY_DAY_COUNT, DAY_MS, toIsoString} from '../../rules/time';
import {mergeStoredTables, purgeHistory} from '../actions';
import {updateStorageStatus} from '../slices/storageStatus';

/** Dispatches `action` and resolves to whether it is stored. If not, it stays in memory and a banner says so. */
export const saveChange =
  action =>
  (dispatch, getState, {storage}) => {
    dispatch(action);
    return storage.flush();
  };

export const purgeOldHistory =
  () =>
  (dispatch, getState, {services}) =>
    dispatch(purgeHistory(toIsoString(services.clock.getTime() - HISTORY_DAY_COUNT * DAY_MS)));

const loadKeys =
  keys =>
  async (dispatch, getState, {storage}) => {
    const statuses = await storage.loadKeys(keys, tables => dispatch(mergeStoredTables(tables)));
    if (statuses.includes('quarantined')) {
      dispatch(updateStorageStatus({hasQuarantinedData: true}));
    }
    if (statuses.includes('failed')) {
      dispatch(updateStorageStatus({hasReadFailure: true}));
    }
  };

/** Loads everything except the readings. */
export const loadMainData =
  () =>
  (dispatch, getState, {storage}) =>
    dispatch(loadKeys(storage.getUnreadKeys().mainKeys));

/** Loads one day of one device at a time, so that a long history does not block the screen. */
export const loadHistory =
  () =>
  async (dispatch, getState, {storage}) => {
    for (const key of storage.getUnreadKeys().readingsKeys) {
      await dispatch(loadKeys([key]));
    }
    dispatch(purgeOldHistory());
    const {mainKeys, readingsKeys} = storage.getUnreadKeys();
    dispatch(updateStorageStatus({isHistoryLoaded: true, hasReadFailure: mainKeys.length + readingsKeys.length > 0}));
  };

/** Repeats the reads and writes that failed. */
export const retryStorage =
  () =>
  async (dispatch, getState, {storage}) => {
    await dispatch(loadMainData());
    await dispatch(loadHistory());
    await storage.flush();
  };

export const dismissStorageNotices = () => updateStorageStatus({hasQuarantinedData: false, hasNewerVersion: false});
