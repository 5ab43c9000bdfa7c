// What helps to decide a request. Its approver may not read where it comes from, so the server sums it up.
import { isAbsence } from '@muster/domain/attendance/absences';
import { absencesIn } from '@muster/domain/attendance/availability';
import { sumOfAmounts } from '@muster/domain/money';
import { REQUEST_KINDS } from '@muster/domain/requests/kinds';
import { leaveTypeNamed, policyIn } from '@muster/domain/requests/leaveTypes';
import {
  balanceIn,
  daysByYear,
  daysTakenBy,
  totalDays,
  yearOf,
} from '@muster/domain/requests/ledger';
import { isPartyTo } from '@muster/domain/requests/request';
import { requestIdSchema } from '@muster/domain/requests/schemas';
import { overlaps } from '@muster/domain/spans';
import { DAY } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { fetchAwayDays } from '../attendance/away.js';
import { fetchSchedule } from '../attendance/schedules.js';
import { directReportsOf, fetchMember } from '../directory/members.js';
import { action, denied } from '../platform/callable.js';
import { fetchIds, fetchRows, timestamp } from '../platform/database.js';
import { openLedger } from './ledgers.js';
import { fetchRequest, requestsOf } from './records.js';

/** Those who have the same manager, and are away on any of the same days. */
async function fetchAlsoAway(company, member, span) {
  if (!member.managerId) return [];
  const days = await fetchAwayDays(company, span);
  const teamIds = days.length > 0 ? await fetchIds(directReportsOf(company, member.managerId)) : [];
  return teamIds
    .filter((id) => id !== member.id)
    .flatMap((memberId) => absencesIn(days, memberId).map((absence) => ({ ...absence, memberId })))
    .filter((absence) => overlaps(absence, span));
}

/** For each year that the leave takes days from: what is `left` once it counts. */
async function fetchBalances(company, leave, taken, { member, company: settings }) {
  const type = leaveTypeNamed(leave.fields.leaveType, settings);
  const years = daysByYear(taken).filter(({ year }) => type && policyIn(year, type));
  if (years.length === 0) return [];
  const changed = { ...leave, status: 'approved' };
  const { entries } = (await openLedger(company, member, { settings, changed })).settled();
  return years.map(({ year }) => ({
    year,
    left: balanceIn(year, type, entries, { member, company: settings }),
  }));
}

async function fetchEarlierClaims(company, claim) {
  const year = yearOf(claim.fields.endDate);
  const recent = requestsOf(company)
    .where('memberId', '==', claim.memberId)
    .where('kind', '==', 'expense')
    .where('endAt', '>', timestamp(Date.UTC(year, 0) - DAY))
    .select('status', 'amount', 'currency', 'fields.endDate');
  const others = (await fetchRows(recent)).filter(
    ({ id, fields, currency }) =>
      id !== claim.id && yearOf(fields.endDate) === year && currency === claim.currency,
  );
  const thatAre = (wanted) => others.filter(({ status }) => status === wanted);
  return {
    year,
    total: sumOfAmounts(thatAre('approved').map(({ amount }) => amount)),
    approved: thatAre('approved').length,
    rejected: thatAre('rejected').length,
  };
}

export const background = action(
  { schema: requestIdSchema },
  async ({ input, caller, company }) => {
    const request = await fetchRequest(company, input.requestId);
    const { kind, fields, copiedIds, status } = request;
    const isParty = isPartyTo(request, caller);
    if (!isParty && !copiedIds.includes(caller.id))
      throw denied(t('This request is not yours to see.'));

    const isHelped = isParty && status === 'pending';
    if (kind === 'expense' && isHelped)
      return { claims: await fetchEarlierClaims(company, request) };
    if (!isAbsence(request) && !REQUEST_KINDS[kind].shortens) return {};

    const member = await fetchMember(company, request.memberId);
    const schedule = await fetchSchedule(company, member, fields);
    const taken = daysTakenBy(fields, schedule);
    if (!isHelped || !isAbsence(request)) return { days: totalDays(taken) };
    const [balances, alsoAway] = await Promise.all([
      fetchBalances(company, request, taken, schedule),
      fetchAlsoAway(company, member, fields),
    ]);
    return { days: totalDays(taken), balances, alsoAway };
  },
);
