import moment from 'moment';
import {createRow} from './preview';

/**
 * Unicode date fields, with the moment token of each. `YY`, `YYYY` and `DD` are
 * common typos for the lower-case fields, and mean the same here.
 */
// prettier-ignore
const MOMENT_TOKENS = new Map(Object.entries({
  y: 'Y', yy: 'YY', yyyy: 'YYYY', YY: 'YY', YYYY: 'YYYY', Q: 'Q',
  M: 'M', MM: 'MM', MMM: 'MMM', MMMM: 'MMMM', w: 'W', ww: 'WW',
  d: 'D', dd: 'DD', DD: 'DD',
  E: 'ddd', EE: 'ddd', EEE: 'ddd', EEEE: 'dddd',
  H: 'H', HH: 'HH', h: 'h', hh: 'hh', a: 'A',
  m: 'm', mm: 'mm', s: 's', ss: 'ss', S: 'S', SS: 'SS', SSS: 'SSS',
  Z: 'ZZ', ZZZZZ: 'Z', XX: 'ZZ', XXX: 'Z', xx: 'ZZ', xxx: 'Z',
}));

/** An escaped apostrophe, quoted text, or a run of one letter. */
const TOKEN_PATTERN = /''|'((?:[^']|'')*)'?|([a-zA-Z])\2*/g;

export const DATE_FORMAT_PRESETS = [
  {title: 'Date and time', value: 'yyyy-MM-dd HH:mm'},
  {title: 'Date', value: 'yyyy-MM-dd'},
  {title: 'Time', value: 'HH:mm'},
  {title: 'Long', value: 'EEEE d MMMM yyyy'},
  {title: 'ISO 8601', value: "yyyy-MM-dd'T'HH:mm:ssXXX"},
];

/** Formats `time`, in milliseconds, as local time. Unknown letters stay as they are. */
export function formatDate(time, pattern) {
  const date = moment(time);
  return pattern.replace(TOKEN_PATTERN, (token, quotedText) => {
    if (token.startsWith("'")) {
      return (quotedText ?? token).replace(/''/g, "'");
    }
    return MOMENT_TOKENS.has(token)
      ? date.format(MOMENT_TOKENS.get(token))
      : token;
  });
}

export function insertDate(target, {dateFormat, time}) {
  return {text: formatDate(time, dateFormat), count: 1};
}

export function previewDate(target, {dateFormat, time}) {
  const text = formatDate(time, dateFormat);
  const edit = {start: 0, end: target.text.length, text};
  return {
    count: text === '' ? 0 : 1,
    totalRowCount: 1,
    rows: [createRow(0, target.text, [edit])],
  };
}
