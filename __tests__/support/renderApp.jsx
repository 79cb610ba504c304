import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import App from '../../App';
import TextMapView from '../../dev/fakes/TextMapView';
import {createDeviceUrl} from '../../src/rules/links';
import {createTestRuntime} from './createTestRuntime';

export const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 24, right: 0, bottom: 16, left: 0},
};
const TRANSITION_DURATION_MS = 1000;
const RUNTIME_ACTION_NAMES = ['advance', 'dispatch', 'connect', 'disconnect', 'reportSystemLevel', 'broadcast'];

/**
 * Renders the real App on createTestRuntime, and takes the same options. Jest's fake timers drive only the animations;
 * the app's time is the phone's virtual clock.
 *
 * Returns that runtime's members, each of which also lets the screen settle, and the ones below. Await every action.
 */
export async function renderApp(options = {}) {
  jest.useFakeTimers();
  const testRuntime = await createTestRuntime({
    isAppVisible: true,
    ...options,
    extraServices: {MapView: TextMapView, ...options.extraServices},
  });

  /** Runs `action`, such as a call of a `phone` control, and then completes pending promises and transitions. */
  async function perform(action) {
    await act(async () => {
      await action?.();
    });
    await act(() => testRuntime.advance());
    await act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS));
  }

  async function mountApp() {
    render(
      <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
        <App runtime={testRuntime.runtime} />
      </SafeAreaProvider>,
    );
    await perform();
  }

  /** Presses the control with the accessible `name` (a string or a RegExp) and `role`. */
  const press = (name, role = 'button') =>
    perform(() => {
      // The handler's promise is not awaited: it can be waiting for the answer to a dialog.
      fireEvent.press(screen.getByRole(role, {name}));
    });

  await mountApp();
  return {
    ...Object.fromEntries(
      RUNTIME_ACTION_NAMES.map(name => [name, (...parameters) => perform(() => testRuntime[name](...parameters))]),
    ),
    phone: testRuntime.phone,
    select: testRuntime.select,
    perform,
    press,
    openTab: name => press(name, 'tab'),
    toggleSwitch: name => press(name, 'switch'),
    pressSystemBack: () => perform(() => DeviceEventEmitter.emit('hardwareBackPress')),
    enterText: (label, text) => perform(() => fireEvent.changeText(screen.getByLabelText(label), text)),

    /** `linkName` is 'device', 'last-seen' or 'find'. */
    openDevice: ({id}, linkName = 'device') =>
      perform(() => testRuntime.phone.links.deliverUrl(createDeviceUrl(linkName, id))),

    async relaunch() {
      screen.unmount();
      await testRuntime.relaunch();
      await mountApp();
    },
  };
}
