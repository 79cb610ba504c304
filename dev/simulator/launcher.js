/** The home screen's widgets. `placedWidgets` is `[{widgetId, size}]` from an earlier run. */
export const createLauncher = ({phone, app, placedWidgets, notifyChange}) => {
  let configuration = null;
  let lastWidgetId = Math.max(0, ...placedWidgets.map(({widgetId}) => widgetId));

  const findWidget = widgetId => phone.widgets.getPlacedWidgets().find(widget => widget.widgetId === widgetId);

  const placeWidget = widget => {
    phone.widgets.place(widget);
    app.sendWidgetEvent({type: 'update', ...widget});
    return widget;
  };

  const pinWidget = size => placeWidget({widgetId: ++lastWidgetId, size});

  const removeWidget = widgetId => {
    const widget = findWidget(widgetId);
    phone.widgets.remove(widgetId);
    notifyChange();
    return app.sendWidgetEvent({type: 'delete', ...widget});
  };

  const openConfiguration = (widget, isNew) => {
    app.startProcess();
    configuration = {widget, isNew};
    app.setForeground('widgetConfiguration');
  };

  return {
    restoreWidgets: () => placedWidgets.forEach(placeWidget),
    /** Places a widget without the configuration screen, as a launcher does for a pin request. */
    pinWidget,
    addWidget: size => openConfiguration(pinWidget(size), true),
    reconfigureWidget: widgetId => openConfiguration(findWidget(widgetId), false),
    removeWidget,
    /** `{widgetId, size}` while the configuration screen is open, otherwise null. */
    getConfiguredWidget: () => (app.getForeground() === 'widgetConfiguration' ? configuration.widget : null),
    finishConfiguration: isSaved => {
      app.goHome();
      if (configuration.isNew && !isSaved) {
        removeWidget(configuration.widget.widgetId);
      }
    },
  };
};
