import {createFakePhone} from '../../../dev/fakes/createFakePhone';

const SERVICE_NOTIFICATION = {title: 'Title', body: 'Body', usesLocation: false};

test('the overlay rejects without its permission', async () => {
  const {services} = createFakePhone({grants: {overlay: false}});
  await expect(services.overlay.show({}, 8000)).rejects.toThrow('overlay permission');
});

test('the overlay hides at its timeout, which an update does not extend', async () => {
  const {services, overlay, clock} = createFakePhone();
  const listener = jest.fn();
  services.overlay.addHideListener(listener);
  await services.overlay.show({theme: 'mint'}, 8000);
  await clock.advance(7999);
  await services.overlay.update({theme: 'ocean'});
  expect(overlay.getModel()).toEqual({theme: 'ocean'});
  await clock.advance(1);
  expect(overlay.getModel()).toBeNull();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the foreground service needs the Bluetooth permission', async () => {
  const {services} = createFakePhone({grants: {bluetooth: false}});
  await expect(services.foregroundService.show(SERVICE_NOTIFICATION)).rejects.toThrow('bluetooth permission');
});

test('a refusal rejects a service start and permits an update', async () => {
  const {services, foregroundService} = createFakePhone();
  await services.foregroundService.show(SERVICE_NOTIFICATION);
  foregroundService.setStartRefused(true);
  await services.foregroundService.show({...SERVICE_NOTIFICATION, body: 'Updated'});
  expect(foregroundService.getNotification().body).toBe('Updated');
  await services.foregroundService.stop();
  await expect(services.foregroundService.show(SERVICE_NOTIFICATION)).rejects.toThrow('StartNotAllowed');
});

test('a notification is dropped without the permission', async () => {
  const {services, notifications} = createFakePhone({grants: {notifications: false}});
  await services.notifications.show({id: 'low'});
  expect(notifications.getVisible()).toEqual([]);
});

test('an update does not bring a dismissed notification back', async () => {
  const {services, notifications} = createFakePhone();
  await services.notifications.show({id: 'popup'});
  notifications.dismiss('popup');
  await services.notifications.show({id: 'popup', isUpdate: true});
  expect(notifications.getVisible()).toEqual([]);
});

test('a notification is removed at its timeout', async () => {
  const {services, notifications, clock} = createFakePhone();
  await services.notifications.show({id: 'popup', timeoutMs: 8000});
  await services.notifications.show({id: 'low'});
  await clock.advance(8000);
  expect(notifications.getVisible()).toEqual([{id: 'low'}]);
});
