/** Messages that the page sends through `window.ReactNativeWebView.postMessage`. */
export const READY_MESSAGE = 'ready';
export const ERROR_MESSAGE = 'error';

/** Returns the page's URL relative to the directory that scripts/buildMap.mjs writes. */
export function createPagePath({lat, lon, accuracyM, colorScheme}) {
  return `index.html?lat=${lat}&lon=${lon}&accuracyM=${accuracyM}&colorScheme=${colorScheme}`;
}

function parseNumber(parameters, name, minimum, maximum) {
  const value = Number.parseFloat(parameters.get(name));
  if (!(value >= minimum && value <= maximum)) {
    throw new RangeError(`${name} must be a number from ${minimum} to ${maximum}, received ${parameters.get(name)}`);
  }
  return value;
}

export function parsePageQuery(query) {
  const parameters = new URLSearchParams(query);
  return {
    lat: parseNumber(parameters, 'lat', -90, 90),
    lon: parseNumber(parameters, 'lon', -180, 180),
    accuracyM: parseNumber(parameters, 'accuracyM', 0, Number.MAX_VALUE),
    isDark: parameters.get('colorScheme') === 'dark',
  };
}
