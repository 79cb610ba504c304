import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {resolveWidgetBounds} from '../../layouts/widgetLayout';
import {selectWidgetConfig} from '../../redux/selectors/output';
import {saveWidgetConfig} from '../../redux/thunks/widgets';
import Button from '../components/Button';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import WidgetStage from '../components/WidgetStage';
import {useSnackbar} from '../hooks/useSnackbar';
import DevicePicker from './widgetConfiguration/DevicePicker';
import NoDevicesState from './widgetConfiguration/NoDevicesState';
import {useWidgetDraft} from './widgetConfiguration/useWidgetDraft';
import WidgetFields from './widgetConfiguration/WidgetFields';

const TITLE = 'Battery widget';
const MAX_PREVIEW_HEIGHT = 200;

const WidgetConfigurationScreen = ({widget, onFinish}) => {
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const [config, updateConfig] = useWidgetDraft(widget);
  const isConfigured = useSelector(state => selectWidgetConfig(state, widget.widgetId) !== undefined);
  const [isSaving, setIsSaving] = useState(false);
  const bounds = resolveWidgetBounds(widget.size, widget);
  const cancelConfiguration = () => onFinish(false);

  const saveConfiguration = async () => {
    setIsSaving(true);
    if (await dispatch(saveWidgetConfig(config))) {
      onFinish(true);
    } else {
      setIsSaving(false);
      showSnackbar("Earmark couldn't save the widget. Free up some storage and try again.");
    }
  };

  if (config.deviceId === null) {
    return (
      <Screen title={TITLE} onBack={cancelConfiguration}>
        <NoDevicesState isConfigured={isConfigured} onKeep={() => onFinish(true)} />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      onBack={cancelConfiguration}
      overlap={80}
      footer={<Button label="Save widget" isLoading={isSaving} onPress={saveConfiguration} />}
    >
      <WidgetStage config={config} bounds={bounds} maxWidgetHeight={Math.min(bounds.height, MAX_PREVIEW_HEIGHT)} />
      <WidgetFields config={config} onChange={updateConfig} />
      <SectionTitle>Device</SectionTitle>
      <DevicePicker deviceId={config.deviceId} onDeviceChange={deviceId => updateConfig({deviceId})} />
    </Screen>
  );
};

export default WidgetConfigurationScreen;
