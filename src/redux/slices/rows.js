/** For rows that describe the present: a row already in memory is newer than the stored one. */
export function addMissingRows(rows, storedRows) {
  Object.entries(storedRows).forEach(([rowId, value]) => {
    rows[rowId] ??= value;
  });
}

/** For rows that are lists of records with ids. Returns the rows with the stored records first. */
export function mergeListRows(rows, storedRows) {
  const mergedEntries = Object.entries(storedRows).map(([rowId, storedRecords]) => {
    if (!rows[rowId]) {
      return [rowId, storedRecords];
    }
    const recordIds = new Set(rows[rowId].map(record => record.id));
    return [rowId, [...storedRecords.filter(record => !recordIds.has(record.id)), ...rows[rowId]]];
  });
  return mergedEntries.length > 0 ? {...rows, ...Object.fromEntries(mergedEntries)} : rows;
}

/** Returns the list rows without the records that fail `isKept`. Unchanged rows keep their identity. */
export function filterListRows(rows, isKept) {
  const entries = Object.entries(rows).map(([rowId, records]) => [
    rowId,
    records.every(isKept) ? records : records.filter(isKept),
  ]);
  const hasChanged = entries.some(([rowId, records]) => records !== rows[rowId]);
  return hasChanged ? Object.fromEntries(entries.filter(([, records]) => records.length > 0)) : rows;
}
