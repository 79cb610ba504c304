import assert from 'node:assert/strict';
import {testWithSampleWeek} from './support/previewTest.mjs';

const POPUP_LABEL = 'Battery popup';

const openPopup = async driver => {
  await driver.tap('Home');
  await driver.devices.apple.openCase();
  await driver.waitFor(POPUP_LABEL);
};

const enableLeftBehindAlert = async driver => {
  await driver.tap('Gym buds', 'Device Settings', 'Left-behind alert', 'Home');
  await driver.advance(5000);
};

testWithSampleWeek('an opened case shows the popup for 8 s', async ({page, driver}) => {
  await openPopup(driver);
  assert.match(await page.getByLabel(POPUP_LABEL, {exact: true}).textContent(), /Gym buds/);

  await driver.advance(7000);
  assert.equal(await driver.isShown(POPUP_LABEL), true);
  await driver.advance(1000);
  assert.equal(await driver.isShown(POPUP_LABEL), false);
});

testWithSampleWeek('a tap on the popup opens the device', async ({driver}) => {
  await openPopup(driver);
  await driver.tap(POPUP_LABEL);

  assert.equal(await driver.isShown('Find Nearby'), true);
});

testWithSampleWeek('a swipe closes the popup and opens nothing', async ({page, driver}) => {
  await openPopup(driver);
  await page.getByLabel(POPUP_LABEL, {exact: true}).hover();
  await page.mouse.down();
  await page.mouse.move(200, 840);
  await page.mouse.up();

  assert.deepEqual([await driver.isShown(POPUP_LABEL), await driver.isShown('Home screen')], [false, true]);
});

testWithSampleWeek('a local file becomes the popup photo', async ({page, driver}) => {
  const buffer = await page.screenshot();
  const chooserPromise = page.waitForEvent('filechooser');
  await driver.tap('Popup', 'Use my photo');
  await (await chooserPromise).setFiles({name: 'photo.png', mimeType: 'image/png', buffer});
  await driver.waitFor('Change photo');
  await openPopup(driver);

  assert.equal(await page.getByLabel(POPUP_LABEL, {exact: true}).locator('img[src^="data:image/jpeg"]').count(), 1);
});

testWithSampleWeek('a widget is placed, follows a reading, is reconfigured and is removed', async ({page, driver}) => {
  const widget = page.getByLabel('Widget 1');
  await driver.tap('Home', 'Widgets', 'Add medium widget', 'Bars', 'Save widget');
  await driver.devices.apple.setState({left: 55});
  await driver.advance(60000);
  await driver.waitUntilSettled();
  assert.match(await widget.textContent(), /Gym buds.*50/);

  await driver.tap('Widgets', 'Reconfigure', 'Commute buds', 'Save widget');
  assert.match(await widget.textContent(), /Commute buds/);

  await driver.tap('Widgets', 'Remove');
  assert.equal(await widget.count(), 0);
});

testWithSampleWeek('a widget opens its device after process death', async ({driver}) => {
  await driver.tap('Home', 'Widgets', 'Add small widget', 'Commute buds', 'Save widget');
  await driver.app.killProcess();
  await driver.tap('Widget 1');

  assert.deepEqual([await driver.isShown('Commute buds'), await driver.isShown('Find Nearby')], [true, true]);
});

testWithSampleWeek("the shade's Stop action pauses monitoring until Resume", async ({driver}) => {
  await driver.tap('Notifications', 'Stop', 'Close shade');
  assert.equal(await driver.isShown('Monitoring is paused'), true);
  assert.equal(await driver.phone.foregroundService.isRunning(), false);

  await driver.tap('Resume');
  assert.equal(await driver.phone.foregroundService.isRunning(), true);
});

testWithSampleWeek('a restarted process keeps a new name and reads levels again', async ({driver}) => {
  await driver.tap('Gym buds', 'Device Settings');
  await driver.fill('Name', 'Running buds');
  await driver.tap('Save');
  await driver.app.restartProcess();
  await driver.devices.apple.setState({right: 65});

  await driver.tap('Running buds');
  await driver.waitFor(/^Right 60%/);
});

testWithSampleWeek('a connection after process death leads to a low alert', async ({driver}) => {
  await driver.app.killProcess();
  await driver.devices.fastPair.setState({left: 12});
  await driver.devices.fastPair.wear();

  await driver.waitFor(/^Commute buds: .* low$/);
});

testWithSampleWeek('walking away causes a left-behind alert that opens Last Seen', async ({driver}) => {
  await enableLeftBehindAlert(driver);
  await driver.devices.apple.walkAway();
  await driver.advance(30000);
  await driver.tap('Notifications', 'Did you leave Gym buds behind?');

  assert.equal(await driver.isShown('Directions'), true);
});

testWithSampleWeek('switching to a laptop causes no left-behind alert', async ({driver}) => {
  await enableLeftBehindAlert(driver);
  await driver.devices.apple.switchToLaptop();
  await driver.advance(60000);

  assert.deepEqual(await driver.phone.notifications.getVisible(), []);
});
