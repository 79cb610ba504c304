import {setWidgetConfig} from '../slices/widgets';
import {saveChange} from './storage';

/** `{widgetId, deviceId, size, appearance, layout}`. The monitor redraws the widget. */
export const saveWidgetConfig = config => saveChange(setWidgetConfig(config));

/** Resolves to whether the launcher accepted the request. */
export const pinWidget =
  size =>
  (dispatch, getState, {services}) =>
    services.widgets.requestPin(size).catch(() => false);
