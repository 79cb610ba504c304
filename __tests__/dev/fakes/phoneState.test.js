import {createFakePhone} from '../../../dev/fakes/createFakePhone';

const FIX = {lat: 1, lon: 2, accuracyM: 3};

test.each([
  ['resolves after 1 s with a fix', FIX, 1000, FIX],
  ['rejects at its timeout without a fix', null, 20000, expect.any(Error)],
])('getFix %s', async (title, fix, delayMs, expectedResult) => {
  const {services, location, clock} = createFakePhone();
  const callback = jest.fn();
  location.setFix(fix);
  services.location.getFix(20000).then(callback, callback);
  await clock.advance(delayMs - 1);
  expect(callback).not.toHaveBeenCalled();
  await clock.advance(1);
  expect(callback).toHaveBeenCalledWith(expectedResult);
});

test('getFix rejects without the permission', async () => {
  const {services} = createFakePhone({grants: {location: false}});
  await expect(services.location.getFix(20000)).rejects.toThrow('location permission');
});

test("media reports the app's own play and pause", async () => {
  const {services} = createFakePhone();
  const listener = jest.fn();
  services.media.addPlaybackListener(listener);
  await services.media.play();
  await services.media.pause();
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('a blocked permission shows no second dialog', async () => {
  const {services, permissions} = createFakePhone({grants: {location: false}});
  const handler = jest.fn(() => 'blocked');
  permissions.setRequestHandler(handler);
  await services.permissions.request('location');
  expect(await services.permissions.request('location')).toBe('blocked');
  expect(handler).toHaveBeenCalledTimes(1);
});

test('a failed write keeps the stored text', async () => {
  const {services, keyValueStore} = createFakePhone({storedItems: [['key', 'old']]});
  keyValueStore.setWriteFailing(true);
  await expect(services.keyValueStore.setItem('key', 'new')).rejects.toThrow('SQLITE_FULL');
  expect(await services.keyValueStore.getItem('key')).toBe('old');
});

test('a failed read rejects and does not resolve to null', async () => {
  const {services, keyValueStore} = createFakePhone();
  keyValueStore.setReadFailing(true);
  await expect(services.keyValueStore.getItem('key')).rejects.toThrow('SQLITE_IOERR');
});
