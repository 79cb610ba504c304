import {getDrainedLevels} from './batteryDrain';
import {parsePastedFrame} from './pastedFrame';
import {countBudsInCase, createTransmitter} from './transmitter';

export const DEFAULT_DEVICE_STATE = {
  left: null,
  right: null,
  case: null,
  single: null,
  leftPosition: 'case',
  rightPosition: 'case',
  lidOpen: false,
  lidCounter: 0,
  caseCharging: false,
  rssi: -48,
  isSilent: false,
  isSystemLevelReported: true,
  pastedHex: null,
};

/**
 * One pair of earbuds, or headphones, around the phone.
 *
 * @param identity An entry of SAMPLE_DEVICES.
 * @param initialState Overrides of DEFAULT_DEVICE_STATE, plus `isBonded` and `isConnected`.
 */
export const createSimulatedDevice = (
  phone,
  identity,
  {isBonded, isConnected: isInitiallyConnected, ...initialState},
) => {
  const {macAddress, protocol} = identity;
  const transmitter = createTransmitter(identity, phone.clock);
  let state = {...DEFAULT_DEVICE_STATE, ...initialState};

  const isConnected = () => phone.bluetooth.isConnected(macAddress);

  // The hands-free profile carries one level, which earbuds take from the lower bud.
  const reportSystemLevel = () => {
    const knownLevels = [state.left, state.right, state.single].filter(level => level !== null);
    const level = state.isSystemLevelReported && knownLevels.length > 0 ? Math.min(...knownLevels) : null;
    if (isConnected() && level !== phone.systemBattery.getLevel(macAddress)) {
      phone.systemBattery.setLevel(macAddress, level);
    }
  };

  const setState = changes => {
    const unknownKey = Object.keys(changes).find(key => !(key in DEFAULT_DEVICE_STATE));
    if (unknownKey) {
      throw new Error(`Unknown state key "${unknownKey}"; expected ${Object.keys(DEFAULT_DEVICE_STATE).join(', ')}.`);
    }
    state = {...state, ...changes};
    reportSystemLevel();
  };

  const connect = () => {
    if (phone.bluetooth.isBonded(macAddress) && !isConnected()) {
      phone.bluetooth.connect(macAddress);
      reportSystemLevel();
    }
  };

  const disconnect = () => {
    if (isConnected()) {
      phone.bluetooth.disconnect(macAddress);
    }
  };

  const openLid = () => setState({lidOpen: true, lidCounter: state.lidCounter + (state.lidOpen ? 0 : 1)});

  const setPosition = (side, position) => {
    setState({[`${side}Position`]: position});
    if (position === 'case') {
      openLid();
    } else if (countBudsInCase(state) === 0) {
      setState({lidOpen: false});
    }
  };

  const setBothPositions = position => ['left', 'right'].forEach(side => setPosition(side, position));

  const createAdvertisements = () => {
    const pastedFrame = state.pastedHex === null ? null : parsePastedFrame(state.pastedHex, protocol);
    return protocol === 'system' ? [] : transmitter.createAdvertisements(state, pastedFrame);
  };

  if (isBonded) {
    phone.bluetooth.addBondedDevice(identity);
  } else {
    phone.bluetooth.addNearbyDevice({...identity, rssi: state.rssi});
  }
  if (isInitiallyConnected) {
    connect();
  }

  return {
    identity,
    getState: () => ({...state, isBonded: phone.bluetooth.isBonded(macAddress), isConnected: isConnected()}),
    setState,
    setPosition,
    connect,
    disconnect,
    createAdvertisements,
    getAddress: () => transmitter.getAddress(state),
    rotateAddresses: transmitter.rotateAddresses,
    drainBattery: () => setState(getDrainedLevels(state, isConnected())),

    /** Puts both buds in the case and opens it. */
    openCase: () => setBothPositions('case'),
    closeCase: () => {
      setBothPositions('case');
      setState({lidOpen: false});
      disconnect();
    },
    wear: () => {
      setBothPositions('ear');
      connect();
    },
    /** The phone leaves radio range while the buds stay where they are. */
    walkAway: () => {
      setState({isSilent: true});
      disconnect();
    },
    comeBack: () => {
      setState({isSilent: false});
      connect();
    },
    /** The link drops, but the pair stays in range and keeps advertising. */
    switchToLaptop: () => {
      setBothPositions('ear');
      disconnect();
    },
    /** Broadcasts `hexText` in place of the simulated frames, until it is called with null. Throws on invalid hex. */
    pasteFrame: hexText => {
      if (hexText !== null) {
        parsePastedFrame(hexText, protocol);
      }
      setState({pastedHex: hexText});
    },
  };
};
