import {selectDevice} from '../redux/selectors/devices';
import {selectIsAppVisible} from '../redux/selectors/phone';
import {selectFinder} from '../redux/selectors/search';
import {selectAppSettings} from '../redux/selectors/settings';
import {startFinder, updateFinder} from '../redux/slices/finder';
import {callService} from '../redux/thunks/callService';
import {getAverageRssi, getBand, getPulseIntervalMs, getStrength, getTrend} from '../rules/finderSignal';
import {
  FINDER_DURATION_MS,
  MATCH,
  SOURCE_TIMEOUT_MS,
  applySample,
  getMatch,
  isSourceSilent,
} from '../rules/finderSource';
import {SECOND_MS} from '../rules/time';

const UPDATE_INTERVAL_MS = SECOND_MS;
const TREND_UPDATE_COUNT = 4;
const VIBRATION_MS = 40;

/** Runs Find Nearby: follows one source, updates the store once a second and vibrates. */
export function startFinderMonitor(context, advertisements) {
  const {services, dispatch, getState, getMonotonicTime, createTimer, onAction, onChange} = context;
  const updateTimer = createTimer(handleUpdateTimer);
  const vibrationTimer = createTimer(vibrate);
  let startTime = null;
  let source = null;
  let recentAverages = [];

  function vibrate() {
    if (!selectAppSettings(getState()).isFinderMuted) {
      services.vibration.vibrate(VIBRATION_MS);
    }
    vibrationTimer.start(getPulseIntervalMs(selectFinder(getState()).strength));
  }

  function measureSignal(time) {
    if (isSourceSilent(source, time)) {
      const band = time - startTime < SOURCE_TIMEOUT_MS ? 'searching' : 'notDetected';
      return {band, strength: 0, trend: null, isUncertain: false};
    }
    const averageRssi = getAverageRssi(source.samples);
    recentAverages = [...recentAverages, averageRssi].slice(-TREND_UPDATE_COUNT);
    return {
      band: getBand(averageRssi),
      strength: getStrength(averageRssi),
      trend: recentAverages.length > 1 ? getTrend(recentAverages[0], averageRssi) : null,
      isUncertain: source.match === MATCH.model,
    };
  }

  function updateSignal(time) {
    const remainingSeconds = Math.ceil((startTime + FINDER_DURATION_MS - time) / SECOND_MS);
    dispatch(updateFinder({...measureSignal(time), remainingSeconds}));
    if (isSourceSilent(source, time)) {
      vibrationTimer.cancel();
    } else if (!vibrationTimer.isRunning()) {
      vibrate();
    }
  }

  const endSearch = () => dispatch(updateFinder({status: 'ended', remainingSeconds: 0}));

  function handleUpdateTimer() {
    const time = getMonotonicTime();
    if (time - startTime >= FINDER_DURATION_MS) {
      endSearch();
    } else {
      updateTimer.start(UPDATE_INTERVAL_MS);
      updateSignal(time);
    }
  }

  function handleAdvertisement(advertisement, {mac, rssi, frame, time}) {
    const device = selectDevice(getState(), selectFinder(getState()).deviceId);
    const ownerId = advertisements.findAddressOwnerId(mac);
    const match = getMatch(device, advertisement, frame, ownerId === device.id);
    if (match === MATCH.none || (ownerId !== null && ownerId !== device.id)) {
      return;
    }
    const wasSilent = isSourceSilent(source, time);
    const previousAddress = source?.mac;
    source = applySample(source, {mac, rssi, match, time});
    if (wasSilent || source.mac !== previousAddress) {
      recentAverages = [];
    }
    if (wasSilent) {
      updateSignal(time);
    }
  }

  const selectIsRunning = state => selectFinder(state).status === 'running';

  onAction(startFinder, () => {
    startTime = getMonotonicTime();
    source = null;
    vibrationTimer.cancel();
    updateTimer.start(UPDATE_INTERVAL_MS);
    advertisements.addSearchListener(handleAdvertisement);
  });
  onChange(selectIsRunning, isRunning => {
    // The screen would time out during the search, and Android suspends an unfiltered scan while it is off.
    dispatch(callService('keepAwake', ({screen}) => screen.setKeepAwake(isRunning)));
    if (!isRunning) {
      updateTimer.cancel();
      vibrationTimer.cancel();
      advertisements.removeSearchListener(handleAdvertisement);
    }
  });
  onChange(selectIsAppVisible, isAppVisible => !isAppVisible && selectIsRunning(getState()) && endSearch());
}
