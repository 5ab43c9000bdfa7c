import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { es } from 'date-fns/locale/es';
import { parse } from 'date-fns/parse';
import { formatDate } from '../calendar.js';
import { Refusal } from '../refusal.js';
import { DAY } from '../time.js';
import { t } from '../words.js';

// A date that has lost its format is a count of days from here.
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

// Each shape of a date's parts, with the ways to read it: the day first, then the month first.
const SHAPES = [
  [/^\d{8}$/, ['yyyyMMdd']],
  [/^\d{4} \d+ \d+$/, ['yyyy M d']],
  [/^\d+ \d+ \d+$/, ['d M y', 'M d y']],
  [/^\d+ \p{L}+ \d+$/u, ['d MMMM y']],
  [/^\p{L}+ \d+ \d+$/u, ['MMMM d y']],
];

const partsOf = (text) =>
  text
    .replace(/,?[ T]\d\d?:.*/, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b| de(?= )|(?<=sep)t\b|日$/gi, '')
    .split(/[-/., 年月]+/)
    .join(' ')
    .trim();

/** A cell read as `YYYY-MM-DD`, or null. It has two readings where the day or the month could be first. */
function readingsOf(text) {
  if (/^\d{5,7}$/.test(text))
    return [new Date(SPREADSHEET_EPOCH + text * DAY).toJSON().slice(0, 10)];
  const parts = partsOf(text);
  const [, patterns = []] = SHAPES.find(([shape]) => shape.test(parts)) ?? [];
  const year = / \d\d$/.test(parts) ? 'yy' : 'yyyy';

  return patterns.map((pattern) => {
    const read = (locale) =>
      parse(parts, pattern.replace(/ y$/, ` ${year}`), Date.now(), { locale });
    const date = [undefined, es].map(read).find(isValid);
    return date ? format(date, 'yyyy-MM-dd') : null;
  });
}

export const possibleDates = (text) => [...new Set(readingsOf(text))].filter(Boolean);

/**
 * Returns a function that reads one of a column's `texts` as `YYYY-MM-DD`. Whether 01/02/2024 has its
 * day or its month first is learnt from the column's other dates, and never guessed.
 */
export function createDateReader(texts) {
  const readings = new Map([...new Set(texts)].map((text) => [text, readingsOf(text)]));
  const telling = [...readings.values()].filter(
    (dates) => dates.length > 1 && !dates[0] !== !dates[1],
  );
  const [order, otherOrder] = new Set(telling.map((dates) => dates.findIndex(Boolean)));

  return (text) => {
    const [date, other] = new Set(readings.get(text).filter(Boolean));
    if (!date) throw new Refusal(t('“{text}” is not a date. Write it like 2024-03-31.', { text }));
    if (!other) return date;
    if (order !== undefined && otherOrder === undefined) return readings.get(text)[order];
    throw new Refusal(
      t('“{text}” could be {first} or {second}. Write it like 2024-03-31.', {
        text,
        first: formatDate(date),
        second: formatDate(other),
      }),
    );
  };
}
