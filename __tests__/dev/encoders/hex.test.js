import {formatHex, parseHex} from '../../../dev/encoders/hex';

test.each(['4c000a', '4C 00 0A', '4c:00:0A', '4C-00-0a', '0x4C000A', '0x4C, 0x00, 0x0A', ' 4C00\n0A '])(
  'parseHex accepts %j',
  text => {
    expect(parseHex(text)).toEqual(Uint8Array.of(0x4c, 0x00, 0x0a));
  },
);

test.each([
  ['4C 0G', '0G'],
  ['4C 000', '000'],
  ['4C 0 0', '0'],
])('parseHex rejects %j and names the invalid group', (text, group) => {
  expect(() => parseHex(text)).toThrow(`Invalid hex "${group}"`);
});

test('parseHex rejects a value that is not a string', () => {
  expect(() => parseHex(76)).toThrow('Expected a hex string, received 76');
});

test('formatHex writes two digits for each byte', () => {
  expect(formatHex(Uint8Array.of(0x4c, 0x00, 0x0a))).toBe('4c000a');
});
