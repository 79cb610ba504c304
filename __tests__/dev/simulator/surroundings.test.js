import {formatHex} from '../../../dev/encoders/hex';
import {createFakePhone} from '../../../dev/fakes/createFakePhone';
import {CROWD_PAIR_COUNT} from '../../../dev/simulator/crowd';
import {BROADCAST_INTERVAL_MS, createSurroundings} from '../../../dev/simulator/surroundings';
import {decodeAdvertisement} from '../../../src/protocols/decodeAdvertisement';

const createScanningPhone = async () => {
  const phone = createFakePhone();
  const surroundings = createSurroundings(phone, {});
  const advertisements = [];
  phone.services.bleScanner.addAdvertisementListener(advertisement => advertisements.push(advertisement));
  await phone.services.bleScanner.startScan('search');
  const receiveNext = async () => {
    advertisements.length = 0;
    await phone.clock.advance(BROADCAST_INTERVAL_MS);
    return [...advertisements];
  };
  return {phone, surroundings, receiveNext, ...surroundings.devices};
};

test('worn earbuds send their levels, but no case level, from one random address', async () => {
  const {apple, receiveNext} = await createScanningPhone();
  const advertisements = await receiveNext();
  expect(advertisements.map(decodeAdvertisement)).toMatchObject([{left: 80, right: 70, case: null, wornCount: 2}]);
  expect(advertisements[0].mac).not.toBe(apple.identity.macAddress);
});

test('in an open case each bud sends from its own address', async () => {
  const {apple, receiveNext} = await createScanningPhone();
  apple.openCase();
  const advertisements = await receiveNext();
  expect(advertisements.map(decodeAdvertisement)).toMatchObject([
    {senderSide: 'left', case: 60, lidOpen: true},
    {senderSide: 'right', case: 60, lidOpen: true},
  ]);
  expect(advertisements[0].mac).not.toBe(advertisements[1].mac);
});

test('a closed case falls silent after 2 s', async () => {
  const {phone, apple, receiveNext} = await createScanningPhone();
  await receiveNext();
  apple.closeCase();
  expect(decodeAdvertisement((await receiveNext())[0]).lidOpen).toBe(false);
  await phone.clock.advance(2000);
  expect(await receiveNext()).toEqual([]);
});

test('the address rotates after 15 min', async () => {
  const {phone, apple} = await createScanningPhone();
  const firstAddress = apple.getAddress();
  await phone.clock.advance(14 * 60000);
  expect(apple.getAddress()).toBe(firstAddress);
  await phone.clock.advance(60000);
  expect(apple.getAddress()).not.toBe(firstAddress);
});

test.each(['4C00 0719 01', '071901'])('the pasted frame "%s" replaces every later frame', async hexText => {
  const {apple, receiveNext} = await createScanningPhone();
  const [{mac}] = await receiveNext();
  apple.pasteFrame(hexText);
  const advertisements = [...(await receiveNext()), ...(await receiveNext())];
  expect(advertisements.map(frame => [frame.mac, formatHex(frame.manufacturerData)])).toEqual([
    [mac, '4c00071901'],
    [mac, '4c00071901'],
  ]);
});

test.each(['', 'not hex', '4c0'])('the pasted text "%s" throws and changes nothing', async hexText => {
  const {apple} = await createScanningPhone();
  expect(() => apple.pasteFrame(hexText)).toThrow(/hex/);
  expect(apple.getState().pastedHex).toBeNull();
});

test.each([
  ['walkAway', 0],
  ['switchToLaptop', 1],
])('%s disconnects and leaves %d senders', async (methodName, expectedCount) => {
  const {apple, receiveNext} = await createScanningPhone();
  apple[methodName]();
  expect(apple.getState().isConnected).toBe(false);
  expect(await receiveNext()).toHaveLength(expectedCount);
});

test('every pair of the crowd sends a valid frame', async () => {
  const {surroundings, receiveNext} = await createScanningPhone();
  surroundings.setCrowd(true);
  expect((await receiveNext()).filter(decodeAdvertisement)).toHaveLength(CROWD_PAIR_COUNT + 1);
});

test('a worn bud loses 20 points an hour while draining is on', async () => {
  const {phone, surroundings, apple} = await createScanningPhone();
  const initialLevel = apple.getState().left;
  surroundings.setDraining(true);
  await phone.clock.advance(60 * 60000);
  expect(apple.getState().left).toBe(initialLevel - 20);
});
