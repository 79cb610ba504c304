import {advanceTime, dropSource, receiveLevels} from '../redux/actions';
import {selectDevices} from '../redux/selectors/devices';
import {selectDefaultWidgetConfig, selectWidgetConfig, selectWidgetModel} from '../redux/selectors/output';
import {selectClock} from '../redux/selectors/phone';
import {selectPopupSettings} from '../redux/selectors/settings';
import {deleteWidgetConfig, setWidgetConfig} from '../redux/slices/widgets';
import {callService} from '../redux/thunks/callService';
import {MINUTE_MS} from '../rules/time';

const MIN_REDRAW_INTERVAL_MS = MINUTE_MS;

/** The part of a WidgetModel that the user edits. A change redraws at once. */
const getEditSignature = ({size, appearance, layout, theme, status, device}) =>
  JSON.stringify([
    size,
    appearance,
    layout,
    appearance === 'theme' && theme,
    status,
    device?.deviceId,
    device?.name,
    device?.components.length,
  ]);

/** The part of a WidgetModel that can change without a reading. */
const getStatusSignature = ({device}) =>
  JSON.stringify([device?.isConnected, device?.estimateText, device?.components.map(component => component.isStale)]);

/** Keeps the placed widgets current. */
export function startWidgetMonitor({dispatch, getState, getMonotonicTime, createTimer, onAction, onChange}) {
  // By widget id: {widgetId, size, model, drawTime, timer}. `model` is the one last drawn.
  const widgets = new Map();

  const getConfig = widget =>
    selectWidgetConfig(getState(), widget.widgetId) ?? selectDefaultWidgetConfig(getState(), widget);
  const getModel = widget => selectWidgetModel(getState(), getConfig(widget));

  function drawWidget(widget) {
    const config = getConfig(widget);
    const model = getModel(widget);
    widget.model = model;
    widget.drawTime = getMonotonicTime();
    widget.timer.cancel();
    // Storing the default keeps an unconfigured widget on one device.
    if (config.deviceId !== null && !selectWidgetConfig(getState(), widget.widgetId)) {
      dispatch(setWidgetConfig(config));
    }
    return dispatch(callService('widgets', services => services.widgets.renderWidget(model)));
  }

  function scheduleRedraw(widget) {
    const delayMs = widget.drawTime + MIN_REDRAW_INTERVAL_MS - getMonotonicTime();
    if (delayMs > 0) {
      widget.timer.start(delayMs);
    } else {
      drawWidget(widget);
    }
  }

  function addWidget({widgetId, size}) {
    const widget = widgets.get(widgetId) ?? {widgetId, size, timer: createTimer(() => drawWidget(widget))};
    widgets.set(widgetId, widget);
    return drawWidget(widget);
  }

  const findDeviceWidgets = deviceId => [...widgets.values()].filter(({model}) => model.device?.deviceId === deviceId);
  const findChangedWidgets = getSignature =>
    [...widgets.values()].filter(widget => getSignature(getModel(widget)) !== getSignature(widget.model));

  const redrawEditedWidgets = () => findChangedWidgets(getEditSignature).forEach(drawWidget);
  onChange(state => state.widgets, redrawEditedWidgets);
  onChange(selectDevices, redrawEditedWidgets);
  onChange(selectPopupSettings, redrawEditedWidgets);
  onChange(
    state => selectClock(state).is24HourFormat,
    () => widgets.forEach(drawWidget),
  );
  onAction(dropSource, deviceId => findDeviceWidgets(deviceId).forEach(drawWidget));
  onAction(receiveLevels, ({deviceId, reading}) => reading && findDeviceWidgets(deviceId).forEach(scheduleRedraw));
  onAction(advanceTime, () => findChangedWidgets(getStatusSignature).forEach(scheduleRedraw));

  // The previous process may have died with a redraw pending.
  dispatch(callService('widgets', services => services.widgets.getPlacedWidgets(), [])).then(placedWidgets =>
    placedWidgets.filter(({widgetId}) => !widgets.has(widgetId)).forEach(addWidget),
  );

  return {
    async handleEvent({type, widgetId, size}) {
      if (type === 'delete') {
        widgets.get(widgetId)?.timer.cancel();
        widgets.delete(widgetId);
        dispatch(deleteWidgetConfig(widgetId));
      } else {
        await addWidget({widgetId, size});
      }
    },
  };
}
