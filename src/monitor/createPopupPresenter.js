import {selectPopupModel} from '../redux/selectors/output';
import {callService} from '../redux/thunks/callService';
import {verifyPhoto} from '../redux/thunks/photo';
import {POPUP_TIMEOUT_MS} from '../rules/popupTrigger';
import {describeLevels} from '../text/notificationText';
import {cancelNotifications, showNotification} from './notifications';

const showFallback = ({device}, timeoutMs, isUpdate) =>
  showNotification({
    kind: 'popupFallback',
    deviceId: device.deviceId,
    title: device.name,
    body: describeLevels(device),
    timeoutMs,
    isUpdate,
  });

/** Shows one popup at a time, as the overlay or else as a heads-up notification, and updates it in place. */
export function createPopupPresenter({services, dispatch, getState, getMonotonicTime, onServiceEvent, onChange}) {
  // {deviceId, model, isOverlay, endTime}
  let popup = null;

  const selectModel = state => popup && selectPopupModel(state, popup.deviceId);

  function updatePopup() {
    const model = selectModel(getState());
    if (popup === null || model === popup.model) {
      return;
    }
    const {isOverlay, endTime} = popup;
    const remainingMs = endTime - getMonotonicTime();
    // The overlay reports its own end, which Android's accessibility timeout can delay.
    popup = model.device !== null && (isOverlay || remainingMs > 0) ? {...popup, model} : null;
    if (isOverlay) {
      dispatch(callService('popup', ({overlay}) => (popup ? overlay.update(model) : overlay.hide())));
    } else if (popup) {
      dispatch(showFallback(model, remainingMs, true));
    }
  }

  async function show(deviceId) {
    await dispatch(verifyPhoto());
    const model = selectPopupModel(getState(), deviceId);
    if (model.device === null) {
      return;
    }
    if (popup?.isOverlay === false) {
      await dispatch(cancelNotifications(popup.deviceId, ['popupFallback']));
    }
    let isOverlay = true;
    try {
      await services.overlay.show(model, POPUP_TIMEOUT_MS);
    } catch {
      isOverlay = false;
      await dispatch(showFallback(model, POPUP_TIMEOUT_MS, false));
    }
    popup = {deviceId, model, isOverlay, endTime: getMonotonicTime() + POPUP_TIMEOUT_MS};
    // Levels may have arrived while the image was drawn.
    updatePopup();
  }

  onServiceEvent(services.overlay.addHideListener, () => {
    popup = null;
  });
  onChange(selectModel, updatePopup);

  return {show};
}
