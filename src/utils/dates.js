import moment from 'moment';

/** Returns the time for today, then `Yesterday`, the weekday, and the date. */
export function formatRecentDate(timestamp, now = Date.now()) {
  const date = moment(timestamp);
  if (date.isSame(now, 'day')) {
    // The device's region decides between 12 and 24 hours.
    return date
      .toDate()
      .toLocaleTimeString(undefined, {hour: 'numeric', minute: '2-digit'});
  }
  return date.calendar(now, {
    lastDay: '[Yesterday]',
    lastWeek: 'dddd',
    nextDay: 'D MMM',
    nextWeek: 'D MMM',
    sameElse: date.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY',
  });
}
