import {KOTLIN_EVENTS, KOTLIN_MODULES} from './androidSources';

const ARGUMENT_CHECKS = {
  Boolean: value => typeof value === 'boolean',
  String: value => typeof value === 'string',
  Int: Number.isInteger,
};

const DEFAULT_RESULTS = {
  canDrawOverlays: true,
  cancelDiscovery: true,
  createBond: true,
  getBondState: 10,
  getBondedDevices: [],
  getConnectedAddresses: [],
  getLevel: -1,
  is24HourFormat: true,
  isIgnoringBatteryOptimizations: false,
  isOn: true,
  isPlaying: false,
  startDiscovery: true,
};

function assertArguments(moduleName, {name, parameterTypes}, args) {
  const expectedTypes = parameterTypes.filter(type => type !== 'Promise');
  if (args.length !== expectedTypes.length || !expectedTypes.every((type, i) => ARGUMENT_CHECKS[type](args[i]))) {
    throw new TypeError(`${moduleName}.${name} takes (${expectedTypes.join(', ')}) but got ${JSON.stringify(args)}.`);
  }
}

/**
 * Builds our Kotlin modules from their source. `mocks` holds a jest.fn for each @ReactMethod, and `nativeModules`
 * forwards to it after checking the arguments against the Kotlin signature, as the bridge does.
 */
export function createKotlinModuleMocks() {
  const mocks = {};
  const nativeModules = {};
  for (const {name: moduleName, methods} of KOTLIN_MODULES) {
    mocks[moduleName] = {};
    nativeModules[moduleName] = {};
    for (const method of methods) {
      mocks[moduleName][method.name] = jest.fn(async () => DEFAULT_RESULTS[method.name] ?? null);
      nativeModules[moduleName][method.name] = (...args) => {
        assertArguments(moduleName, method, args);
        return mocks[moduleName][method.name](...args);
      };
    }
  }
  return {mocks, nativeModules};
}

export function assertKotlinEvent(eventName, payload) {
  const expectedFields = KOTLIN_EVENTS[eventName];
  if (!expectedFields) {
    throw new Error(`The Kotlin source emits no event "${eventName}".`);
  }
  if (Object.keys(payload).sort().join() !== [...expectedFields].sort().join()) {
    throw new Error(`Event "${eventName}" has the fields ${expectedFields} but got ${Object.keys(payload)}.`);
  }
}
