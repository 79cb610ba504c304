import {createEmitter} from './emitter';

export const createFakeOverlay = ({clock, reportEffect, permissions, links}) => {
  const hideEvents = createEmitter();
  let model = null;
  let timerHandle = null;

  const hide = () => {
    if (model !== null) {
      clock.clearTimeout(timerHandle);
      model = null;
      reportEffect('popupHidden');
      hideEvents.emit();
    }
  };

  const show = (nextModel, timeoutMs) => {
    permissions.assertGranted('overlay');
    clock.clearTimeout(timerHandle);
    model = nextModel;
    timerHandle = clock.setTimeout(hide, timeoutMs);
    reportEffect('popupShown', {model, timeoutMs});
  };

  const update = nextModel => {
    if (model !== null) {
      model = nextModel;
      reportEffect('popupUpdated', {model});
    }
  };

  permissions.addChangeListener(() => permissions.isGranted('overlay') || hide());

  return {
    service: {show, update, hide, addHideListener: hideEvents.addListener},
    controls: {
      /** The visible PopupModel, or null. */
      getModel: () => model,
      swipe: hide,
      tap: () => {
        const {url} = model.device;
        hide();
        links.deliverUrl(url);
      },
    },
    handleProcessDeath: hide,
  };
};
