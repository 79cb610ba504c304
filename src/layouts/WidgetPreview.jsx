import {PREVIEW_PRIMITIVES} from './previewPrimitives';
import {createWidgetLayout} from './widgetLayout';

const WidgetPreview = ({model, width, height}) => createWidgetLayout(PREVIEW_PRIMITIVES, model, {width, height});

export default WidgetPreview;
