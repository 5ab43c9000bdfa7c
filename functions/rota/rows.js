import { absencesIn, shiftEntryOf } from '@muster/domain/attendance/availability';
import { instantOf, startOfWeek } from '@muster/domain/calendar';
import { workplaceOf } from '@muster/domain/directory/workplaces';
import { groupBy } from '@muster/domain/groupBy';
import { isNews } from '@muster/domain/rota/drafts';
import { afterTrade } from '@muster/domain/rota/trades';
import { DAY } from '@muster/domain/time';
import { FieldValue } from 'firebase-admin/firestore';
import { fetchAwayDays } from '../attendance/away.js';
import { fetchRotas, weekIdOf } from '../attendance/schedules.js';
import { stored } from '../platform/database.js';
import { planReminder } from './reminders.js';

const DRAFTS_KEPT_FOR = 30 * DAY;

/** These members' rows of the rota over a span. */
export async function fetchRotaRows({ company, companyRow }, members, span, transaction) {
  const asks = members.map((member) => ({ member, span }));
  const [rotas, drafts, awayDays] = await Promise.all([
    fetchRotas(company.collection('rotas'), asks, transaction),
    fetchRotas(company.collection('rotaDrafts'), asks, transaction),
    fetchAwayDays(company, span),
  ]);
  return members.map((member, at) => ({
    member,
    company: companyRow,
    rota: rotas[at],
    draft: drafts[at],
    absences: absencesIn(awayDays, member.id),
    now: Date.now(),
  }));
}

/** `[ref, fields, dates]` for each of a row's weeks in a collection that these dates touch. */
const weeksOf = (collection, { member, company }, dates) =>
  [...groupBy(dates, (date) => startOfWeek(date))].map(([week, own]) => [
    collection.doc(weekIdOf(member.id, week)),
    { memberId: member.id, workplaceId: workplaceOf(member, company).id, week },
    own,
  ]);

/** Applies an edit to a row's draft. */
export function writeDraft(writer, company, row, edit, more) {
  for (const [ref, fields, dates] of weeksOf(
    company.collection('rotaDrafts'),
    row,
    Object.keys(edit),
  )) {
    const days = Object.fromEntries(dates.map((date) => [date, edit[date] ?? FieldValue.delete()]));
    const expiresAt = instantOf(fields.week, '00:00', 'UTC') + DRAFTS_KEPT_FOR;
    writer.set(ref, stored({ ...fields, ...more, days, expiresAt }), { merge: true });
  }
}

/**
 * The only way into the published rota. Each change is `{ row, days }`, with slots by date. Availability and
 * reminders follow.
 */
export function writeRota(transaction, company, changes) {
  for (const { row, days } of changes) {
    for (const [ref, fields, dates] of weeksOf(
      company.collection('rotas'),
      row,
      Object.keys(days),
    )) {
      const changed = dates.filter((date) => row.rota[date] && isNews(date, days[date], row));
      transaction.set(
        ref,
        {
          ...fields,
          days: Object.fromEntries(dates.map((date) => [date, days[date]])),
          ...(changed.length > 0 && { changedDates: FieldValue.arrayUnion(...changed) }),
        },
        { merge: true },
      );
    }
  }

  const ofPeople = changes.filter(({ row }) => !row.member.isOpenRow);
  const entries = ofPeople.flatMap(({ row, days }) =>
    Object.entries(days).map(([date, slots]) => [date, row.member.id, shiftEntryOf(slots)]),
  );
  for (const [date, own] of groupBy(entries, ([day]) => day)) {
    const people = Object.fromEntries(own.map(([, ...entry]) => entry));
    const fields = stored({ people, dateAt: instantOf(date, '00:00', 'UTC') });
    transaction.set(company.collection('shiftDays').doc(date), fields, { merge: true });
  }
  for (const { row } of ofPeople) planReminder(transaction, company, row.member.id);
}

/** Publishes a trade. A draft of the same day follows, or publishing it would undo the trade. */
export function writeTrade(transaction, company, trade, row) {
  writeRota(transaction, company, [{ row, days: afterTrade(trade, row) }]);
  const drafted = Object.entries(afterTrade(trade, { ...row, rota: row.draft }));
  writeDraft(
    transaction,
    company,
    row,
    Object.fromEntries(drafted.filter(([date]) => row.draft[date])),
  );
}
