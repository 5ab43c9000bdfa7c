import { addDays, dateAt, datesBetween, shiftDate } from '@muster/domain/calendar';
import { DAY } from '@muster/domain/time';
import { currentLocale } from '@muster/domain/words';
import Joi from 'joi';
import { action } from '../platform/callable.js';
import { fetchRow } from '../platform/database.js';

const schema = Joi.object({ region: Joi.string().max(10).allow(null) });

/** One that lasts several days gives each of them, and half a day gives none. */
function daysOf({ date, start, end, name }) {
  const first = date.slice(0, 10);
  const count = Math.round((end - start) / DAY - 0.25);
  return datesBetween(first, addDays(first, count - 1)).map((day) => ({ date: day, name }));
}

/** The next year's public holidays in the company's country, or in one of its `regions`. */
export const suggestHolidays = action({ who: 'admin', schema }, async ({ input, company }) => {
  const [{ default: Holidays }, { country, timeZone }] = await Promise.all([
    import('date-holidays'),
    fetchRow(company),
  ]);
  const [language] = currentLocale().split('-');
  const calendar = new Holidays({ country, state: input.region }, { types: ['public'] });
  const today = dateAt(Date.now(), timeZone);
  const last = shiftDate(today, { years: 1 });
  const days = [today, last]
    .flatMap((date) => calendar.getHolidays(date.slice(0, 4), language))
    .flatMap(daysOf)
    .filter(({ date }) => date > today && date <= last);

  const regions = Object.entries(calendar.getStates(country, language) ?? {});
  return {
    holidays: [...new Map(days.map((day) => [day.date, day])).values()],
    regions: regions.map(([value, label]) => ({ value, label })),
  };
});
