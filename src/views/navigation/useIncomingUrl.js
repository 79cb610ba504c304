import {useCallback, useEffect, useState} from 'react';

/** Returns `[url, clearUrl]`: the latest URL of `links` that has not been opened yet, or null. */
export function useIncomingUrl(links) {
  const [url, setUrl] = useState(null);

  useEffect(() => {
    // If the initial URL cannot be read, the app opens on its first screen.
    links.getInitialUrl().then(
      initialUrl => initialUrl && setUrl(newerUrl => newerUrl ?? initialUrl),
      () => {},
    );
    return links.addUrlListener(setUrl);
  }, [links]);

  return [url, useCallback(() => setUrl(null), [])];
}
