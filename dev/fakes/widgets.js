export const createFakeWidgets = ({reportEffect}) => {
  const placedWidgets = new Map();
  const models = new Map();
  let isPinSupported = true;

  const getPlacedWidgets = () => [...placedWidgets.values()];

  return {
    service: {
      getPlacedWidgets,
      renderWidget: model => {
        if (placedWidgets.has(model.widgetId)) {
          models.set(model.widgetId, model);
          reportEffect('widgetRendered', {model});
        }
      },
      requestPin: size => {
        reportEffect('widgetPinRequested', {size, isAccepted: isPinSupported});
        return isPinSupported;
      },
    },
    controls: {
      getPlacedWidgets,
      /** Changes only the launcher. The caller passes the event to `runtime.handleWidgetEvent`. */
      place: ({widgetId, size}) => {
        placedWidgets.set(widgetId, {widgetId, size});
      },
      remove: widgetId => {
        placedWidgets.delete(widgetId);
        models.delete(widgetId);
      },
      /** The WidgetModel last drawn, or null. */
      getModel: widgetId => models.get(widgetId) ?? null,
      setPinSupported: isSupported => {
        isPinSupported = isSupported;
      },
    },
  };
};
