import {useEffect, useRef} from 'react';
import {registerWidgetConfigurationScreen, registerWidgetTaskHandler} from 'react-native-android-widget';
import {getProviderSize} from './widgetProviders';

// WIDGET_CLICK is absent because the library opens the app or the URL natively.
const EVENT_TYPES = {
  WIDGET_ADDED: 'update',
  WIDGET_UPDATE: 'update',
  WIDGET_RESIZED: 'update',
  WIDGET_DELETED: 'delete',
};

export function registerWidgetHandlers(runtime, ConfigurationApp) {
  const handleWidgetEvent = (type, {widgetId, widgetName}) =>
    runtime.handleWidgetEvent({type, widgetId, size: getProviderSize(widgetName)});

  registerWidgetTaskHandler(async ({widgetAction, widgetInfo}) => {
    if (widgetAction in EVENT_TYPES) {
      await handleWidgetEvent(EVENT_TYPES[widgetAction], widgetInfo);
    }
  });

  const ConfigurationRoot = ({widgetInfo, setResult}) => {
    const {widgetId, widgetName, width, height} = widgetInfo;
    // setResult finishes whichever Activity is current, and crashes the process if there is none.
    const canSetResultRef = useRef(true);
    useEffect(() => {
      canSetResultRef.current = true;
      return () => {
        canSetResultRef.current = false;
      };
    }, []);

    const finishConfiguration = async isSaved => {
      // Android sends no update after a configuration, so the widget is drawn before the Activity finishes.
      if (isSaved) {
        await handleWidgetEvent('update', widgetInfo);
      }
      if (canSetResultRef.current) {
        canSetResultRef.current = false;
        setResult(isSaved ? 'ok' : 'cancel');
      }
    };
    const widget = {widgetId, size: getProviderSize(widgetName), width, height};
    return <ConfigurationApp runtime={runtime} widget={widget} onFinish={finishConfiguration} />;
  };
  registerWidgetConfigurationScreen(ConfigurationRoot);
}
