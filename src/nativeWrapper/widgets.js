import {getWidgetInfo, requestPinWidget, requestWidgetUpdateById} from 'react-native-android-widget';
import {createWidgetLayout} from '../layouts/widgetLayout';
import {WIDGET_PRIMITIVES} from './widgetPrimitives';
import {WIDGET_NAMES, getProviderSize} from './widgetProviders';

const callForEachProvider = callback => Promise.all(Object.values(WIDGET_NAMES).map(callback));

export const createWidgets = () => ({
  async getPlacedWidgets() {
    const widgetInfos = (await callForEachProvider(widgetName => getWidgetInfo(widgetName))).flat();
    return widgetInfos.map(({widgetId, widgetName}) => ({widgetId, size: getProviderSize(widgetName)}));
  },
  // model.size selects the content and can differ from the provider's size. Only the provider that owns the id draws.
  async renderWidget(model) {
    const renderWidget = ({width, height}) => createWidgetLayout(WIDGET_PRIMITIVES, model, {width, height});
    await callForEachProvider(widgetName =>
      requestWidgetUpdateById({widgetName, widgetId: model.widgetId, renderWidget}),
    );
  },
  requestPin: size => requestPinWidget({widgetName: WIDGET_NAMES[size]}),
});
