import {parseHex} from '../../dev/encoders/hex';
import {decodeFastPairFrame} from '../../src/protocols/fastPair';

const FILTER_AND_SALT = '40 A1B2C3D4 21 E5F6';
const decodeHex = hex => decodeFastPairFrame(parseHex(hex));
const decodeField = field => decodeHex(`00 ${FILTER_AND_SALT} ${field}`);

test('a three-byte field holds left, right and case in 1-point steps', () => {
  expect(decodeField('33 5B 2F 8C')).toMatchObject({
    protocol: 'fastPair',
    modelId: null,
    left: 91,
    right: 47,
    case: 12,
    leftCharging: false,
    caseCharging: true,
    wornCount: null,
  });
});

test('a one-byte field is a single battery without a lid', () => {
  expect(decodeField('13 C1')).toMatchObject({single: 65, singleCharging: true, left: null, lidOpen: null});
});

test.each([
  ['33', true],
  ['34', false],
])('field header %s gives lidOpen %s', (header, lidOpen) => {
  expect(decodeField(`${header} 5B 2F 0C`).lidOpen).toBe(lidOpen);
});

test.each(['65', '7F', 'FF'])('battery byte %s is unknown and not charging', byte => {
  expect(decodeField(`33 5B 2F ${byte}`)).toMatchObject({case: null, caseCharging: false});
});

test('only a charging bud is known to be in the case', () => {
  expect(decodeField('33 DB 2F 0C')).toMatchObject({leftInCase: true, rightInCase: null});
});

test.each([
  ['header 0x10', `10 ${FILTER_AND_SALT} 33 5B 2F 0C`],
  ['header 0x06 and a model id', `06 332211 ${FILTER_AND_SALT} 33 5B 2F 0C`],
  ['no salt', '00 40 A1B2C3D4 33 5B 2F 0C'],
  ['0x33 inside the filter', '00 40 33010203 33 5B 2F 0C'],
  ['an unknown field after the battery', `00 ${FILTER_AND_SALT} 33 5B 2F 0C 2B 0102`],
])('a frame with %s is decoded', (_description, hex) => {
  expect(decodeHex(hex).left).toBe(91);
});

test.each([
  ['no bytes', ''],
  ['a model id that resembles a battery field', '00 13 32'],
  ['an unknown header', `30 ${FILTER_AND_SALT} 33 5B 2F 0C`],
  ['no battery field', `00 ${FILTER_AND_SALT}`],
  ['a truncated battery field', `00 ${FILTER_AND_SALT} 33 5B 2F`],
  ['a truncated later field', `00 ${FILTER_AND_SALT} 33 5B 2F 0C 2B 01`],
  ['a two-byte battery field', `00 ${FILTER_AND_SALT} 23 5B 2F`],
  ['no known level', `00 ${FILTER_AND_SALT} 33 7F FF 7F`],
])('a frame with %s is rejected', (_description, hex) => {
  expect(decodeHex(hex)).toBeNull();
});
