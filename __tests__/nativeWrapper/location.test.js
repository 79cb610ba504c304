import {createServicesOnMocks} from '../support/native/mockNativeLayer';

let native;
let services;

beforeEach(() => {
  jest.useFakeTimers();
  ({native, services} = createServicesOnMocks());
});

afterEach(() => {
  jest.useRealTimers();
});

test('a position becomes a fix', async () => {
  const coords = {latitude: 52.52, longitude: 13.405, altitude: 34, accuracy: 12.5, heading: 0, speed: 0};
  native.RNFusedLocation.getCurrentPosition.mockImplementation((options, onSuccess) =>
    onSuccess({coords, timestamp: Date.now(), provider: 'fused', mocked: false}),
  );
  expect(await services.location.getFix(20000)).toEqual({lat: 52.52, lon: 13.405, accuracyM: 12.5});
});

test('the request accepts no cached fix older than 10 s and shows no dialog', () => {
  services.location.getFix(20000);
  const [options] = native.RNFusedLocation.getCurrentPosition.mock.calls[0];
  expect(options).toMatchObject({timeout: 20000, maximumAge: 10000, showLocationDialog: false});
});

test('a library error becomes an Error', async () => {
  native.RNFusedLocation.getCurrentPosition.mockImplementation((options, onSuccess, onError) =>
    onError({code: 1, message: 'Location permission not granted.'}),
  );
  await expect(services.location.getFix(20000)).rejects.toThrow('code 1: Location permission not granted.');
});

test('the request rejects at timeoutMs when the library never answers', async () => {
  const fix = services.location.getFix(20000);
  jest.advanceTimersByTime(20000);
  await expect(fix).rejects.toThrow('getFix timed out after 20000 ms');
});
