import {createSelector} from '@reduxjs/toolkit';
import {createTroubleshootReport} from '../../rules/troubleshoot/report';
import {selectDevice} from './devices';
import {selectMonitoringStatus} from './monitoring';
import {selectGrants, selectIsBluetoothEnabled} from './phone';
import {selectDiagnosis} from './search';

/** See createTroubleshootReport. Null for an unknown `deviceId`. */
export const selectTroubleshootReport = createSelector(
  [selectDevice, selectGrants, selectIsBluetoothEnabled, selectMonitoringStatus, selectDiagnosis],
  (device, grants, isBluetoothEnabled, monitoringStatus, diagnosis) =>
    device ? createTroubleshootReport({device, grants, isBluetoothEnabled, monitoringStatus, diagnosis}) : null,
);
