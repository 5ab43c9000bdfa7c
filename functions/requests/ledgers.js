import { isDeepStrictEqual } from 'node:util';
import { dateAt } from '@muster/domain/calendar';
import { LIMITS } from '@muster/domain/limits';
import { chunk, indexById } from '@muster/domain/lists';
import { Refusal } from '@muster/domain/refusal';
import { keepsBalances, leaveTypeNamed } from '@muster/domain/requests/leaveTypes';
import { daysTakenBy, settledLedger, shortfallOf, yearOf } from '@muster/domain/requests/ledger';
import { DAY } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import pLimit from 'p-limit';
import { fetchSchedulesIn } from '../attendance/schedules.js';
import {
  fetchRow,
  fetchRows,
  fetchRowsById,
  inTransaction,
  serverTime,
  stored,
  timestamp,
} from '../platform/database.js';
import { requestsOf } from './records.js';

const GROUPS_AT_ONCE = 4;
const NEIGHBOURS_PER_GROUP = 200;

export const ledgersOf = (company) => company.collection('leaveLedgers');

/**
 * Runs `work(ids, transaction)` for each group of members whose ledgers can be opened together.
 * If they `areMost` of those from the first id to the last, the groups are larger.
 */
export const inLedgerGroups = (memberIds, { areMost }, work) =>
  pLimit(GROUPS_AT_ONCE).map(
    chunk(memberIds.toSorted(), areMost ? NEIGHBOURS_PER_GROUP : LIMITS.idsPerQuery),
    (ids) => inTransaction((transaction) => work(ids, transaction)),
  );

/** More sorted ids than a query can name are asked for as a range, which also finds anyone between them. */
const ofMembers = (query, ids) =>
  ids.length <= LIMITS.idsPerQuery
    ? query.where('memberId', 'in', ids)
    : query.where('memberId', '>=', ids[0]).where('memberId', '<=', ids.at(-1)).orderBy('memberId');

function ledgerOf(kept, facts, store) {
  const { entries = [], lapsing = [] } = kept ?? {};
  const { member, leave } = facts;
  const factsWith = (isCounted) => ({ ...facts, leave: leave.filter(isCounted) });
  const settled = (added = []) =>
    settledLedger(
      [...entries, ...added],
      factsWith(({ status }) => status === 'approved'),
    );

  return {
    settled,
    shortfallOf: ({ id }, statuses) =>
      shortfallOf(
        leave.find((one) => one.id === id),
        entries,
        factsWith((one) => one.id !== id && statuses.includes(one.status)),
      ),
    write(added) {
      const after = settled(added);
      if (isDeepStrictEqual(after, { entries, lapsing })) return;
      store({ memberId: member.id, ...after, updatedAt: serverTime() });
    },
  };
}

/**
 * Members' ledgers with the facts that they follow from. `changed` is a request as it is about to be.
 * Only last year and later are counted again, unless that request reaches further back.
 *
 * Each can be given as `settled`, and can `write` that. Both take entries made by hand.
 */
export async function openLedgers(
  company,
  members,
  { settings, transaction, changed, now = Date.now() },
) {
  const membersById = indexById(members);
  const ids = members.map(({ id }) => id);
  const lastYear = yearOf(dateAt(now, settings.timeZone)) - 1;
  const firstYear = changed ? Math.min(yearOf(changed.fields.startDate), lastYear) : lastYear;
  const recent = ofMembers(requestsOf(company), ids)
    .where('kind', '==', 'leave')
    .where('endAt', '>', timestamp(Date.UTC(firstYear, 0) - DAY));
  const [kept, requests] = await Promise.all([
    fetchRowsById(ledgersOf(company), ids, transaction),
    fetchRows(recent, transaction),
  ]);

  const standing = [...requests.filter(({ id }) => id !== changed?.id), changed].filter(
    (request) =>
      ['pending', 'approved'].includes(request?.status) && membersById.has(request.memberId),
  );
  const asks = standing.map(({ memberId, fields }) => ({
    member: membersById.get(memberId),
    span: fields,
  }));
  const schedules = await fetchSchedulesIn(company, settings, asks, transaction);
  const leave = standing.map(({ id, memberId, status, fields }, index) => ({
    id,
    memberId,
    status,
    leaveType: fields.leaveType,
    taken: daysTakenBy(fields, schedules[index]),
  }));

  const wasApproved = ({ id }) =>
    requests.some((one) => one.id === id && one.status === 'approved');
  return members.map((member, index) => {
    const own = leave.filter(({ memberId }) => memberId === member.id);
    const facts = { member, company: settings, now, firstYear, leave: own };
    const store = (fields) => transaction.set(ledgersOf(company).doc(member.id), stored(fields));
    return { ...ledgerOf(kept[index], facts, store), wasApproved };
  });
}

export const openLedger = async (company, member, options) =>
  (await openLedgers(company, [member], options))[0];

/** Whether leave takes more than is left beside that of these `statuses`. Refuses, unless its type allows it. */
function checkBalance(ledger, leave, statuses, settings) {
  const shortfall = ledger.shortfallOf(leave, statuses);
  if (shortfall && !leaveTypeNamed(leave.fields.leaveType, settings).mayGoBelowZero) {
    const values = { days: shortfall.days, year: String(shortfall.year) };
    throw new Refusal(
      t(
        'This is {days, plural, one {# day} other {# days}} more than is left for {year}, counting other requests.',
        values,
      ),
    );
  }
  return shortfall !== null;
}

/** Resolves to whether a new request for leave is over the balance. */
export async function checkNewLeave(company, member, leave, { settings, transaction }) {
  if (!leaveTypeNamed(leave.fields.leaveType, settings)?.isOn)
    throw new Refusal(t('That type of leave is no longer offered.'), { field: 'fields.leaveType' });
  if (!keepsBalances(settings)) return false;
  const ledger = await openLedger(company, member, { settings, transaction, changed: leave });
  return checkBalance(ledger, leave, ['pending', 'approved'], settings);
}

/** Resolves to a function that enters approved, shortened or cancelled leave, if balances are kept. */
export async function preparePosting(company, member, leave, transaction) {
  const settings = await fetchRow(company, transaction);
  if (!keepsBalances(settings)) return null;
  const ledger = await openLedger(company, member, { settings, transaction, changed: leave });
  if (leave.status === 'approved' && !ledger.wasApproved(leave))
    checkBalance(ledger, leave, ['approved'], settings);
  return () => ledger.write();
}
