import {act, render, screen} from '@testing-library/react-native';
import {useColorScheme} from 'react-native';

import {ERROR_MESSAGE, parsePageQuery, READY_MESSAGE} from '../../src/map/pageContract';
import MapView from '../../src/nativeWrapper/MapView';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const LOCATION = {lat: -33.8568, lon: 151.2153, accuracyM: 12.5};

const getWebViewProps = () => screen.root.props;
const sendMessage = data => act(() => getWebViewProps().onMessage({nativeEvent: {data}}));

function renderMap() {
  const onError = jest.fn();
  render(<MapView {...LOCATION} onError={onError} />);
  return onError;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('loads the bundled page with the location and the color scheme', () => {
  useColorScheme.mockReturnValueOnce('dark');
  renderMap();

  const [path, query] = getWebViewProps().source.uri.split('?');
  expect(path).toBe('file:///android_asset/map/index.html');
  expect(parsePageQuery(query)).toEqual({...LOCATION, isDark: true});
});

test('allows no navigation but to the page itself', () => {
  renderMap();

  const {onShouldStartLoadWithRequest, source} = getWebViewProps();
  expect(onShouldStartLoadWithRequest({url: source.uri})).toBe(true);
  expect(onShouldStartLoadWithRequest({url: 'https://example.com/'})).toBe(false);
  expect(onShouldStartLoadWithRequest({url: 'file:///android_asset/other.html'})).toBe(false);
});

test.each(['onError', 'onRenderProcessGone'])("reports the WebView's %s", eventName => {
  const onError = renderMap();

  getWebViewProps()[eventName]({nativeEvent: {}});

  expect(onError).toHaveBeenCalledTimes(1);
});

test('reports an error that the page sends after it was ready', () => {
  const onError = renderMap();

  sendMessage(READY_MESSAGE);
  sendMessage(ERROR_MESSAGE);

  expect(onError).toHaveBeenCalledTimes(1);
});

test('reports a page that is not ready within 15 s', () => {
  const onError = renderMap();

  jest.advanceTimersByTime(15000);

  expect(onError).toHaveBeenCalledTimes(1);
});

test('reports no timeout for a page that became ready', () => {
  const onError = renderMap();

  sendMessage(READY_MESSAGE);
  jest.advanceTimersByTime(60000);

  expect(onError).not.toHaveBeenCalled();
});
