import {createEmitter} from './emitter';

export const createFakeLinks = ({reportEffect}) => {
  const deliveries = createEmitter();
  const openedUrls = [];
  let initialUrl = null;
  let isMapsAppInstalled = true;

  const setInitialUrl = url => {
    initialUrl = url;
  };

  return {
    service: {
      getInitialUrl: () => initialUrl,
      addUrlListener: deliveries.addListener,
      openUrl: url => {
        if (!isMapsAppInstalled) {
          throw new Error(`No Activity handles url "${url}".`);
        }
        openedUrls.push(url);
        reportEffect('urlOpened', {url});
      },
    },
    controls: {
      setInitialUrl,
      /** An intent for an existing Activity. Use `setInitialUrl` for the intent that creates one. */
      deliverUrl: url => {
        deliveries.emit(url);
      },
      addUrlListener: deliveries.addListener,
      getOpenedUrls: () => [...openedUrls],
      isMapsAppInstalled: () => isMapsAppInstalled,
      setMapsAppInstalled: isInstalled => {
        isMapsAppInstalled = isInstalled;
      },
    },
    handleProcessDeath: () => setInitialUrl(null),
  };
};
