import AppProviders from './AppProviders';
import LaunchGate from './components/LaunchGate';
import WidgetConfigurationScreen from './screens/WidgetConfigurationScreen';

/**
 * The root that the launcher opens to place or edit a widget. `widget` is `{widgetId, size, width, height}`, and
 * `onFinish(isSaved)` closes it.
 */
const WidgetConfigurationApp = ({runtime, widget, onFinish}) => (
  <AppProviders runtime={runtime}>
    <LaunchGate onRetry={runtime.start}>
      <WidgetConfigurationScreen widget={widget} onFinish={onFinish} />
    </LaunchGate>
  </AppProviders>
);

export default WidgetConfigurationApp;
