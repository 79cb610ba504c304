import moment from 'moment';

/** 'just now', '12 min ago', '3 h ago' or '2 days ago' */
export function formatAge(pastTime, time) {
  const age = moment.duration(time - pastTime);
  if (age.asMinutes() < 1) {
    return 'just now';
  }
  if (age.asHours() < 1) {
    return `${age.minutes()} min ago`;
  }
  if (age.asDays() < 1) {
    return `${age.hours()} h ago`;
  }
  const dayCount = Math.floor(age.asDays());
  return dayCount === 1 ? '1 day ago' : `${dayCount} days ago`;
}

/** '45 min', '4 h' or '4 h 10 min' */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(Math.round(totalMinutes) / 60);
  const minutes = Math.round(totalMinutes) % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

// In the functions below, `pastTime` is in ms or an ISO string, and `clock` is the result of selectClock.

const getTimeFormat = clock => (clock.is24HourFormat ? 'HH:mm' : 'h:mm A');

function formatCalendarTime(pastTime, clock, {today, yesterday, thisWeek, other}) {
  const timeFormat = getTimeFormat(clock);
  return moment(pastTime).calendar(clock.time, {
    sameDay: `${today}${timeFormat}`,
    lastDay: `${yesterday}${timeFormat}`,
    lastWeek: `${thisWeek}${timeFormat}`,
    nextDay: `${other}${timeFormat}`,
    nextWeek: `${other}${timeFormat}`,
    sameElse: `${other}${timeFormat}`,
  });
}

/** 'Today, 18:42', 'Yesterday, 18:42', 'Sat, 07:15' or '3 Jan, 07:15' */
export const formatDayAndTime = (pastTime, clock) =>
  formatCalendarTime(pastTime, clock, {
    today: '[Today], ',
    yesterday: '[Yesterday], ',
    thisWeek: 'ddd, ',
    other: 'D MMM, ',
  });

/** '09:41', 'Mon 09:41' or '3 Jan 09:41' */
export const formatShortTime = (pastTime, clock) =>
  formatCalendarTime(pastTime, clock, {today: '', yesterday: 'ddd ', thisWeek: 'ddd ', other: 'D MMM '});
