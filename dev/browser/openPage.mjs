// Output of libraries on the web only. Everything else at warning or error level is a problem.
const LIBRARY_MESSAGE_PATTERNS = [
  /^BackHandler is not supported on web/,
  /^Accessing element\.ref was removed/,
  /^Animated: `useNativeDriver` is not supported/,
  /^props\.pointerEvents is deprecated/,
  /^TouchableWithoutFeedback is deprecated/,
];

export const LOAD_TIMEOUT_MS = 120000;
const ACTION_TIMEOUT_MS = 20000;

/**
 * Opens `url` in a new context. Resolves to `{page, takeProblems}`, which returns and clears the console errors and
 * warnings, the uncaught errors, and the requests to another origin. Such a request is aborted.
 */
export const openPage = async (browser, url, contextOptions) => {
  const context = await browser.newContext({
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  const problems = [];
  const {origin} = new URL(url);

  await context.route(
    requestUrl => requestUrl.origin !== origin,
    route => {
      problems.push(`Request to ${route.request().url()}`);
      return route.abort();
    },
  );

  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  page.on('pageerror', error => problems.push(`Uncaught ${error.stack || error}`));
  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !LIBRARY_MESSAGE_PATTERNS.some(pattern => pattern.test(message.text()))) {
      problems.push(`console.${message.type()}: ${message.text()} (${message.location().url})`);
    }
  });
  await page.goto(url);

  return {page, takeProblems: () => problems.splice(0)};
};
