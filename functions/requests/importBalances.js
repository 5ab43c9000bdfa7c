import { dateAt } from '@muster/domain/calendar';
import { groupBy } from '@muster/domain/groupBy';
import { indexById } from '@muster/domain/lists';
import { BALANCE_LAYOUT, readBalances } from '@muster/domain/requests/balanceSheet';
import { typesWithBalance } from '@muster/domain/requests/leaveTypes';
import { balanceIn, totalDays, yearOf } from '@muster/domain/requests/ledger';
import { Refusal } from '@muster/domain/refusal';
import { readRows } from '@muster/domain/sheets/rows';
import { msg, t } from '@muster/domain/words';
import { auditNow } from '../directory/audit.js';
import { activeMembersOf } from '../directory/members.js';
import { fetchManyRows, fetchRowsById } from '../platform/database.js';
import { importActions } from '../sheets/importActions.js';
import { refuseOwnBalance } from './balances.js';
import { inLedgerGroups, ledgersOf, openLedgers } from './ledgers.js';

async function plan(sheet, { caller, company, settings }) {
  const year = yearOf(dateAt(Date.now(), settings.timeZone));
  const types = typesWithBalance(year, settings);
  if (types.length === 0) throw new Refusal(t('No balances are kept'));

  const everyone = await fetchManyRows(activeMembersOf(company));
  const read = readBalances(sheet, everyone, types);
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
    headcount: everyone.length,
    changes: records.filter(({ before, days }) => before !== days),
    problems: [...read.problems, ...problems],
    skipped: read.skipped,
  };
}

async function apply({ year, headcount, changes }, { caller, company, settings }) {
  function openingOf({ member, type, days }, entries) {
    const left = balanceIn(year, type, entries, { member, company: settings });
    return {
      leaveType: type.id,
      year,
      kind: 'opening',
      days: totalDays([{ days }, { days: -left }]),
      byId: caller.id,
      at: Date.now(),
    };
  }

  const byMember = groupBy(changes, ({ member }) => member.id);
  const areMost = byMember.size > headcount / 2;
  await inLedgerGroups([...byMember.keys()], { areMost }, async (ids, transaction) => {
    const members = ids.map((id) => byMember.get(id)[0].member);
    const ledgers = await openLedgers(company, members, { settings, transaction });
    ledgers.forEach((ledger, index) => {
      const { entries } = ledger.settled();
      const added = byMember.get(ids[index]).map((change) => openingOf(change, entries));
      ledger.write(added.filter(({ days }) => days !== 0));
    });
  });
  const summary = msg('Imported {count, plural, one {# leave balance} other {# leave balances}}', {
    count: changes.length,
  });
  await auditNow(company, caller, summary);
}

/** A sheet says how many days each person has left this year, and the ledger gets the difference. */
export const balanceImport = importActions({ who: 'people', layout: BALANCE_LAYOUT, plan, apply });
