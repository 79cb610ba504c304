import {Dimensions, NativeModules} from 'react-native';
// The library does not export its tree builder. Its version is pinned, and the overlay's tests cover this import.
import {buildWidgetTree} from 'react-native-android-widget/src/api/build-widget-tree';
import {createPopupLayout} from '../layouts/popupLayout';
import {addNativeListener} from './support/addNativeListener';
import {createListenerSet} from './support/createListenerSet';
import {createTaskQueue} from './support/createTaskQueue';
import {WIDGET_PRIMITIVES} from './widgetPrimitives';

/** Resolves to a base64 PNG. A React surface does not mount without a resumed Activity, so the popup is an image. */
async function renderPopupImage(model) {
  // The shorter side fits both orientations; Dimensions is not updated on rotation while the app is in the background.
  const screenSize = Dimensions.get('screen');
  const screenWidthDp = Math.min(screenSize.width, screenSize.height);
  const {element, width, height} = createPopupLayout(WIDGET_PRIMITIVES, model, screenWidthDp);
  const {base64Image} = await NativeModules.AndroidWidget.createPreview(buildWidgetTree(element), width, height);
  return base64Image;
}

export function createOverlay() {
  const {EarmarkOverlay} = NativeModules;
  const hideListeners = createListenerSet();
  const enqueue = createTaskQueue();
  let isShown = false;
  let pendingShowCount = 0;

  addNativeListener('earmarkOverlayHide', () => {
    isShown = false;
    // While a show is pending, this event is about the popup that it replaces.
    if (pendingShowCount === 0) {
      hideListeners.emit();
    }
  });

  const show = async (model, timeoutMs) => {
    pendingShowCount += 1;
    try {
      await enqueue(async () => {
        await EarmarkOverlay.show(await renderPopupImage(model), model.device.description, model.device.url, timeoutMs);
        isShown = true;
      });
    } finally {
      pendingShowCount -= 1;
    }
  };

  const update = async model => {
    if (isShown) {
      await EarmarkOverlay.update(await renderPopupImage(model), model.device.description, model.device.url);
    }
  };

  return {
    show,
    update: model => enqueue(() => update(model)),
    hide: () => enqueue(() => EarmarkOverlay.hide()),
    addHideListener: hideListeners.add,
  };
}
