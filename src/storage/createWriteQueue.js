import {retryOnce} from './retryOnce';
import {serializeValue} from './serializeValue';

/**
 * Writes one key at a time, in the order of the changes. A newer value replaces a waiting one.
 * A value that fails twice, or whose key `isLocked`, stays in the queue for the next flush.
 */
export function createWriteQueue({keyValueStore, isLocked, onFlushed}) {
  const entries = new Map();
  let lastFlush = Promise.resolve(true);
  let isFlushWaiting = false;

  const writeValue = (key, value) =>
    value === undefined ? keyValueStore.removeItem(key) : keyValueStore.setItem(key, serializeValue(value));

  async function writeEntries() {
    isFlushWaiting = false;
    let hasFailed = false;
    let hasLockedKey = false;
    // Map iteration is live: it skips discarded keys and reaches the ones enqueued meanwhile.
    for (const [key, entry] of entries) {
      if (isLocked(key)) {
        hasLockedKey = true;
        continue;
      }
      try {
        await retryOnce(() => writeValue(key, entry.value));
        if (entries.get(key) === entry) {
          entries.delete(key);
        }
      } catch {
        hasFailed = true;
      }
    }
    onFlushed({hasFailed});
    return !hasFailed && !hasLockedKey;
  }

  return {
    /** An undefined `value` removes the key. */
    enqueue(key, value) {
      entries.set(key, {value});
    },

    discard(key) {
      entries.delete(key);
    },

    /** Resolves to whether everything enqueued so far is stored. */
    flush() {
      if (!isFlushWaiting) {
        isFlushWaiting = true;
        lastFlush = lastFlush.then(writeEntries);
      }
      return lastFlush;
    },
  };
}
