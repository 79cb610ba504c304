export const selectPopupSettings = state => state.settings.popup;

export const selectAlertSettings = state => state.settings.alerts;

export const selectAppSettings = state => state.settings.app;
