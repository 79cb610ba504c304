import {createEmitter} from './emitter';

export const DISCOVERY_DURATION_MS = 12000;
const DISCOVERY_RESULT_DELAY_MS = 1000;

export const createFakeDiscovery = ({clock, getNearbyDevices}) => {
  const results = createEmitter();
  const endings = createEmitter();
  let timerHandles = [];

  const isRunning = () => timerHandles.length > 0;

  const reportDevice = ({macAddress, name = null, deviceClass, rssi = null}) => {
    if (isRunning()) {
      results.emit({macAddress, name, deviceClass, rssi});
    }
  };

  const cancel = () => {
    if (isRunning()) {
      timerHandles.forEach(clock.clearTimeout);
      timerHandles = [];
      endings.emit();
    }
  };

  const start = () => {
    timerHandles.forEach(clock.clearTimeout);
    timerHandles = [
      clock.setTimeout(() => getNearbyDevices().forEach(reportDevice), DISCOVERY_RESULT_DELAY_MS),
      clock.setTimeout(cancel, DISCOVERY_DURATION_MS),
    ];
  };

  return {
    start,
    cancel,
    isRunning,
    reportDevice,
    addResultListener: results.addListener,
    addEndListener: endings.addListener,
  };
};
