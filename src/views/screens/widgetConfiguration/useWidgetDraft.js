import {useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {selectDevice} from '../../../redux/selectors/devices';
import {selectDefaultWidgetConfig, selectWidgetConfig} from '../../../redux/selectors/output';

function selectDraft(state, widget, changes) {
  const defaultConfig = selectDefaultWidgetConfig(state, widget);
  const draft = {...defaultConfig, ...selectWidgetConfig(state, widget.widgetId), ...changes};
  return selectDevice(state, draft.deviceId) ? draft : {...draft, deviceId: defaultConfig.deviceId};
}

/** Returns `[config, updateConfig]` for an unsaved WidgetConfig. Its `deviceId` is null only if no device is saved. */
export function useWidgetDraft(widget) {
  const [changes, setChanges] = useState({});
  const config = useSelector(state => selectDraft(state, widget, changes), shallowEqual);
  return [config, newChanges => setChanges(previousChanges => ({...previousChanges, ...newChanges}))];
}
