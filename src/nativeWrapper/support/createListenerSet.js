export function createListenerSet() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Returns the listeners' results, so that the caller can await them. */
    emit: value => [...listeners].map(listener => listener(value)),
    isEmpty: () => listeners.size === 0,
  };
}
