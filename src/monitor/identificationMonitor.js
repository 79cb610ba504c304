import {selectDevice} from '../redux/selectors/devices';
import {selectIdentification} from '../redux/selectors/search';
import {rejectCandidate, setCandidate, startIdentification} from '../redux/slices/identification';
import {createIdentificationState, findIdentificationCandidate} from '../rules/attribution';
import {COMPONENT_KEYS} from '../rules/battery';

const hasSameLevels = (first, second) => COMPONENT_KEYS.every(key => first[key] === second[key]);

/** Looks for the pair that the user holds next to the phone, for the user to confirm. */
export function startIdentificationMonitor({dispatch, getState, onAction, onChange}, advertisements) {
  let statesByProtocol = {};

  function resetStates() {
    const {protocol} = selectIdentification(getState());
    const protocols = protocol === 'apple' || protocol === 'fastPair' ? [protocol] : ['apple', 'fastPair'];
    statesByProtocol = Object.fromEntries(protocols.map(name => [name, createIdentificationState()]));
  }

  function handleAdvertisement(advertisement, observation) {
    const {mac, frame} = observation;
    const {deviceId, candidate, rejectedAddresses} = selectIdentification(getState());
    const identificationState = statesByProtocol[frame?.protocol];
    if (!identificationState || rejectedAddresses.includes(mac)) {
      return;
    }
    // A disconnected device may have taken the user's second pair for its own before identification began.
    const owner = selectDevice(getState(), advertisements.findAddressOwnerId(mac));
    if ((owner?.connected && owner.id !== deviceId) || (candidate && candidate.frame.protocol !== frame.protocol)) {
      return;
    }
    const found = findIdentificationCandidate(identificationState, observation, frame.protocol);
    if (found && !(candidate?.mac === found.mac && hasSameLevels(candidate.frame, found.frame))) {
      dispatch(setCandidate({mac: found.mac, rssi: found.rssi, frame: found.frame}));
    }
  }

  onAction(startIdentification, () => {
    resetStates();
    advertisements.addSearchListener(handleAdvertisement);
  });
  onAction(rejectCandidate, resetStates);
  onChange(
    state => selectIdentification(state).isRunning,
    isRunning => !isRunning && advertisements.removeSearchListener(handleAdvertisement),
  );
}
