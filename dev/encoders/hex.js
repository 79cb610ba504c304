/** Accepts either case, '0x' prefixes, and spaces, colons, dashes or commas between bytes. */
export function parseHex(text) {
  if (typeof text !== 'string') {
    throw new TypeError(`Expected a hex string, received ${JSON.stringify(text)}`);
  }
  const groups = text
    .split(/[\s:,-]+/)
    .filter(group => group !== '')
    .map(group => group.replace(/^0x/i, ''));
  const invalidGroup = groups.find(group => !/^([0-9a-f]{2})+$/i.test(group));
  if (invalidGroup !== undefined) {
    throw new Error(`Invalid hex "${invalidGroup}": expected two digits from 0-9 and A-F for each byte`);
  }
  return Uint8Array.from(groups.join('').match(/../g) ?? [], digits => parseInt(digits, 16));
}

export const formatHex = bytes => Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
