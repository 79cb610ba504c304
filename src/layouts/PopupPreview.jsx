import {createPopupLayout} from './popupLayout';
import {PREVIEW_PRIMITIVES} from './previewPrimitives';

/** `width` is the width of the screen in dp; the card is narrower. */
const PopupPreview = ({model, width}) => createPopupLayout(PREVIEW_PRIMITIVES, model, width).element;

export default PopupPreview;
