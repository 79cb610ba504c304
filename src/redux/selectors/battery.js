import {createSelector} from '@reduxjs/toolkit';
import {getEstimateLevel, isSystemLevelActive} from '../../rules/activeLevel';
import {EMPTY_BATTERY, getComponentState, getNewestReceivedAt} from '../../rules/battery';
import {getComponentKeys} from '../../rules/device';
import {getRemainingMinutes} from '../../rules/estimate';
import {createDeviceUrl} from '../../rules/links';
import {MINUTE_MS} from '../../rules/time';
import {COMPONENT_LABELS, describeComponent, formatEstimate} from '../../text/formatLevels';
import {formatShortTime} from '../../text/formatTime';
import {selectDevice} from './devices';
import {selectDrainRate} from './history';
import {selectClock} from './phone';

export const FIRST_READING_TIMEOUT_MS = MINUTE_MS;

export const selectBattery = (state, deviceId) => state.batteries.current[deviceId] ?? EMPTY_BATTERY;

/** The "Phone reports 70%" component of a split device whose advertisements have stopped, or null. */
export const selectPhoneReportedComponent = createSelector(
  [selectDevice, selectBattery, selectClock],
  (device, battery, {time}) =>
    device?.capabilities.splitBattery && isSystemLevelActive(battery, time)
      ? getComponentState(battery.single, time)
      : null,
);

/** Null while data is being collected or no level is known. */
export function selectRemainingMinutes(state, deviceId) {
  const level = getEstimateLevel(selectBattery(state, deviceId), selectClock(state).time);
  return getRemainingMinutes(level, selectDrainRate(state, deviceId).percentPerHour);
}

// 'Today' and a clock time stay right for a level that arrived since the store's clock last advanced.
const formatReadingTime = (receivedAt, clock) =>
  formatShortTime(receivedAt, {...clock, time: Math.max(clock.time, receivedAt)});

function createSummary(device, battery, clock, phoneComponent, remainingMinutes) {
  const components = getComponentKeys(device).map(key => ({
    key,
    label: COMPONENT_LABELS[key],
    ...getComponentState(battery[key], clock.time),
  }));
  const receivedAt = getNewestReceivedAt(components);
  const hasReading = receivedAt !== null;
  const isStale = hasReading && components.every(component => component.receivedAt === null || component.isStale);
  const phoneReportedLevel = phoneComponent?.isStale === false ? phoneComponent.level : null;
  const hasFreshLevel = (hasReading && !isStale) || phoneReportedLevel !== null;
  return {
    deviceId: device.id,
    name: device.displayName,
    url: createDeviceUrl('device', device.id),
    formFactor: device.formFactor,
    components,
    hasReading,
    isStale,
    isConnected: device.connected,
    phoneReportedLevel,
    receivedAt,
    readingTimeText: hasReading ? formatReadingTime(receivedAt, clock) : null,
    estimateText: hasFreshLevel && remainingMinutes !== null ? formatEstimate(remainingMinutes) : null,
    description: `${device.displayName}: ${hasReading ? components.map(describeComponent).join(', ') : 'no reading yet'}`,
  };
}

/** The DeviceSummary of docs/services.md, or null for an unknown `deviceId`. */
export const selectDeviceSummary = createSelector(
  [selectDevice, selectBattery, selectClock, selectPhoneReportedComponent, selectRemainingMinutes],
  (device, ...inputs) => (device ? createSummary(device, ...inputs) : null),
);

/** Whether a connected device has gone FIRST_READING_TIMEOUT_MS since its connect without a level for its tiles. */
export function selectIsReadingOverdue(state, deviceId) {
  const connectTime = state.monitoring.connectTimes[deviceId];
  if (connectTime === undefined || selectClock(state).time - connectTime < FIRST_READING_TIMEOUT_MS) {
    return false;
  }
  // The case is opened, and read, just before the buds connect.
  return selectDeviceSummary(state, deviceId).receivedAt < connectTime - FIRST_READING_TIMEOUT_MS;
}
