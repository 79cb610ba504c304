import assert from 'node:assert/strict';
import {getPhoneDriver, testWithPanel} from './support/previewTest.mjs';

// AirPods Pro in an open case: left 30, right 50, case 90.
const PASTED_FRAME = `07 19 01 0E20 35 53 39 01 00 04 ${'00'.repeat(16)}`;

const completeOnboarding = driver =>
  driver.tap('Next', 'Next', 'Next', 'Allow nearby devices', 'Allow', 'Allow notifications', 'Allow');

const addAirPods = async driver => {
  await completeOnboarding(driver);
  await driver.tap('Add device', 'AirPods Pro', 'Yes, these are mine');
  await driver.fill('Name', 'My buds');
  await driver.tap('Save', 'Continue', 'Allow', 'My buds');
};

const clickPanelButton = (page, name) => page.getByRole('button', {name, exact: true}).click();

testWithPanel('a newcomer reaches live levels by tapping through the app alone', async ({page, driver}) => {
  await addAirPods(driver);
  await driver.waitFor(/^Left 80%.*updated just now/);
  await driver.waitFor(/^Case 60%/);

  await page.getByRole('slider', {name: 'Case'}).fill('50');
  await driver.waitFor(/^Case 50%/);
});

testWithPanel('unpaired earbuds are paired and identified while another case is open', async ({page, driver}) => {
  await completeOnboarding(driver);
  await clickPanelButton(page, 'Open case');
  await driver.tap('Add device', 'Beats Fit Pro', 'Pair');
  await driver.waitFor('Beats Fit Pro found');
  await driver.tap('Yes, these are mine', 'Save', 'Not now', 'Beats Fit Pro');
  await driver.waitFor(/^Right 90%/);
});

testWithPanel('Device Detail shows a pasted frame and keeps showing it', async ({page, driver}) => {
  await addAirPods(driver);
  await page.getByLabel('Frame in hex').fill(PASTED_FRAME);
  await clickPanelButton(page, 'Broadcast');
  await driver.advance(60000);

  for (const label of [/^Left 30%/, /^Right 50%/, /^Case 90%/]) {
    assert.ok(await driver.isShown(label), `Expected ${label} in: ${await driver.getShownText()}`);
  }
});

testWithPanel('the app notices a permission that the panel revokes', async ({page, driver}) => {
  await clickPanelButton(page, 'Load sample week');
  await driver.waitFor('Gym buds');
  await page.getByRole('heading', {name: 'Permissions'}).click();
  await page.getByRole('switch', {name: 'Nearby devices'}).uncheck();

  await driver.waitFor(/nearby devices/i);
});

testWithPanel('the panel reports invalid hex', async ({page}) => {
  await page.getByLabel('Frame in hex').fill('4c00 zz');
  await clickPanelButton(page, 'Broadcast');

  assert.match(await page.getByRole('alert').textContent(), /Invalid hex "zz"/);
});

testWithPanel('a saved device survives a reload, and Reset removes it', async ({page, driver}) => {
  await addAirPods(driver);
  await page.reload();
  const reloadedDriver = await getPhoneDriver(page);
  await reloadedDriver.tap('My buds');
  await reloadedDriver.waitFor(/^Left 80%/);

  await clickPanelButton(page, 'Reset');
  await reloadedDriver.tap('Set up later');
  await reloadedDriver.waitFor('No earbuds yet');
});

testWithPanel("the panel changes the phone's color scheme and text size", async ({page, driver}) => {
  const text = page.frameLocator('iframe').getByText('Set up later');
  const getDisplay = () =>
    text.evaluate(element => ({
      isDark: window.matchMedia('(prefers-color-scheme: dark)').matches,
      fontSize: parseFloat(window.getComputedStyle(element).fontSize),
    }));
  await clickPanelButton(page, 'Light');
  await driver.waitUntilSettled();
  const initialDisplay = await getDisplay();

  await clickPanelButton(page, 'Dark');
  await clickPanelButton(page, '130%');
  await driver.waitUntilSettled();

  const display = await getDisplay();
  assert.deepEqual([initialDisplay.isDark, display.isDark], [false, true]);
  assert.equal((display.fontSize / initialDisplay.fontSize).toFixed(2), '1.30');
});

testWithPanel('the panel is collapsed in a narrow window', async ({page}) => {
  const panel = page.getByLabel('Simulator', {exact: true});
  await page.setViewportSize({width: 420, height: 800});
  assert.equal(await panel.isVisible(), false);

  await clickPanelButton(page, 'Simulator');
  assert.equal(await panel.isVisible(), true);
});
