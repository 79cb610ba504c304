import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import WidgetConfigurationApp from '../../src/views/WidgetConfigurationApp';
import {WINDOW_METRICS} from './renderApp';

export const MEDIUM_WIDGET = {widgetId: 7, size: 'm', width: 328, height: 168};

/**
 * Places `widget` on the launcher of `app` (from createTestRuntime) and opens its configuration screen. Like the phone,
 * draws the widget when the screen finishes with `isSaved`.
 */
export async function renderWidgetConfiguration(app, widget = MEDIUM_WIDGET) {
  jest.useFakeTimers();
  const {widgetId, size} = widget;
  const onFinish = jest.fn(isSaved => isSaved && app.runtime.handleWidgetEvent({type: 'update', widgetId, size}));
  app.phone.widgets.place(widget);
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <WidgetConfigurationApp runtime={app.runtime} widget={widget} onFinish={onFinish} />
    </SafeAreaProvider>,
  );
  await act(() => app.advance());

  async function press(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, {name}));
    await act(() => app.advance());
  }

  return {onFinish, press, selectOption: name => press(name, 'radio')};
}
