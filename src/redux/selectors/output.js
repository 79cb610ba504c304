import {createSelector} from '@reduxjs/toolkit';
import {selectDeviceSummary} from './battery';
import {selectDefaultDevice} from './devices';
import {selectPopupSettings} from './settings';

/** The PopupModel of docs/services.md. Its `device` is null for an unknown `deviceId`. */
export const selectPopupModel = createSelector(
  [selectDeviceSummary, selectPopupSettings],
  (device, {style, theme, photoPath}) => ({device, style, theme, photoPath}),
);

export const selectWidgetConfig = (state, widgetId) => state.widgets[widgetId];

/** For a widget that was never configured: some launchers skip the configuration screen. */
export const selectDefaultWidgetConfig = (state, {widgetId, size}) => ({
  widgetId,
  deviceId: selectDefaultDevice(state)?.id ?? null,
  size,
  appearance: 'theme',
  layout: 'rings',
});

/** The WidgetModel of docs/services.md for `config`, which need not be saved. A new object on every call. */
export function selectWidgetModel(state, {deviceId, ...config}) {
  const device = selectDeviceSummary(state, deviceId);
  const {theme} = selectPopupSettings(state);
  const missingStatus = selectWidgetConfig(state, config.widgetId) ? 'deviceRemoved' : 'noDevice';
  return {
    ...config,
    // Other apps can read a widget's image, so it never contains the user's photo.
    theme: theme === 'photo' ? 'classic' : theme,
    status: device ? 'ready' : missingStatus,
    device,
  };
}
