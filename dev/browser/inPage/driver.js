import {selectDevices} from '../../../src/redux/selectors/devices';
import {findByLabel, findInput, findTarget, getShownText} from './elements';

export {getShownText};

const QUIET_PERIOD_MS = 90;
const SETTLE_TIMEOUT_MS = 1500;
const WAIT_STEP_MS = 500;
const WAIT_TIMEOUT_MS = 60000;
const FINDERS = {text: label => findByLabel(label)[0], control: findTarget, input: findInput};

export const getSimulator = () => window.previewSession.getSimulator();

const waitForFrame = () => new Promise(requestAnimationFrame);

const isAnimating = () =>
  document
    .getAnimations()
    .some(animation => animation.playState === 'running' && animation.effect.getTiming().iterations !== Infinity);

/** Resolves when due timers have run and the DOM has stopped changing. The virtual time stays the same. */
export const waitUntilSettled = async () => {
  const startTime = performance.now();
  let changeTime = startTime;
  let quietFrameCount = 0;
  const recordChange = () => {
    changeTime = performance.now();
    quietFrameCount = 0;
  };
  const observer = new window.MutationObserver(recordChange);
  observer.observe(document.body, {subtree: true, childList: true, attributes: true, characterData: true});
  // On a busy computer the period can pass without a frame, so frames are counted too.
  const isQuiet = () => quietFrameCount >= 3 && performance.now() - changeTime >= QUIET_PERIOD_MS && !isAnimating();
  do {
    await getSimulator().phone.clock.advance(0);
    await waitForFrame();
    quietFrameCount += 1;
  } while (!isQuiet() && performance.now() - startTime < SETTLE_TIMEOUT_MS);
  observer.disconnect();
  await document.fonts.ready;
};

/** Advances the virtual clock until an element of `kind` ('text', 'control' or 'input') matches `label`. */
export const waitForElement = async (kind, label) => {
  const findElement = () => FINDERS[kind](label);
  await waitUntilSettled();
  for (let elapsedMs = 0; !findElement(); elapsedMs += WAIT_STEP_MS) {
    if (elapsedMs >= WAIT_TIMEOUT_MS) {
      throw new Error(`No ${kind} matches "${label}" after ${WAIT_TIMEOUT_MS} ms. Shown: ${getShownText()}`);
    }
    await getSimulator().phone.clock.advance(WAIT_STEP_MS);
    await waitForFrame();
    await waitForFrame();
    if (findElement()) {
      await waitUntilSettled();
    }
  }
  return findElement();
};

export const isLabelShown = async label => {
  await waitUntilSettled();
  return findByLabel(label).length > 0;
};

/** Calls the simulator's method at `path`, such as ['phone', 'screen', 'setOn']. */
export const callSimulator = async (path, args) => {
  const simulator = getSimulator();
  const receiver = path.slice(0, -1).reduce((object, key) => object?.[key], simulator);
  if (typeof receiver?.[path.at(-1)] !== 'function') {
    throw new Error(`The simulator has no method ${path.join('.')}.`);
  }
  const result = await receiver[path.at(-1)](...args);
  simulator.notifyChange();
  await simulator.phone.clock.advance(0);
  return result;
};

export const getSavedDeviceId = deviceKey => {
  const {devices, app} = getSimulator();
  const {macAddress} = devices[deviceKey].identity;
  const savedDevice = selectDevices(app.getRuntime().store.getState()).find(device => device.macAddress === macAddress);
  if (!savedDevice) {
    throw new Error(`The app has no saved device for deviceKey "${deviceKey}".`);
  }
  return savedDevice.id;
};
