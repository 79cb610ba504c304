import {createServicesOnMocks, recordValues} from '../support/native/mockNativeLayer';

let native;
let services;

beforeEach(() => {
  jest.useFakeTimers();
  ({native, services} = createServicesOnMocks());
});

afterEach(() => {
  jest.useRealTimers();
});

const MAC = 'AA:BB:CC:00:00:01';

describe('systemBattery', () => {
  test.each([
    [0, 0],
    [100, 100],
    [-1, null],
    [-100, null],
    [101, null],
  ])('the native level %i is reported as %s', async (level, expectedLevel) => {
    const events = recordValues(services.systemBattery.addLevelListener);
    native.EarmarkSystemBattery.getLevel.mockResolvedValue(level);
    native.emitKotlinEvent('earmarkBatteryLevel', {macAddress: MAC, level});
    expect(await services.systemBattery.getLevel(MAC)).toBe(expectedLevel);
    expect(events).toEqual([{macAddress: MAC, level: expectedLevel}]);
  });
});

describe('clock', () => {
  test('only a timeout that was not cleared fires', () => {
    const firedNames = [];
    services.clock.setTimeout(() => firedNames.push('kept'), 100);
    services.clock.clearTimeout(services.clock.setTimeout(() => firedNames.push('cleared'), 100));
    jest.advanceTimersByTime(100);
    expect(firedNames).toEqual(['kept']);
  });

  test("is24HourFormat returns the phone's setting", async () => {
    native.EarmarkSystemSettings.is24HourFormat.mockResolvedValue(false);
    expect(await services.clock.is24HourFormat()).toBe(false);
  });
});

describe('appState', () => {
  test('the app is visible only in the active state', () => {
    const values = recordValues(services.appState.addVisibilityListener);
    native.setAppState('active');
    expect(services.appState.isVisible()).toBe(true);
    native.setAppState('background');
    expect(services.appState.isVisible()).toBe(false);
    expect(values).toEqual([true, false]);
  });
});

describe('screen', () => {
  test.each([true, false])('setKeepAwake passes %s to Kotlin', async isKeptAwake => {
    await services.screen.setKeepAwake(isKeptAwake);
    expect(native.EarmarkScreen.setKeepAwake).toHaveBeenCalledWith(isKeptAwake);
  });

  test('a state change is delivered as a boolean', () => {
    const values = recordValues(services.screen.addStateListener);
    native.emitKotlinEvent('earmarkScreenState', {isOn: false});
    expect(values).toEqual([false]);
  });
});

describe('media', () => {
  test('a playback change is delivered as a boolean', () => {
    const values = recordValues(services.media.addPlaybackListener);
    native.emitKotlinEvent('earmarkPlayback', {isPlaying: true});
    expect(values).toEqual([true]);
  });

  test.each([
    ['pause', 'play'],
    ['play', 'pause'],
  ])('%s does not send %s', async (command, otherCommand) => {
    await services.media[command]();
    expect(native.EarmarkMedia[command]).toHaveBeenCalledTimes(1);
    expect(native.EarmarkMedia[otherCommand]).not.toHaveBeenCalled();
  });
});

describe('vibration', () => {
  test('the duration reaches the native module', () => {
    services.vibration.vibrate(40);
    expect(native.Vibration.vibrate).toHaveBeenCalledWith(40);
  });
});
