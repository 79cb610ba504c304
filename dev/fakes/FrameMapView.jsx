import {useColorScheme} from 'react-native';

import {createPagePath, ERROR_MESSAGE} from '../../src/map/pageContract';

/** Shows the real map page, which the preview serves at /map/, and stands in for the WebView's message bridge. */
const FrameMapView = ({lat, lon, accuracyM, onError}) => {
  const pageUrl = `/map/${createPagePath({lat, lon, accuracyM, colorScheme: useColorScheme()})}`;

  // A new frame keeps its initial window for a same-origin page, so the bridge exists before the page's script runs.
  const installBridge = frame => {
    if (frame) {
      frame.contentWindow.ReactNativeWebView = {postMessage: message => message === ERROR_MESSAGE && onError()};
    }
  };

  const verifyPage = event => {
    if (!event.target.contentDocument?.getElementById('map')) {
      onError();
    }
  };

  return <iframe key={pageUrl} ref={installBridge} title="Map" src={pageUrl} onLoad={verifyPage} style={FRAME_STYLE} />;
};

const FRAME_STYLE = {position: 'absolute', width: '100%', height: '100%', border: 0};

export default FrameMapView;
