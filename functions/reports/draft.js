import { accountOn } from '@muster/domain/attendance/account';
import { workplaceOf } from '@muster/domain/attendance/workplaces';
import { datesBetween, instantOf } from '@muster/domain/calendar';
import { draftReport, MOST_DRAFTED } from '@muster/domain/reports/draft';
import { shiftPeriod, spanOfPeriod } from '@muster/domain/reports/periods';
import { periodSchema } from '@muster/domain/reports/schemas';
import { fetchFacts } from '../attendance/facts.js';
import { action } from '../platform/callable.js';
import { fetchRow, fetchRows, timestamp } from '../platform/database.js';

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

    const mine = (collection, field, operator = '==') =>
      company.collection(collection).where(field, operator, caller.id);
    const inPeriod = (query, field) =>
      fetchRows(
        query
          .where(field, '>=', start)
          .where(field, '<', end)
          .orderBy(field)
          .limit(MOST_DRAFTED + 1),
      );
    const [tasks, leads, orders, minutes] = await Promise.all([
      inPeriod(mine('tasks', 'assigneeIds', 'array-contains'), 'doneAt'),
      inPeriod(mine('leads', 'ownerId'), 'createdAt'),
      inPeriod(mine('orders', 'ownerId').where('status', '==', 'won'), 'closedAt'),
      fetchMinutesWorked(company, caller, spanOfPeriod(period)),
    ]);
    return { text: draftReport({ tasks, leads, orders, minutes }) };
  },
);
