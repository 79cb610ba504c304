const SYNC_METHOD_PATHS = new Set(['appState.isVisible', 'clock.getTime']);
const LISTENER_METHOD_PATTERN = /^add\w+Listener$/;

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]));

const createPendingPromise = () => new Promise(() => {});

/**
 * Binds the phone's services to one app process. After `kill()` its listeners and timers never fire, its calls have no
 * effect and its promises never settle.
 *
 * @param callErrors Map from a path such as 'media.pause' to the error with which that method rejects.
 */
export const createAppProcess = (phoneServices, callErrors) => {
  const disposers = new Set();
  let isAlive = true;

  const bindListenerMethod = addListener => listener => {
    if (!isAlive) {
      return () => {};
    }
    const removeListener = addListener(event => (isAlive ? listener(event) : undefined));
    disposers.add(removeListener);
    return () => {
      disposers.delete(removeListener);
      removeListener();
    };
  };

  const callAsyncMethod = (method, path, args) =>
    new Promise((resolve, reject) => (callErrors.has(path) ? reject(callErrors.get(path)) : resolve(method(...args))));

  const bindAsyncMethod =
    (method, path) =>
    (...args) =>
      isAlive
        ? callAsyncMethod(method, path, args).finally(() => (isAlive ? undefined : createPendingPromise()))
        : createPendingPromise();

  const bindMethod = (method, serviceName, methodName) => {
    const path = `${serviceName}.${methodName}`;
    if (LISTENER_METHOD_PATTERN.test(methodName)) {
      return bindListenerMethod(method);
    }
    if (path === 'clock.setTimeout') {
      return (callback, delayMs) => method(() => isAlive && callback(), delayMs);
    }
    if (path === 'clock.clearTimeout' || path === 'vibration.vibrate') {
      return argument => (isAlive ? method(argument) : undefined);
    }
    return SYNC_METHOD_PATHS.has(path) ? method : bindAsyncMethod(method, path);
  };

  return {
    services: mapValues(phoneServices, (service, serviceName) =>
      mapValues(service, (method, methodName) => bindMethod(method, serviceName, methodName)),
    ),
    kill: () => {
      isAlive = false;
      disposers.forEach(dispose => dispose());
    },
  };
};
