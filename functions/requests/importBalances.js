import { dateAt } from '@muster/domain/calendar';
import { groupBy } from '@muster/domain/groupBy';
import { indexById } from '@muster/domain/lists';
import { BALANCE_LAYOUT, readBalances } from '@muster/domain/requests/balanceSheet';
import { typesWithBalance } from '@muster/domain/requests/leaveTypes';
import { balanceIn, totalDays, yearOf } from '@muster/domain/requests/ledger';
import { Refusal } from '@muster/domain/refusal';
import { readRows } from '@muster/domain/sheets/rows';
import { msg, t } from '@muster/domain/words';
import pLimit from 'p-limit';
import { auditNow } from '../directory/audit.js';
import { activeMembersOf } from '../directory/members.js';
import { fetchManyRows, fetchRowsById, inTransaction } from '../platform/database.js';
import { importActions } from '../sheets/importActions.js';
import { refuseOwnBalance } from './balances.js';
import { ledgersOf, openLedger, PEOPLE_AT_ONCE } from './ledgers.js';

async function plan(sheet, { caller, company, settings }) {
  const year = yearOf(dateAt(Date.now(), settings.timeZone));
  const types = typesWithBalance(year, settings);
  if (types.length === 0) throw new Refusal(t('No balances are kept'));

  const read = readBalances(sheet, await fetchManyRows(activeMembersOf(company)), types);
  const ids = new Set(read.records.map(({ member }) => member.id));
  const ledgers = indexById((await fetchRowsById(ledgersOf(company), [...ids])).filter(Boolean));
  const { records, problems } = readRows(read.records, ({ member, type, days }) => {
    const entries = ledgers.get(member.id)?.entries ?? [];
    const before = balanceIn(year, type, entries, { member, company: settings });
    if (before !== days) refuseOwnBalance(caller, member.id);
    const details = t('{type}: from {before, number} to {days, number} days left', {
      type: type.label,
      before,
      days,
    });
    return { kind: 'updated', name: member.name, details, member, type, before, days };
  });
  return {
    year,
    changes: records.filter(({ before, days }) => before !== days),
    problems: [...read.problems, ...problems],
    skipped: read.skipped,
  };
}

async function apply({ year, changes }, { caller, company, settings }) {
  const byMember = [...groupBy(changes, ({ member }) => member)];
  await pLimit(PEOPLE_AT_ONCE).map(byMember, ([member, own]) =>
    inTransaction(async (transaction) => {
      const ledger = await openLedger(company, member, { settings, transaction });
      const { entries } = ledger.settled();
      const added = own.map(({ type, days }) => {
        const left = balanceIn(year, type, entries, { member, company: settings });
        const difference = totalDays([{ days }, { days: -left }]);
        return {
          leaveType: type.id,
          year,
          kind: 'opening',
          days: difference,
          byId: caller.id,
          at: Date.now(),
        };
      });
      ledger.write(added.filter(({ days }) => days !== 0));
    }),
  );
  const summary = msg('Imported {count, plural, one {# leave balance} other {# leave balances}}', {
    count: changes.length,
  });
  await auditNow(company, caller, summary);
}

/** A sheet says how many days each person has left this year, and the ledger gets the difference. */
export const balanceImport = importActions({ who: 'people', layout: BALANCE_LAYOUT, plan, apply });
