import fc from 'fast-check';
import {createStoredItems} from '../../dev/sampleData/storedItems';
import {selectStorageStatus, selectStoredTables} from '../../src/redux/selectors/storage';
import {MINUTE_MS} from '../../src/rules/time';
import {parseKey} from '../../src/storage/keys';
import storedValues from '../fixtures/storageV1.json';
import {ALL_DEVICES, PROPERTY_OPTIONS, applyEvents, arbitraryEvents} from '../support/arbitraryEvents';
import {createTestRuntime} from '../support/createTestRuntime';
import {failOnConsoleErrors} from '../support/failOnConsoleErrors';

failOnConsoleErrors();

const ITEMS = new Map(Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]));

const parseItems = items => Object.fromEntries([...items].map(([key, text]) => [key, JSON.parse(text)]));

function getLoadedValue(app, key) {
  const {tableName, rowId} = parseKey(key);
  return app.select(selectStoredTables)[tableName][rowId];
}

function expectKeysLoaded(app, keys) {
  expect(keys.map(key => [key, getLoadedValue(app, key)])).toEqual(keys.map(key => [key, storedValues[key]]));
}

const launchWithItems = (storedItems, preparePhone) =>
  createTestRuntime({
    storedItems,
    preparePhone(phone) {
      phone.photos.addFile(storedValues['earmark/v1/settings/popup'].photoPath);
      preparePhone?.(phone);
    },
  });

test('the format v1 fixture opens whole', async () => {
  expectKeysLoaded(await launchWithItems(ITEMS), [...ITEMS.keys()]);
});

test('the format v1 fixture has a row in every table', async () => {
  const tables = (await launchWithItems(ITEMS)).select(selectStoredTables);
  expect(Object.keys(tables).filter(tableName => Object.keys(tables[tableName]).length === 0)).toEqual([]);
});

test.each([...ITEMS.keys()])('a corrupt or truncated %s is kept in quarantine, and the other keys load', key => {
  const text = ITEMS.get(key);
  const damagedText = fc.oneof(
    fc.nat(text.length - 1).map(length => text.slice(0, length)),
    fc.string().map(garbage => `#${garbage}`),
    fc.constantFrom('null', '7', '[1]', '{"version":2}'),
  );
  return fc.assert(
    fc.asyncProperty(damagedText, async damage => {
      const app = await launchWithItems(new Map([...ITEMS, [key, damage]]));
      expect(app.select(selectStorageStatus)).toMatchObject({loadStatus: 'ready', hasQuarantinedData: true});
      expect(app.phone.keyValueStore.getItems().get(`earmark/quarantine/${key}#1`)).toBe(damage);
      expectKeysLoaded(
        app,
        [...ITEMS.keys()].filter(otherKey => otherKey !== key),
      );
    }),
    {...PROPERTY_OPTIONS, numRuns: 6},
  );
});

test.each([...ITEMS.keys()])('%s from a newer version is reported, and no key is lost', async key => {
  const items = new Map(
    [...ITEMS].map(([storedKey, text]) => [storedKey === key ? key.replace('/v1/', '/v2/') : storedKey, text]),
  );
  const app = await launchWithItems(items);
  expect(app.select(selectStorageStatus)).toMatchObject({loadStatus: 'ready', hasNewerVersion: true});
  expect([...app.phone.keyValueStore.getItems()]).toEqual(expect.arrayContaining([...items]));
});

test('when every read fails a banner says so, and everything loads once reads work', async () => {
  const app = await launchWithItems(ITEMS, phone => phone.setCallError('keyValueStore.getItem', new Error('Injected')));
  expect(app.select(selectStorageStatus)).toMatchObject({loadStatus: 'ready', hasReadFailure: true});
  app.phone.setCallError('keyValueStore.getItem', null);
  await app.advance(MINUTE_MS);
  await app.relaunch();
  expectKeysLoaded(app, [...ITEMS.keys()]);
});

test('everything that happened on a full disk is stored once there is space', () =>
  fc.assert(
    fc.asyncProperty(arbitraryEvents, async events => {
      const app = await createTestRuntime({devices: ALL_DEVICES});
      app.phone.keyValueStore.setWriteFailing(true);
      await app.connect(ALL_DEVICES[0]);
      await applyEvents(
        app,
        events.filter(({type}) => type !== 'relaunch'),
      );
      expect(app.select(selectStorageStatus).hasWriteFailure).toBe(true);
      app.phone.keyValueStore.setWriteFailing(false);
      await app.advance(MINUTE_MS);
      expect(parseItems(app.phone.keyValueStore.getItems())).toEqual(
        parseItems(createStoredItems(app.select(selectStoredTables))),
      );
    }),
    {...PROPERTY_OPTIONS, numRuns: 15},
  ));
