import {reportConnectionEvent, requestPopup} from '../redux/actions';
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

  advertisements.addFrameListener(({device, frame, time}) => {
    const {lid, hasOpened} = applyLidFrame(lids.get(device.id) ?? CLOSED_LID, frame, time);
    lids.set(device.id, lid);
    // Identification asks the user to open the case, and the popup would cover its question.
    if (hasOpened && !getState().identification.isRunning) {
      handleTrigger(device.id, 'lid');
    }
  });
  onAction(reportConnectionEvent, ({deviceId, isConnected}) => isConnected && handleTrigger(deviceId, 'connect'));
  onAction(requestPopup, presenter.show);
}
