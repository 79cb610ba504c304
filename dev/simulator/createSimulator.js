import {createFakePhone} from '../fakes/createFakePhone';
import {createEmitter} from '../fakes/emitter';
import {createVirtualClock} from '../fakes/virtualClock';
import {createAppHost} from './appHost';
import {createLauncher} from './launcher';
import {createOwner} from './owner';
import {setClockInterval} from './setClockInterval';
import {createSurroundings} from './surroundings';
import {createSystemDialogs} from './systemDialogs';

// Keeps the status bar's clock and icons current.
const STATUS_REFRESH_INTERVAL_MS = 1000;

/**
 * A fake phone with the app installed and earbuds in range. It draws nothing and advances only with `phone.clock`.
 *
 * @param snapshot The state to start from; see snapshots.js.
 */
export const createSimulator = ({snapshot, time, MapView}) => {
  const changes = createEmitter();
  const notifyChange = () => {
    changes.emit();
  };

  const phone = createFakePhone({
    clock: createVirtualClock(time),
    storedItems: snapshot.storedItems,
    grants: snapshot.grants,
  });
  phone.bluetooth.setEnabled(snapshot.isBluetoothEnabled);
  phone.location.setFix(snapshot.fix);
  snapshot.photoUris.forEach(phone.photos.addFile);
  phone.addEffectListener(notifyChange);
  setClockInterval(phone.clock, notifyChange, STATUS_REFRESH_INTERVAL_MS);

  // The devices connect before the host exists, so the app finds them connected and gets no event.
  const surroundings = createSurroundings(phone, snapshot.deviceStates);
  const app = createAppHost(phone, MapView, notifyChange);
  const launcher = createLauncher({phone, app, placedWidgets: snapshot.placedWidgets, notifyChange});
  const dialogs = createSystemDialogs({phone, app, launcher, notifyChange});
  const owner = createOwner(app, surroundings);

  app.openApp();
  launcher.restoreWidgets();

  return {
    phone,
    devices: surroundings.devices,
    surroundings,
    app,
    launcher,
    dialogs,
    owner,
    notifyChange,
    addChangeListener: changes.addListener,
  };
};
