import {createReducer, original} from '@reduxjs/toolkit';
import {getReadingsRowId, getRowDeviceId} from '../../storage/keys';
import {deleteDevice, mergeStoredTables, purgeHistory, receiveLevels} from '../actions';
import {filterListRows, mergeListRows} from './rows';

// These reducers work on the original rows: a draft would wrap each of thousands of readings in a proxy.
export default createReducer({}, builder =>
  builder
    .addCase(mergeStoredTables, (rows, {payload}) => mergeListRows(original(rows), payload.readings))
    .addCase(receiveLevels, (rows, {payload: {reading}}) => {
      if (reading !== null) {
        const rowId = getReadingsRowId(reading);
        rows[rowId] = Object.freeze((original(rows)[rowId] ?? []).concat(reading));
      }
    })
    .addCase(purgeHistory, (rows, {payload: cutoff}) => filterListRows(original(rows), ({at}) => at >= cutoff))
    .addCase(deleteDevice, (rows, {payload: deviceId}) => {
      Object.keys(rows)
        .filter(rowId => getRowDeviceId(rowId) === deviceId)
        .forEach(rowId => delete rows[rowId]);
    }),
);
