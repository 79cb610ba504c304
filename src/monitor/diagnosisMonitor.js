import {findUnknownAppleHeader} from '../protocols/apple';
import {selectDevice} from '../redux/selectors/devices';
import {selectCanUseBluetooth, selectIsAppVisible} from '../redux/selectors/phone';
import {selectDiagnosis} from '../redux/selectors/search';
import {updateDiagnosis} from '../redux/slices/diagnosis';
import {countSimilarPairs} from '../rules/attribution';
import {isFrameOfModel} from '../rules/device';
import {SECOND_MS} from '../rules/time';

const UPDATE_INTERVAL_MS = SECOND_MS;
const MIN_LISTEN_MS = 10 * SECOND_MS;
// Worn buds can pause for 20 s between frames.
const EVIDENCE_TIMEOUT_MS = 25 * SECOND_MS;
// A weaker unknown model is unlikely to be the pair in the user's hand.
const UNKNOWN_MODEL_MIN_RSSI = -75;

/** Collects what the radio hears while Troubleshoot is open. */
export function startDiagnosisMonitor(context, advertisements) {
  const {services, dispatch, getState, attribution, getMonotonicTime, createTimer, onChange} = context;
  const updateTimer = createTimer(updateEvidence);
  let listenStartTime = null;
  let heardTimes = {};
  let unknownFrame = null;

  const selectDiagnosedDevice = state => selectDevice(state, selectDiagnosis(state).deviceId);
  const isRecent = (heardTime, time) => heardTime !== undefined && time - heardTime <= EVIDENCE_TIMEOUT_MS;

  function handleAdvertisement({manufacturerData}, {mac, rssi, frame, time}) {
    const device = selectDiagnosedDevice(getState());
    heardTimes.any = time;
    if (isFrameOfModel(device, frame)) {
      heardTimes.model = time;
    }
    if (frame !== null && advertisements.findAddressOwnerId(mac) === device.id) {
      heardTimes.attributed = time;
    }
    const header = frame === null && manufacturerData ? findUnknownAppleHeader(manufacturerData) : null;
    const isStrongest = !isRecent(unknownFrame?.time, time) || mac === unknownFrame.mac || rssi > unknownFrame.rssi;
    if (header !== null && rssi >= UNKNOWN_MODEL_MIN_RSSI && isStrongest) {
      unknownFrame = {mac, rssi, header, time};
    }
  }

  async function updateEvidence() {
    updateTimer.start(UPDATE_INTERVAL_MS);
    const device = selectDiagnosedDevice(getState());
    const time = getMonotonicTime();
    if (!selectCanUseBluetooth(getState()) || !device.connected) {
      listenStartTime = time;
    }
    const evidence = {
      hasListened: time - listenStartTime >= MIN_LISTEN_MS,
      hasAnyAdvertisement: isRecent(heardTimes.any, time),
      hasModelAdvertisement: isRecent(heardTimes.model, time),
      hasAttributedAdvertisement: isRecent(heardTimes.attributed, time),
      similarPairCount: countSimilarPairs(attribution, device, time),
      unknownHeader: isRecent(unknownFrame?.time, time) ? unknownFrame.header : null,
      systemLevel: await services.systemBattery.getLevel(device.macAddress).catch(() => null),
    };
    if (selectDiagnosis(getState()).deviceId === device.id) {
      dispatch(updateDiagnosis(evidence));
    }
  }

  // A screen that is left open in the background collects nothing.
  const selectActiveDeviceId = state => (selectIsAppVisible(state) ? selectDiagnosis(state).deviceId : null);

  onChange(selectActiveDeviceId, deviceId => {
    if (deviceId === null) {
      updateTimer.cancel();
      advertisements.removeSearchListener(handleAdvertisement);
      return;
    }
    listenStartTime = getMonotonicTime();
    heardTimes = {};
    unknownFrame = null;
    advertisements.addSearchListener(handleAdvertisement);
    updateEvidence();
  });
}
