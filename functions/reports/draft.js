import { accountOn } from '@muster/domain/attendance/account';
import { formatMinutes } from '@muster/domain/attendance/days';
import { workplaceOf } from '@muster/domain/directory/workplaces';
import { datesBetween, instantOf } from '@muster/domain/calendar';
import { shiftPeriod, spanOfPeriod } from '@muster/domain/reports/periods';
import { periodSchema } from '@muster/domain/reports/schemas';
import { say, t } from '@muster/domain/words';
import { fetchFacts } from '../attendance/facts.js';
import { declared } from '../platform/areas.js';
import { action } from '../platform/callable.js';
import { fetchRow, fetchRows, timestamp } from '../platform/database.js';

const MOST_DRAFTED = 12;

async function fetchMinutesWorked(company, member, span) {
  const facts = await fetchFacts(company, member, span);
  return datesBetween(span.startDate, span.endDate).reduce(
    (minutes, date) => minutes + accountOn(date, facts).workedSoFar,
    0,
  );
}

/** Words for the caller's report, from what they did in the period. It stores and sends nothing. */
export const draft = action(
  { schema: periodSchema },
  async ({ input: period, caller, company }) => {
    const { timeZone } = workplaceOf(caller, await fetchRow(company));
    const [first, next] = [period.periodStart, shiftPeriod(period, 1)];
    const [start, end] = [first, next].map((date) => timestamp(instantOf(date, '00:00', timeZone)));

    async function listOf({ heading, queryOf, timeField, lineOf }) {
      const inPeriod = queryOf(company, caller.id)
        .where(timeField, '>=', start)
        .where(timeField, '<', end);
      const rows = await fetchRows(inPeriod.orderBy(timeField).limit(MOST_DRAFTED + 1));
      const lines = rows.map(
        (row, index) => `- ${index < MOST_DRAFTED ? lineOf(row) : t('and more')}`,
      );
      return rows.length > 0 && [say(heading), ...lines].join('\n');
    }
    const [minutes, ...lists] = await Promise.all([
      fetchMinutesWorked(company, caller, spanOfPeriod(period)),
      ...(await declared('achievements')).map(listOf),
    ]);
    const parts = [
      ...lists,
      minutes > 0 && t('Worked {duration}.', { duration: formatMinutes(minutes) }),
    ];
    return { text: parts.filter(Boolean).join('\n\n') };
  },
);
