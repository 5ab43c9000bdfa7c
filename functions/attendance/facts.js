import { groupBy } from '@muster/domain/groupBy';
import { chunk } from '@muster/domain/lists';
import { absencesOf } from '@muster/domain/attendance/absences';
import pLimit from 'p-limit';
import { fetchRow, fetchRows } from '../platform/database.js';
import { fetchRequestsDuring } from './requestsDuring.js';
import { fetchSchedulesIn } from './schedules.js';
import { fetchPunchesDuring } from './timecards.js';

const TIMECARDS_PER_READ = 100;
const READS_AT_ONCE = 4;
// A query may have 100 filters and orders, and the four on requests count once for each person.
const PEOPLE_PER_QUERY = 24;
const MOST_QUERIES = 20;

/** What `fetch(query)` finds for these members, by member. For very many, it asks for everyone's. */
async function fetchByMember(query, members, fetch) {
  const groups = chunk(
    members.map(({ id }) => id),
    PEOPLE_PER_QUERY,
  );
  const queries =
    groups.length > MOST_QUERIES
      ? [query]
      : groups.map((ids) => query.where('memberId', 'in', ids));
  const found = await pLimit(READS_AT_ONCE).map(queries, (each) => fetch(each));
  return groupBy(found.flat(), ({ memberId }) => memberId);
}

/**
 * Resolves to `summarise(facts)` for each member, with the facts for the accounts of their days from
 * `startDate` to `endDate`. Timecards are read a few at a time, so only summaries pile up in memory.
 */
export async function mapFacts(company, members, span, summarise, transaction) {
  const approved = company.collection('requests').where('status', '==', 'approved');
  const corrected = company
    .collection('corrections')
    .where('shiftDate', '>=', span.startDate)
    .where('shiftDate', '<=', span.endDate);
  const [companyRow, requests, corrections] = await Promise.all([
    fetchRow(company),
    fetchByMember(approved, members, (query) =>
      fetchRequestsDuring(query, span, ['fields.leaveType', 'fields.leaveName']),
    ),
    fetchByMember(corrected, members, (query) => fetchRows(query, transaction)),
  ]);
  const now = Date.now();

  async function summariesOf(group) {
    const asks = group.map((member) => ({ member, span }));
    const [punches, schedules] = await Promise.all([
      fetchPunchesDuring(company, group, span, transaction),
      fetchSchedulesIn(company, companyRow, asks, transaction),
    ]);
    return group.map((member, index) =>
      summarise({
        ...schedules[index],
        punches: punches[index],
        corrections: corrections.get(member.id) ?? [],
        absences: absencesOf(requests.get(member.id) ?? []),
        now,
      }),
    );
  }
  return (await pLimit(READS_AT_ONCE).map(chunk(members, TIMECARDS_PER_READ), summariesOf)).flat();
}

export async function fetchFacts(company, member, span, transaction) {
  const [facts] = await mapFacts(company, [member], span, (all) => all, transaction);
  return facts;
}
