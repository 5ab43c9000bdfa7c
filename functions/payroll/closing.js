// The company's `closedUntil` is the last date of its latest closed period.
import { dateAt, datesWords, formatDate } from '@muster/domain/calendar';
import { workplacesOf } from '@muster/domain/directory/workplaces';
import { periodSchema, reopenSchema } from '@muster/domain/payroll/schemas';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { audit } from '../directory/audit.js';
import { fetchRow, fetchRows, inTransaction, stored } from '../platform/database.js';
import { closureRef, fetchSheets, partRefsOf, partsOf, periodAction } from './sheets.js';

const datesOf = ({ startDate, endDate }) => datesWords(startDate, endDate);

function checkHasEnded({ period, companyRow }) {
  if (!period.cycle) throw new Refusal(t('These dates are in no pay period.'));
  const isOver = ({ timeZone }) => dateAt(Date.now(), timeZone) > period.endDate;
  if (!workplacesOf(companyRow).every(isOver))
    throw new Refusal(
      t('This period can be closed after {date}.', { date: formatDate(period.endDate) }),
    );
}

export const close = periodAction({ who: 'finance', schema: periodSchema }, async (call) => {
  const { company, caller, period } = call;
  checkHasEnded(call);
  const sheets = await fetchSheets(call);
  const working = sheets.find(({ days }) => days.some(({ isOpen }) => isOpen));
  if (working)
    throw new Refusal(
      t('{name} is still clocked in for a shift of this period.', { name: working.name }),
    );

  const parts = partsOf(sheets);
  const ref = closureRef(call);
  const closure = { ...period, closedBy: caller.id, closedAt: Date.now(), partCount: parts.length };
  await inTransaction(async (transaction) => {
    const { closedUntil } = await fetchRow(company, transaction);
    if (await fetchRow(ref, transaction)) return;
    transaction.create(ref, stored(closure));
    partRefsOf(company, { id: ref.id, ...closure }).forEach((part, at) =>
      transaction.set(part, parts[at]),
    );
    if (!(closedUntil > period.endDate))
      transaction.update(company, { closedUntil: period.endDate });
    audit(
      transaction,
      company,
      caller,
      msg('Closed the pay period {dates}', { dates: datesOf(period) }),
    );
  });
});

export const reopen = periodAction({ who: 'finance', schema: reopenSchema }, (call) =>
  inTransaction(async (transaction) => {
    const { input, company, caller, period } = call;
    const ref = closureRef(call);
    const closure = await fetchRow(ref, transaction);
    if (!closure) return;
    const latest = await fetchRows(ref.parent.orderBy('endDate', 'desc').limit(2), transaction);

    for (const each of [ref, ...partRefsOf(company, closure)]) transaction.delete(each);
    const closedUntil = latest.find(({ id }) => id !== ref.id)?.endDate ?? null;
    transaction.update(company, { closedUntil });
    const values = { dates: datesOf(period), reason: input.reason };
    audit(transaction, company, caller, msg('Reopened the pay period {dates}: {reason}', values));
  }),
);
