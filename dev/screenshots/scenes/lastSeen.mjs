const LOWER_MANHATTAN = {lat: 40.7306, lon: -73.9866, accuracyM: 14};

const getMapPage = scene => scene.page.frameLocator('iframe[title="Map"]');

async function openLastSeen(scene, deviceKey) {
  await scene.openDevice(deviceKey, 'last-seen');
  await scene.waitFor('Last Seen');
}

async function openMap(scene, deviceKey) {
  await openLastSeen(scene, deviceKey);
  await getMapPage(scene).locator('.is-ready').waitFor();
}

/** The Apple pair disconnects at `fix`, with the left bud in the case. */
async function showSavedLocation(scene, fix) {
  await scene.startWithSampleWeek({fix});
  await scene.advance(30000);
  await scene.devices.apple.setPosition('left', 'case');
  await scene.advance(10000);
  await scene.devices.apple.walkAway();
  await scene.advance(12 * 60000);
  await openMap(scene, 'apple');
}

async function showStoredRecord(scene, options) {
  await scene.startWithSampleWeek(options);
  await openMap(scene, 'fastPair');
}

async function showFailedFix(scene, elapsedMs) {
  await scene.startWithSampleWeek({fix: null, deviceStates: {fastPair: {isConnected: true}}});
  await scene.devices.fastPair.disconnect();
  await scene.advance(elapsedMs);
  await openMap(scene, 'fastPair');
}

const showNoRecord = (deviceKey, options) => async scene => {
  await scene.startWithSampleWeek(options);
  await openLastSeen(scene, deviceKey);
};

export default {
  saved: scene => showSavedLocation(scene, LOWER_MANHATTAN),
  // A change of color scheme reloads the map, so only the variants before the first change show the close-up.
  'close-up': async scene => {
    await showStoredRecord(scene);
    await getMapPage(scene).getByRole('button').click();
    await getMapPage(scene).locator('.pointer').first().waitFor();
  },
  approximate: scene => showSavedLocation(scene, {lat: 38.72, lon: -9.3, accuracyM: 3000}),
  connected: scene => showStoredRecord(scene, {deviceStates: {fastPair: {isConnected: true}}}),
  locating: scene => showFailedFix(scene, 2000),
  'missed-fix': scene => showFailedFix(scene, 21000),
  'denied-with-record': scene => showStoredRecord(scene, {grants: {location: false}}),
  'map-failure': async scene => {
    await showStoredRecord(scene);
    await getMapPage(scene)
      .locator('body')
      .evaluate(() => globalThis.ReactNativeWebView.postMessage('error'));
    await scene.waitFor("The map couldn't be loaded");
  },
  'delete-dialog': async scene => {
    await showStoredRecord(scene);
    await scene.tap('Delete location');
  },
  off: showNoRecord('headphones'),
  empty: showNoRecord('apple', {grants: {backgroundLocation: false}, deviceStates: {apple: {isConnected: false}}}),
  denied: showNoRecord('apple', {grants: {location: false}}),
  paused: showNoRecord('apple', {grants: {bluetooth: false}}),
};
