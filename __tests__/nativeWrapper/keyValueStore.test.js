import {createServicesOnMocks} from '../support/native/mockNativeLayer';

let native;
let services;

beforeEach(() => {
  ({native, services} = createServicesOnMocks());
});

test('a written item is read and listed', async () => {
  await services.keyValueStore.setItem('devices', '[]');
  expect(await services.keyValueStore.getItem('devices')).toBe('[]');
  expect(await services.keyValueStore.getAllKeys()).toEqual(['devices']);
});

test('a removed item reads as null', async () => {
  await services.keyValueStore.setItem('devices', '[]');
  await services.keyValueStore.removeItem('devices');
  expect(await services.keyValueStore.getItem('devices')).toBeNull();
});

// On Android the library reports one error object, not an array.
test('a failed read rejects and does not read as null', async () => {
  native.RNCAsyncStorage.multiGet.mockImplementation((keys, callback) => callback({message: 'Row too big'}, null));
  await expect(services.keyValueStore.getItem('devices')).rejects.toThrow('Row too big');
});

test('a failed write rejects', async () => {
  native.RNCAsyncStorage.multiSet.mockImplementation((entries, callback) => callback({message: 'disk is full'}));
  await expect(services.keyValueStore.setItem('devices', '[]')).rejects.toThrow('disk is full');
});
