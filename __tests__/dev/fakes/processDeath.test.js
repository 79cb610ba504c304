import {createFakePhone} from '../../../dev/fakes/createFakePhone';

test("a dead process's listeners, timers and promises never fire", async () => {
  const phone = createFakePhone();
  const callback = jest.fn();
  phone.services.screen.addStateListener(callback);
  phone.services.clock.setTimeout(callback, 100);
  phone.services.location.getFix(100).then(callback, callback);
  phone.killProcess();
  phone.screen.setOn(false);
  await phone.clock.advance(1000);
  expect(callback).not.toHaveBeenCalled();
});

test("a dead process's calls have no effect", async () => {
  const phone = createFakePhone();
  const oldServices = phone.services;
  const effects = phone.recordEffects();
  phone.killProcess();
  oldServices.keyValueStore.setItem('key', 'text');
  oldServices.vibration.vibrate(10);
  await phone.clock.advance(0);
  expect(effects).toEqual([]);
});

test('process death ends the scan, the service and the overlay', async () => {
  const phone = createFakePhone();
  await phone.services.bleScanner.startScan('balanced');
  await phone.services.foregroundService.show({title: 'Title', body: 'Body'});
  await phone.services.overlay.show({}, 8000);
  const effects = phone.recordEffects();
  phone.killProcess();
  expect(effects.map(({type}) => type)).toEqual(['scanMode', 'serviceStopped', 'popupHidden']);
});

test('the next process has the same storage and connections', async () => {
  const phone = createFakePhone();
  phone.bluetooth.connect('02:00:00:00:00:01');
  await phone.services.keyValueStore.setItem('key', 'text');
  phone.killProcess();
  expect(await phone.services.keyValueStore.getItem('key')).toBe('text');
  expect(await phone.services.bluetooth.getConnectedAddresses()).toEqual(['02:00:00:00:00:01']);
});

test('setCallError makes one method reject until it is cleared', async () => {
  const phone = createFakePhone();
  phone.setCallError('screen.isOn', new Error('Injected'));
  await expect(phone.services.screen.isOn()).rejects.toThrow('Injected');
  phone.setCallError('screen.isOn', null);
  expect(await phone.services.screen.isOn()).toBe(true);
});

test('process death releases the screen', async () => {
  const phone = createFakePhone();
  await phone.services.screen.setKeepAwake(true);
  expect(phone.screen.isKeptAwake()).toBe(true);
  phone.killProcess();
  expect(phone.screen.isKeptAwake()).toBe(false);
});
