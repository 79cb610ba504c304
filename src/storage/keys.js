import {TABLES} from './schemas';

const FORMAT_VERSION = 1;
const KEY_PREFIX = `earmark/v${FORMAT_VERSION}/`;
const QUARANTINE_PREFIX = 'earmark/quarantine/';

export const createKey = (tableName, rowId) => `${KEY_PREFIX}${tableName}/${rowId}`;

/** One row for each device and UTC day, because Android cannot read a row above about 2 MB. */
export const getReadingsRowId = ({deviceId, at}) => `${deviceId}/${at.slice(0, 10)}`;

export const getRowDeviceId = rowId => rowId.split('/')[0];

/** Returns `{tableName, rowId, schema}`, or null for a key that this format version does not define. */
export function parseKey(key) {
  if (!key.startsWith(KEY_PREFIX)) {
    return null;
  }
  const [tableName, ...rowIdParts] = key.slice(KEY_PREFIX.length).split('/');
  const rowId = rowIdParts.join('/');
  const schema = TABLES[tableName]?.schema ?? TABLES[tableName]?.schemasById?.[rowId];
  return schema ? {tableName, rowId, schema} : null;
}

export const isNewerVersionKey = key => Number(key.match(/^earmark\/v(\d+)\//)?.[1]) > FORMAT_VERSION;

/** The keys of the quarantined copies of `key` are this prefix and a copy number. */
export const getQuarantinePrefix = key => `${QUARANTINE_PREFIX}${key}#`;

/** Returns the id of the device whose data `key` or its quarantined copy holds, or null. */
export function getOwnerDeviceId(key) {
  const row = parseKey(key.replace(QUARANTINE_PREFIX, '').split('#')[0]);
  const hasOwner = row !== null && (row.tableName === 'devices' || TABLES[row.tableName].belongsToDevice);
  return hasOwner ? getRowDeviceId(row.rowId) : null;
}
