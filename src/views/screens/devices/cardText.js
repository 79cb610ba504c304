import {formatPhoneReportedLevel} from '../../../text/formatLevels';
import {formatAge, formatDayAndTime} from '../../../text/formatTime';

export function getAgeText({hasReading, isStale, receivedAt}, clock) {
  if (!hasReading) {
    return null;
  }
  return isStale ? 'stale' : `updated ${formatAge(receivedAt, clock.time)}`;
}

function getEstimateLine({estimateText, hasReading, isConnected, readingTimeText}, isCollectingData) {
  if (estimateText) {
    return {icon: 'clock-outline', text: estimateText};
  }
  if (!hasReading) {
    return {icon: 'timer-sand', text: isConnected ? 'Waiting for the first reading' : 'No reading yet'};
  }
  return isCollectingData
    ? {icon: 'timer-sand', text: 'Collecting data'}
    : {icon: 'clock-outline', text: `Last reading ${readingTimeText}`};
}

function getLastSeenLine(lastSeen, clock) {
  const timeText = formatDayAndTime(lastSeen.at, clock).replace(/^(Today|Yesterday)/, day => day.toLowerCase());
  return {icon: 'map-marker', text: `Last seen ${timeText}`};
}

/** The `{icon, text}` lines at the bottom of a device card; never empty. */
export function getStatusLines({summary, isCollectingData, lastSeen, clock}) {
  const hasLastSeenLine = lastSeen !== null && !summary.isConnected;
  const hasPhoneLevel = summary.phoneReportedLevel !== null;
  return [
    hasPhoneLevel && {icon: 'cellphone', text: formatPhoneReportedLevel(summary.phoneReportedLevel)},
    (summary.estimateText || !(hasLastSeenLine || hasPhoneLevel)) && getEstimateLine(summary, isCollectingData),
    hasLastSeenLine && getLastSeenLine(lastSeen, clock),
  ].filter(Boolean);
}
