export const createEmitter = () => {
  let subscriptions = [];
  return {
    addListener: listener => {
      const subscription = {listener};
      subscriptions = [...subscriptions, subscription];
      return () => {
        subscriptions = subscriptions.filter(other => other !== subscription);
      };
    },
    /** Returns the listeners' return values. */
    emit: event => subscriptions.map(({listener}) => listener(event)),
  };
};

/** A value whose listeners are called when it changes. */
export const createObservable = initialValue => {
  const emitter = createEmitter();
  let value = initialValue;
  return {
    addListener: emitter.addListener,
    getValue: () => value,
    setValue: nextValue => {
      if (nextValue !== value) {
        value = nextValue;
        emitter.emit(value);
      }
    },
  };
};
