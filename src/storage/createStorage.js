import {createWriteQueue} from './createWriteQueue';
import {createKey, getOwnerDeviceId, isNewerVersionKey, parseKey} from './keys';
import {readRow} from './readRow';
import {retryOnce} from './retryOnce';
import {TABLES} from './schemas';

const TABLE_NAMES = Object.keys(TABLES);

/** Keeps the tables of the store in `keyValueStore`. `onFlushed({hasFailed})` follows each batch of writes. */
export function createStorage({keyValueStore, onFlushed}) {
  // A key that exists but has not been read is locked: overwriting it would lose its content.
  const unreadKeys = new Set();
  const storedValues = new WeakSet();
  const writeQueue = createWriteQueue({keyValueStore, isLocked: key => unreadKeys.has(key), onFlushed});
  let previousTables = {};

  function enqueueChangedRows(tableName, previousRows, rows) {
    const rowIds = Object.keys({...previousRows, ...rows}).filter(rowId => previousRows[rowId] !== rows[rowId]);
    rowIds.forEach(rowId => {
      const key = createKey(tableName, rowId);
      // A value that was just read needs no write, and supersedes one that waited for the key to unlock.
      if (storedValues.delete(rows[rowId])) {
        writeQueue.discard(key);
      } else {
        writeQueue.enqueue(key, rows[rowId]);
      }
    });
  }

  function removeOwnedKeys(keys, isRemovedDevice) {
    keys.forEach(key => {
      const deviceId = getOwnerDeviceId(key);
      if (deviceId !== null && isRemovedDevice(deviceId)) {
        unreadKeys.delete(key);
        writeQueue.enqueue(key, undefined);
      }
    });
  }

  return {
    /** Lists the stored keys, and completes a device removal that process death interrupted. Rejects on failure. */
    async open() {
      const keys = await retryOnce(() => keyValueStore.getAllKeys());
      keys.filter(parseKey).forEach(key => unreadKeys.add(key));
      // A newer version may have moved a device's key and kept its other keys.
      const hasNewerVersion = keys.some(isNewerVersionKey);
      if (!hasNewerVersion) {
        const keySet = new Set(keys);
        removeOwnedKeys(keys, deviceId => !keySet.has(createKey('devices', deviceId)));
      }
      return {hasNewerVersion};
    },

    /** Returns the unread keys, apart for readings, which the first screen does not need. */
    getUnreadKeys() {
      const isReadingsKey = key => parseKey(key).tableName === 'readings';
      return {
        mainKeys: [...unreadKeys].filter(key => !isReadingsKey(key)),
        readingsKeys: [...unreadKeys].filter(isReadingsKey),
      };
    },

    /** Passes the valid content of `keys` to `mergeTables`, unlocks them, and resolves to their read statuses. */
    async loadKeys(keys, mergeTables) {
      const allRows = await Promise.all(keys.map(key => readRow(keyValueStore, key)));
      const rows = allRows.filter(({key}) => unreadKeys.has(key));
      const tables = Object.fromEntries(TABLE_NAMES.map(tableName => [tableName, {}]));
      rows.forEach(({key, tableName, rowId, value, status}) => {
        if (value !== undefined) {
          tables[tableName][rowId] = value;
          storedValues.add(value);
        }
        if (status !== 'failed') {
          unreadKeys.delete(key);
        }
      });
      mergeTables(tables);
      return rows.map(({status}) => status);
    },

    /** Writes the rows that are not identical to those of the previous call. */
    saveTables(tables) {
      const changedTableNames = TABLE_NAMES.filter(tableName => tables[tableName] !== previousTables[tableName]);
      changedTableNames.forEach(tableName =>
        enqueueChangedRows(tableName, previousTables[tableName] ?? {}, tables[tableName]),
      );
      previousTables = tables;
      if (changedTableNames.length > 0) {
        writeQueue.flush();
      }
    },

    /** Removes what saveTables cannot know of: the unread and quarantined keys of `deviceId`. */
    async removeDeviceKeys(deviceId) {
      const isRemovedDevice = ownerId => ownerId === deviceId;
      removeOwnedKeys([...unreadKeys], isRemovedDevice);
      // If listing fails, open() removes the remaining keys at the next launch.
      removeOwnedKeys(await keyValueStore.getAllKeys().catch(() => []), isRemovedDevice);
    },

    flush: writeQueue.flush,
  };
}
