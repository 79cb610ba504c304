import {createSlice} from '@reduxjs/toolkit';
import {deleteDevice, mergeStoredTables} from '../actions';

const slice = createSlice({
  name: 'widgets',
  initialState: {},
  reducers: {
    setWidgetConfig(widgets, {payload: config}) {
      widgets[config.widgetId] = config;
    },
    deleteWidgetConfig(widgets, {payload: widgetId}) {
      delete widgets[widgetId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(mergeStoredTables, (widgets, {payload}) => {
        Object.assign(widgets, payload.widgets);
      })
      .addCase(deleteDevice, (widgets, {payload: deviceId}) => {
        Object.values(widgets)
          .filter(config => config.deviceId === deviceId)
          .forEach(config => {
            config.deviceId = null;
          });
      }),
});

export const {setWidgetConfig, deleteWidgetConfig} = slice.actions;
export default slice.reducer;
