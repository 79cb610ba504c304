import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {WebView} from 'react-native-webview';

import {createPagePath, READY_MESSAGE} from '../map/pageContract';

const MAP_DIRECTORY_URL = 'file:///android_asset/map/';

// A page whose script is missing or cannot run sends no message at all.
const READY_TIMEOUT_MS = 15000;

// The library hands a URL outside this list to the browser, so every URL has to reach onShouldStartLoadWithRequest.
const ALL_ORIGINS = ['*'];

const MapView = ({lat, lon, accuracyM, onError}) => {
  const pageUrl = MAP_DIRECTORY_URL + createPagePath({lat, lon, accuracyM, colorScheme: useColorScheme()});
  const [readyUrl, setReadyUrl] = useState(null);
  const reportTimeout = useEffectEvent(() => onError());

  useEffect(() => {
    if (readyUrl !== pageUrl) {
      const timeout = setTimeout(reportTimeout, READY_TIMEOUT_MS);
      return () => clearTimeout(timeout);
    }
  }, [pageUrl, readyUrl]);

  return (
    <WebView
      source={{uri: pageUrl}}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({url}) => url === pageUrl}
      setSupportMultipleWindows={false}
      onMessage={({nativeEvent}) => (nativeEvent.data === READY_MESSAGE ? setReadyUrl(pageUrl) : onError())}
      onError={() => onError()}
      onRenderProcessGone={() => onError()}
      setBuiltInZoomControls={false}
      overScrollMode="never"
      nestedScrollEnabled
      // The page lays out its labels at a fixed size; the screen repeats the essentials as text that scales.
      textZoom={100}
      style={styles.webView}
    />
  );
};

const styles = StyleSheet.create({
  webView: {backgroundColor: 'transparent'},
});

export default MapView;
