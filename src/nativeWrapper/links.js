import {Linking} from 'react-native';
import {createListenerSet} from './support/createListenerSet';
import {createTaskQueue} from './support/createTaskQueue';

/**
 * Widgets and the popup open a URL through an intent. Notifee reports each notification tap both as an event and as
 * the next initial notification, so a tap is delivered by whichever of the two finds a receiver first.
 */
export function createLinks(notifeeClient) {
  const urlListeners = createListenerSet();
  const deliveredTapIds = new Set();
  // Holds a tap event back while getInitialUrl is pending, when the navigator cannot handle it yet.
  const enqueue = createTaskQueue();

  const takeTapUrl = tap => {
    if (tap === null || deliveredTapIds.has(tap.tapId)) {
      return null;
    }
    deliveredTapIds.add(tap.tapId);
    return tap.url;
  };

  const deliverTap = tap => {
    const url = urlListeners.isEmpty() ? null : takeTapUrl(tap);
    if (url !== null) {
      urlListeners.emit(url);
    }
  };

  const getInitialUrl = async () => {
    const [intentUrl, tap] = await Promise.all([Linking.getInitialURL(), notifeeClient.getInitialTap()]);
    const tapUrl = takeTapUrl(tap);
    return intentUrl ?? tapUrl;
  };

  notifeeClient.addTapListener(tap => enqueue(() => deliverTap(tap)));
  Linking.addEventListener('url', ({url}) => urlListeners.emit(url));

  return {
    getInitialUrl: () => enqueue(getInitialUrl),
    addUrlListener: urlListeners.add,
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
