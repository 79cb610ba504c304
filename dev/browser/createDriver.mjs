import {callInPage, findInPage} from './callInPage.mjs';

const DRIVER_URL = new URL('./inPage/driver.js', import.meta.url);
const SIMULATOR_PARTS = ['phone', 'devices', 'surroundings', 'app', 'launcher', 'owner'];

export const START_TIME = Date.UTC(2027, 0, 8, 9, 41);

/** Drives the phone page in `frame`, a Playwright Page or Frame. docs/simulator.md describes each member. */
export const createDriver = frame => {
  const callDriver = (name, ...args) => callInPage(frame, DRIVER_URL, name, ...args);
  const waitForElement = (kind, label) => findInPage(frame, DRIVER_URL, 'waitForElement', kind, label);
  const waitUntilSettled = () => callDriver('waitUntilSettled');

  // driver.phone.screen.setOn(false) calls simulator.phone.screen.setOn(false) in the page.
  const createRemote = path =>
    new Proxy(() => {}, {
      get: (target, key) => createRemote([...path, key]),
      apply: (target, receiver, args) => callDriver('callSimulator', path, args),
    });
  const remotes = Object.fromEntries(SIMULATOR_PARTS.map(name => [name, createRemote([name])]));

  const start = async options => {
    await frame.evaluate(resetOptions => window.previewSession.reset(resetOptions), {time: START_TIME, ...options});
    await waitUntilSettled();
  };

  return {
    ...remotes,
    waitUntilSettled,
    startFresh: start,
    startWithSampleWeek: options => start({...options, hasSampleWeek: true}),
    advance: durationMs => remotes.phone.clock.advance(durationMs),
    isShown: label => callDriver('isLabelShown', label),
    getShownText: () => callDriver('getShownText'),
    getDeviceId: deviceKey => callDriver('getSavedDeviceId', deviceKey),

    waitFor: async label => {
      await waitForElement('text', label);
    },

    tap: async (...labels) => {
      for (const label of labels) {
        await (await waitForElement('control', label)).click();
      }
      await waitUntilSettled();
    },

    fill: async (label, text) => (await waitForElement('input', label)).fill(text),

    openDevice: async (deviceKey, linkName = 'device') => {
      await remotes.phone.links.deliverUrl(`earmark://${linkName}/${await callDriver('getSavedDeviceId', deviceKey)}`);
      await waitUntilSettled();
    },

    evaluate: async (pageFunction, argument) =>
      (await findInPage(frame, DRIVER_URL, 'getSimulator')).evaluate(pageFunction, argument),
  };
};
