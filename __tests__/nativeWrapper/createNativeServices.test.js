import {createServicesOnMocks} from '../support/native/mockNativeLayer';
import {createFakePhone} from '../../dev/fakes/createFakePhone';

const listMembers = services =>
  Object.entries(services)
    .flatMap(([serviceName, service]) =>
      Object.entries(service).map(([memberName, member]) => `${serviceName}.${memberName}: ${typeof member}`),
    )
    .sort();

test('the native services and the fakes expose the same methods', () => {
  const {MapView, ...nativeServices} = createServicesOnMocks().services;
  expect(listMembers(nativeServices)).toEqual(listMembers(createFakePhone().services));
});

test('the native services include the map component', () => {
  const {services} = createServicesOnMocks();
  expect(services.MapView).toBe(require('../../src/nativeWrapper/MapView').default);
});
