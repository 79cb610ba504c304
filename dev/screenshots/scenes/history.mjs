const MINUTE_MS = 60000;
const CHART_LABEL = /^Battery chart/;
const DISCONNECTED = {isConnected: false, isSilent: true};

async function openHistory(scene, deviceKey) {
  await scene.openDevice(deviceKey);
  await scene.tap('History');
}

async function showSampleWeek(scene, deviceKey) {
  await scene.startWithSampleWeek();
  await scene.advance(20000);
  await openHistory(scene, deviceKey);
  await scene.waitFor('Listening time');
}

async function startWithoutHistory(scene) {
  await scene.startWithSampleWeek({deviceStates: {apple: DISCONNECTED}});
  await scene.evaluate(({app, phone}) => {
    app.killProcess();
    const items = phone.keyValueStore.getItems();
    [...items.keys()].filter(key => /\/(readings|sessions|batteries)\//.test(key)).forEach(key => items.delete(key));
    app.openApp();
  });
  await scene.waitFor('Gym buds');
}

async function listenFor(scene, minutes) {
  await scene.devices.fastPair.openCase();
  await scene.advance(3000);
  await scene.devices.fastPair.wear();
  await scene.surroundings.setDraining(true);
  await scene.advance(minutes * MINUTE_MS);
}

export default {
  week: scene => showSampleWeek(scene, 'apple'),
  sparse: scene => showSampleWeek(scene, 'fastPair'),
  'single-level': scene => showSampleWeek(scene, 'headphones'),
  touched: async scene => {
    await showSampleWeek(scene, 'apple');
    await scene.tap(/^Right/, /^Overall/);
    await scene.page.getByRole('img', {name: CHART_LABEL}).click({position: {x: 186, y: 60}});
  },
  'first-day': async scene => {
    await startWithoutHistory(scene);
    await listenFor(scene, 50);
    await openHistory(scene, 'fastPair');
    await scene.waitFor('Collecting data');
  },
  'two-days': async scene => {
    await startWithoutHistory(scene);
    await scene.phone.clock.set24HourFormat(false);
    await listenFor(scene, 70);
    await scene.devices.fastPair.closeCase();
    await scene.phone.clock.sleep(20 * 60 * MINUTE_MS);
    await scene.devices.fastPair.setState({left: 100, right: 100, case: 28});
    await listenFor(scene, 110);
    await scene.app.restartProcess();
    await scene.waitFor('Gym buds');
    await openHistory(scene, 'fastPair');
    await scene.page.getByRole('img', {name: CHART_LABEL}).click({position: {x: 190, y: 40}});
  },
  empty: async scene => {
    await startWithoutHistory(scene);
    await openHistory(scene, 'apple');
    await scene.waitFor('History appears after first readings');
  },
  loading: async scene => {
    await showSampleWeek(scene, 'apple');
    // The fake store answers at once, so the loading state never lasts long enough to capture.
    await scene.evaluate(({app}) =>
      app.getRuntime().store.dispatch({type: 'storageStatus/updateStorageStatus', payload: {isHistoryLoaded: false}}),
    );
    await scene.waitFor('Loading history');
  },
};
