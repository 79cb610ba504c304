import FrameMapView from '../../fakes/FrameMapView';
import {createSimulator} from '../../simulator/createSimulator';
import {createFreshSnapshot, createSampleSnapshot} from '../../simulator/snapshots';
import {loadSavedState, startSaving} from './persistence';
import {pickLocalPhoto} from './pickLocalPhoto';
import {followRealTime} from './realTime';

/**
 * Owns the page's current simulator.
 *
 * @param isScripted Whether a script starts the simulator and advances its clock. Nothing is saved then.
 */
export const createSession = ({isScripted, onSimulatorCreated}) => {
  let simulator = null;
  let stopFunctions = [];

  const startSimulator = (snapshot, time) => {
    stopFunctions.forEach(stop => stop());
    simulator?.phone.killProcess();
    simulator = createSimulator({snapshot, time, MapView: FrameMapView});
    simulator.phone.photos.setPickHandler(pickLocalPhoto);
    if (!isScripted) {
      simulator.surroundings.setDraining(true);
      stopFunctions = [followRealTime(simulator.phone.clock), startSaving(simulator)];
    }
    onSimulatorCreated(simulator);
  };

  const reset = ({hasSampleWeek = false, time = Date.now(), grants, ...overrides} = {}) => {
    const snapshot = hasSampleWeek ? createSampleSnapshot(time) : createFreshSnapshot();
    startSimulator({...snapshot, ...overrides, grants: {...snapshot.grants, ...grants}}, time);
  };

  if (!isScripted) {
    const savedState = loadSavedState();
    startSimulator({...createFreshSnapshot(), ...savedState?.snapshot}, Date.now() + (savedState?.clockOffsetMs ?? 0));
  }

  return {getSimulator: () => simulator, reset};
};
