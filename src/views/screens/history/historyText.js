import moment from 'moment';
import {HISTORY_DAY_COUNT, HOUR_MS, MINUTE_MS} from '../../../rules/time';
import {COMPONENT_LABELS, formatLevel} from '../../../text/formatLevels';
import {formatDuration} from '../../../text/formatTime';

/** The `single` series of a split device is the one level that Android reports for the pair. */
export const getSeriesLabel = (key, hasSplitBattery) =>
  key === 'single' && hasSplitBattery ? 'Overall' : COMPONENT_LABELS[key];

export const formatWeekday = day => moment(day.start).format('ddd');

/** '4.2 h', '25 m' or '0': short enough for the top of a bar. */
export function formatBarDuration(durationMs) {
  const minutes = Math.round(durationMs / MINUTE_MS);
  if (minutes === 0) {
    return '0';
  }
  const hours = durationMs / HOUR_MS;
  return minutes < 60 ? `${minutes} m` : `${Number(hours.toFixed(hours < 10 ? 1 : 0))} h`;
}

export const describeListeningDay = day =>
  `${moment(day.start).format('dddd')}: ${formatDuration(day.listeningMs / MINUTE_MS)}`;

function describeSeries({label, segments}) {
  const levels = segments.flat().map(point => point.level);
  const [lowest, highest, latest] = [Math.min(...levels), Math.max(...levels), levels.at(-1)].map(formatLevel);
  return `${label}: lowest ${lowest}, highest ${highest}, latest ${latest}.`;
}

/** The TalkBack summary of the chart. */
export const describeChart = series =>
  [`Battery chart of the last ${HISTORY_DAY_COUNT} days.`, ...series.map(describeSeries)].join(' ');
