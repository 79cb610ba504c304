import {createAppProcess} from './appProcess';
import {createFakeAppState} from './appState';
import {createFakeBleScanner} from './bleScanner';
import {createFakeBluetooth} from './bluetooth';
import {createFakeClock} from './clock';
import {createEmitter} from './emitter';
import {createFakeForegroundService} from './foregroundService';
import {createFakeKeyValueStore} from './keyValueStore';
import {createFakeLinks} from './links';
import {createFakeLocation} from './location';
import {createFakeMedia} from './media';
import {createFakeNotifications} from './notifications';
import {createFakeOverlay} from './overlay';
import {createFakePermissions} from './permissions';
import {createFakePhotos} from './photos';
import {createFakeScreen} from './screen';
import {createFakeSystemBattery} from './systemBattery';
import {createFakeVibration} from './vibration';
import {createVirtualClock} from './virtualClock';
import {createFakeWidgets} from './widgets';

// In dependency order: each factory receives the controls of those before it.
const FAKE_FACTORIES = {
  clock: createFakeClock,
  permissions: createFakePermissions,
  links: createFakeLinks,
  bluetooth: createFakeBluetooth,
  bleScanner: createFakeBleScanner,
  systemBattery: createFakeSystemBattery,
  appState: createFakeAppState,
  screen: createFakeScreen,
  media: createFakeMedia,
  location: createFakeLocation,
  vibration: createFakeVibration,
  keyValueStore: createFakeKeyValueStore,
  photos: createFakePhotos,
  notifications: createFakeNotifications,
  foregroundService: createFakeForegroundService,
  overlay: createFakeOverlay,
  widgets: createFakeWidgets,
};

/**
 * A phone with Bluetooth and the screen on, the app in the background, and nothing bonded or playing.
 * `phone.services` is what the app receives; `phone.<service name>` drives and inspects that service.
 *
 * @param options.clock A virtual clock.
 * @param options.storedItems A Map, or entries, of key to text. It is copied.
 * @param options.grants Overrides such as `{overlay: false}`. Every other permission is granted.
 */
export const createFakePhone = ({clock = createVirtualClock(), storedItems = [], grants = {}} = {}) => {
  const effects = createEmitter();
  const reportEffect = (type, details) => effects.emit({type, at: clock.getTime(), ...details});
  const callErrors = new Map();
  const controls = {};
  const phoneServices = {};

  const fakes = Object.entries(FAKE_FACTORIES).map(([name, createFake]) => {
    const fake = createFake({...controls, clock, reportEffect, storedItems, initialGrants: grants});
    controls[name] = fake.controls;
    phoneServices[name] = fake.service;
    return fake;
  });

  let appProcess = createAppProcess(phoneServices, callErrors);

  return {
    ...controls,

    get services() {
      return appProcess.services;
    },

    killProcess: () => {
      appProcess.kill();
      fakes.forEach(fake => fake.handleProcessDeath?.());
      appProcess = createAppProcess(phoneServices, callErrors);
    },

    /** Makes an asynchronous method such as 'media.pause' reject with `error`; null restores it. */
    setCallError: (path, error) => {
      const [serviceName, methodName] = path.split('.');
      if (!phoneServices[serviceName]?.[methodName]) {
        throw new Error(`Unknown service method path "${path}".`);
      }
      if (error) {
        callErrors.set(path, error);
      } else {
        callErrors.delete(path);
      }
    },

    /** The listener receives `{type, at, ...arguments}`; docs/simulator.md lists the types. */
    addEffectListener: effects.addListener,

    /** Returns an array that receives every later effect of the given types, or of all types. */
    recordEffects: (...types) => {
      const recordedEffects = [];
      effects.addListener(effect => {
        if (types.length === 0 || types.includes(effect.type)) {
          recordedEffects.push(effect);
        }
      });
      return recordedEffects;
    },
  };
};
