import { minutesSoFar } from '@muster/domain/attendance/days';
import { workplaceOf } from '@muster/domain/attendance/workplaces';
import { instantOf } from '@muster/domain/calendar';
import { draftReport, MOST_DRAFTED } from '@muster/domain/reports/draft';
import { shiftPeriod } from '@muster/domain/reports/periods';
import { periodSchema } from '@muster/domain/reports/schemas';
import { action } from '../platform/callable.js';
import { fetchRow, fetchRows, timestamp } from '../platform/database.js';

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
    const [tasks, leads, orders, punches] = await Promise.all([
      inPeriod(mine('tasks', 'assigneeIds', 'array-contains'), 'doneAt'),
      inPeriod(mine('leads', 'ownerId'), 'createdAt'),
      inPeriod(mine('orders', 'ownerId').where('status', '==', 'won'), 'closedAt'),
      fetchRows(
        mine('attendance', 'memberId')
          .where('shiftDate', '>=', first)
          .where('shiftDate', '<', next),
      ),
    ]);
    return {
      text: draftReport({ tasks, leads, orders, minutes: minutesSoFar(punches, Date.now()) }),
    };
  },
);
