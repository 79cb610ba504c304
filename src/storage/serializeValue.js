// By the first record of a list, so that an entry is collected with its list.
const previousLists = new WeakMap();

const isExtension = (records, previousRecords) =>
  records.length > previousRecords.length && previousRecords.every((record, index) => record === records[index]);

const joinJsonArrays = (firstText, secondText) => `${firstText.slice(0, -1)},${secondText.slice(1)}`;

/**
 * Gives the same text as JSON.stringify for an immutable `value`. A day's readings are rewritten at every new one, so
 * for a list that has only grown since the previous call, just the new records are serialized.
 */
export function serializeValue(value) {
  if (!Array.isArray(value) || value.length === 0) {
    return JSON.stringify(value);
  }
  const previous = previousLists.get(value[0]);
  const text =
    previous && isExtension(value, previous.records)
      ? joinJsonArrays(previous.text, JSON.stringify(value.slice(previous.records.length)))
      : JSON.stringify(value);
  previousLists.set(value[0], {records: value, text});
  return text;
}
