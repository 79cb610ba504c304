import {getQuarantinePrefix, parseKey} from './keys';
import {retryOnce} from './retryOnce';
import {TABLES} from './schemas';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function validateValue(value, {tableName, schema}) {
  if (!TABLES[tableName].isList) {
    const {success, data} = schema.safeParse(value);
    return {value: data, isValid: success};
  }
  if (!Array.isArray(value)) {
    return {value: undefined, isValid: false};
  }
  const records = value.map(record => schema.safeParse(record).data).filter(record => record !== undefined);
  return {value: records, isValid: records.length === value.length};
}

/** Returns false if an earlier launch has already kept the same `text`. */
async function quarantineText(keyValueStore, key, text) {
  const prefix = getQuarantinePrefix(key);
  const copyKeys = (await keyValueStore.getAllKeys()).filter(storedKey => storedKey.startsWith(prefix));
  const copies = await Promise.all(copyKeys.map(copyKey => keyValueStore.getItem(copyKey)));
  if (copies.includes(text)) {
    return false;
  }
  await keyValueStore.setItem(`${prefix}${copyKeys.length + 1}`, text);
  return true;
}

/**
 * Returns `{key, tableName, rowId, value, status}`. `value` is the valid part of the row, or undefined.
 * `status` is 'read'; 'quarantined' if an invalid value was just copied; or 'failed' if the read or the copy failed,
 * in which case the key must not be overwritten.
 */
export async function readRow(keyValueStore, key) {
  const location = parseKey(key);
  const row = {key, tableName: location.tableName, rowId: location.rowId, value: undefined, status: 'read'};
  try {
    const text = await retryOnce(() => keyValueStore.getItem(key));
    const {value, isValid} = validateValue(parseJson(text), location);
    row.value = value;
    if (text !== null && !isValid && (await retryOnce(() => quarantineText(keyValueStore, key, text)))) {
      row.status = 'quarantined';
    }
  } catch {
    row.status = 'failed';
  }
  return row;
}
