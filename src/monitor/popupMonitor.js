import {acceptSource, reportConnectionEvent, requestPopup} from '../redux/actions';
import {selectIsMonitoring} from '../redux/selectors/monitoring';
import {selectPopupSettings} from '../redux/selectors/settings';
import {CLOSED_LID, applyLidFrame, isSameOpening} from '../rules/popupTrigger';
import {createPopupPresenter} from './createPopupPresenter';

/** Opens the popup on a connect and on a lid opening. */
export function startPopupMonitor(context, advertisements) {
  const {getState, getMonotonicTime, onAction} = context;
  const presenter = createPopupPresenter(context);
  const lids = new Map();
  const shownTriggers = new Map();

  function handleTrigger(deviceId, cause) {
    const state = getState();
    const trigger = {cause, time: getMonotonicTime()};
    const isAllowed = selectPopupSettings(state).enabled && selectIsMonitoring(state) && state.phone.isScreenOn;
    if (isAllowed && !isSameOpening(shownTriggers.get(deviceId), trigger)) {
      shownTriggers.set(deviceId, trigger);
      presenter.show(deviceId);
    }
  }

  /** Returns whether `frame` begins a new opening. */
  function updateLid(deviceId, frame) {
    const {lid, hasOpened} = applyLidFrame(lids.get(deviceId) ?? CLOSED_LID, frame, getMonotonicTime());
    lids.set(deviceId, lid);
    return hasOpened;
  }

  advertisements.addFrameListener(({device, frame}) => updateLid(device.id, frame) && handleTrigger(device.id, 'lid'));
  // The user opened this case because identification asked for it, and has just seen its levels.
  onAction(acceptSource, ({deviceId, observation}) => updateLid(deviceId, observation.frame));
  onAction(reportConnectionEvent, ({deviceId, isConnected}) => isConnected && handleTrigger(deviceId, 'connect'));
  onAction(requestPopup, presenter.show);
}
