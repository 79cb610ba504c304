// Android's CursorWindow cannot hold a larger row.
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

export const createFakeKeyValueStore = ({reportEffect, storedItems}) => {
  const items = new Map(storedItems);
  let isReadFailing = false;
  let isWriteFailing = false;

  const assertReadable = () => {
    if (isReadFailing) {
      throw new Error('The storage read failed with SQLITE_IOERR.');
    }
  };

  const assertWritable = key => {
    if (isWriteFailing) {
      reportEffect('storageWriteFailed', {key});
      throw new Error(`The write to key "${key}" failed with SQLITE_FULL.`);
    }
  };

  return {
    service: {
      getItem: key => {
        assertReadable();
        const text = items.get(key) ?? null;
        if (text?.length > MAX_READABLE_LENGTH) {
          throw new Error(`The value of key "${key}" is too big to fit into CursorWindow.`);
        }
        return text;
      },
      setItem: (key, text) => {
        if (typeof text !== 'string') {
          throw new TypeError(`The text for key "${key}" must be a string, not ${typeof text}.`);
        }
        assertWritable(key);
        items.set(key, text);
        reportEffect('storageWrite', {key, text});
      },
      removeItem: key => {
        assertWritable(key);
        items.delete(key);
        reportEffect('storageRemove', {key});
      },
      getAllKeys: () => {
        assertReadable();
        return [...items.keys()];
      },
    },
    controls: {
      /** The live Map of key to text. Changing it bypasses failures and reports no effect. */
      getItems: () => items,
      isReadFailing: () => isReadFailing,
      isWriteFailing: () => isWriteFailing,
      setReadFailing: isFailing => {
        isReadFailing = isFailing;
      },
      setWriteFailing: isFailing => {
        isWriteFailing = isFailing;
      },
    },
  };
};
