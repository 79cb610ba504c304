import {removeDevice} from '../../src/redux/thunks/devices';
import {saveAlertSettings} from '../../src/redux/thunks/settings';
import {recordNotifications} from '../support/appQueries';
import {FAST_PAIR_DEVICE, HEADPHONES_DEVICE, OPEN_CASE, createTestRuntime} from '../support/createTestRuntime';

async function createAlertApp(device, kind, options) {
  const app = await createTestRuntime({devices: [device], ...options});
  await app.connect(device);
  return {app, getAlerts: recordNotifications(app, kind)};
}

async function reportLevels(app, levels) {
  for (const level of levels) {
    await app.reportSystemLevel(HEADPHONES_DEVICE, level);
  }
}

async function broadcastCaseLevels(app, levels, caseCharging) {
  for (const level of levels) {
    await app.broadcast(FAST_PAIR_DEVICE, {left: 90, right: 90, case: level, caseCharging, ...OPEN_CASE});
  }
}

describe('low battery', () => {
  test('names the device and the bud, and opens the device', async () => {
    const {app, getAlerts} = await createAlertApp(FAST_PAIR_DEVICE, 'lowBattery');
    await app.broadcast(FAST_PAIR_DEVICE, {left: 45, right: 20});
    expect(getAlerts()).toMatchObject([
      {title: 'Commute buds: right earbud low', body: 'Right 20%. Time to charge.', url: 'earmark://device/fast-pair'},
    ]);
  });

  test.each([
    [[21], 0],
    [[20, 19, 5], 1],
    [[20, 30, 19], 1],
    [[20, 31, 19], 2],
  ])('the levels %j give %i alerts', async (levels, alertCount) => {
    const {app, getAlerts} = await createAlertApp(HEADPHONES_DEVICE, 'lowBattery');
    await reportLevels(app, levels);
    expect(getAlerts()).toHaveLength(alertCount);
  });

  test('names the bud although the system level arrives first', async () => {
    const {app, getAlerts} = await createAlertApp(FAST_PAIR_DEVICE, 'lowBattery');
    await app.reportSystemLevel(FAST_PAIR_DEVICE, 12);
    await app.broadcast(FAST_PAIR_DEVICE, {left: 12, right: 45, seconds: 20});
    expect(getAlerts()).toMatchObject([{title: 'Commute buds: left earbud low'}]);
  });

  test('uses the system level 15 s after a connect that brings no frame', async () => {
    const {app, getAlerts} = await createAlertApp(FAST_PAIR_DEVICE, 'lowBattery');
    await app.reportSystemLevel(FAST_PAIR_DEVICE, 12);
    await app.advance(15000);
    expect(getAlerts()).toMatchObject([{title: 'Commute buds: battery low'}]);
  });

  test('a level from before a reconnect gives no second alert', async () => {
    const {app, getAlerts} = await createAlertApp(HEADPHONES_DEVICE, 'lowBattery');
    await reportLevels(app, [15]);
    await app.disconnect(HEADPHONES_DEVICE);
    await app.advance(60000);
    await app.connect(HEADPHONES_DEVICE);
    await app.advance(60000);
    expect(getAlerts()).toHaveLength(1);
  });

  test('a charging bud gives no alert', async () => {
    const {app, getAlerts} = await createAlertApp(FAST_PAIR_DEVICE, 'lowBattery');
    await app.broadcast(FAST_PAIR_DEVICE, {left: 80, right: 10, rightPosition: 'case'});
    expect(getAlerts()).toEqual([]);
  });

  test('a reconnect repeats the alert for the same level', async () => {
    const {app, getAlerts} = await createAlertApp(HEADPHONES_DEVICE, 'lowBattery');
    await reportLevels(app, [15]);
    await app.disconnect(HEADPHONES_DEVICE);
    await app.advance(1000);
    await app.connect(HEADPHONES_DEVICE);
    await reportLevels(app, [15]);
    expect(getAlerts()).toHaveLength(2);
  });

  test('a repeated connect event does not repeat the alert', async () => {
    const {app, getAlerts} = await createAlertApp(HEADPHONES_DEVICE, 'lowBattery');
    await reportLevels(app, [15]);
    await app.connect(HEADPHONES_DEVICE);
    await reportLevels(app, [14]);
    expect(getAlerts()).toHaveLength(1);
  });

  test('a relaunch does not repeat the alert', async () => {
    const {app, getAlerts} = await createAlertApp(HEADPHONES_DEVICE, 'lowBattery');
    await reportLevels(app, [15]);
    await app.relaunch();
    await reportLevels(app, [14]);
    expect(getAlerts()).toHaveLength(1);
  });

  test('raising the threshold above the level alerts', async () => {
    const {app, getAlerts} = await createAlertApp(HEADPHONES_DEVICE, 'lowBattery');
    await reportLevels(app, [40]);
    await app.dispatch(saveAlertSettings({lowThreshold: 45}));
    expect(getAlerts()).toHaveLength(1);
  });

  test.each([
    ['it is switched off', {alertSettings: {lowEnabled: false}}],
    ['monitoring is stopped', {appSettings: {isMonitoringEnabled: false}}],
  ])('there is no alert while %s', async (condition, options) => {
    const {app, getAlerts} = await createAlertApp(HEADPHONES_DEVICE, 'lowBattery', options);
    await reportLevels(app, [10]);
    expect(getAlerts()).toEqual([]);
  });

  test('an alert that could not be posted is sent with the next reading', async () => {
    const {app, getAlerts} = await createAlertApp(HEADPHONES_DEVICE, 'lowBattery');
    app.phone.setCallError('notifications.show', new Error('Injected failure'));
    await reportLevels(app, [15]);
    app.phone.setCallError('notifications.show', null);
    await reportLevels(app, [14]);
    expect(getAlerts()).toHaveLength(1);
  });

  test('removing the device withdraws its alert', async () => {
    const {app} = await createAlertApp(HEADPHONES_DEVICE, 'lowBattery');
    await reportLevels(app, [15]);
    await app.dispatch(removeDevice(HEADPHONES_DEVICE.id));
    expect(app.phone.notifications.getVisible()).toEqual([]);
  });
});

describe('full case', () => {
  test.each([
    [[99, 100, 100], true, 1],
    [[100], false, 0],
    [[100, 96, 100], true, 1],
    [[100, 95, 100], true, 2],
  ])('the case levels %j with charging %s give %i alerts', async (levels, isCharging, alertCount) => {
    const {app, getAlerts} = await createAlertApp(FAST_PAIR_DEVICE, 'caseFull');
    await broadcastCaseLevels(app, levels, isCharging);
    expect(getAlerts()).toHaveLength(alertCount);
  });
});

describe('low case', () => {
  test.each([
    [[21], false, 0],
    [[20, 15], false, 1],
    [[15], true, 0],
    [[20, 30, 20], false, 1],
    [[20, 31, 20], false, 2],
    [[null], false, 0],
  ])('the case levels %j with charging %s give %i reminders', async (levels, isCharging, alertCount) => {
    const {app, getAlerts} = await createAlertApp(FAST_PAIR_DEVICE, 'lowCase', {alertSettings: {lowCaseEnabled: true}});
    await broadcastCaseLevels(app, levels, isCharging);
    expect(getAlerts()).toHaveLength(alertCount);
  });

  test('is off by default', async () => {
    const {app, getAlerts} = await createAlertApp(FAST_PAIR_DEVICE, 'lowCase');
    await broadcastCaseLevels(app, [10], false);
    expect(getAlerts()).toEqual([]);
  });
});
