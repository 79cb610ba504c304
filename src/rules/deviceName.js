import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';
import {z} from 'zod/v3';

export const MAX_NAME_LENGTH = 40;

const INVISIBLE_TEXT = /^[\s\u200B-\u200F\u2060]*$/;

const normalizeName = text => text.replace(/\s+/g, ' ').trim();

/** Counts characters as the user sees them: a flag or a family emoji is one. */
export const countNameCharacters = text => countGraphemes(normalizeName(text));

const nameSchema = z
  .string()
  .transform(normalizeName)
  .refine(name => !INVISIBLE_TEXT.test(name), 'Enter a name')
  .refine(name => countGraphemes(name) <= MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`);

/** Returns `{name, error}`, exactly one of which is null. `error` is text for the user. */
export function parseDeviceName(text) {
  const result = nameSchema.safeParse(text);
  return result.success ? {name: result.data, error: null} : {name: null, error: result.error.issues[0].message};
}

/** A valid initial value for the name field; a Bluetooth name can be missing or up to 248 bytes long. */
export function getSuggestedName(bluetoothName) {
  const shortName = [...splitGraphemes(normalizeName(bluetoothName ?? ''))].slice(0, MAX_NAME_LENGTH).join('');
  return parseDeviceName(shortName).name ?? 'My earbuds';
}
