import 'leaflet/dist/leaflet.css';
import './map.css';

import {getMapColors} from './mapColors';
import {ERROR_MESSAGE, parsePageQuery, READY_MESSAGE} from './pageContract';
import {showMap} from './showMap';

const postMessage = message => window.ReactNativeWebView?.postMessage(message);

function reportError(error) {
  console.error(error);
  postMessage(ERROR_MESSAGE);
}

/** A WebView can load its page before Android has given it a size. */
function waitForViewSize() {
  return new Promise(resolve => {
    const resolveIfSized = () => window.innerWidth > 0 && window.innerHeight > 0 && resolve();
    window.addEventListener('resize', resolveIfSized);
    resolveIfSized();
  });
}

async function startPage() {
  const {isDark, ...location} = parsePageQuery(window.location.search);
  const colors = getMapColors(isDark);
  Object.entries(colors).forEach(([name, color]) => document.documentElement.style.setProperty(`--${name}`, color));
  // Labels are measured, so their fonts have to be loaded first.
  await Promise.all([waitForViewSize(), ...[...document.fonts].map(font => font.load())]);
  await showMap(location, colors, reportError);
  document.body.classList.add('is-ready');
  postMessage(READY_MESSAGE);
}

startPage().catch(reportError);
