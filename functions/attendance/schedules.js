import { mayHaveRota, rotaOf } from '@muster/domain/attendance/schedule';
import { weeksBetween } from '@muster/domain/calendar';
import { indexById } from '@muster/domain/lists';
import { fetchRow, fetchRowsById } from '../platform/database.js';

/** A rota has one document for each person and week, which is named by its Monday. */
export const weekIdOf = (memberId, week) => `${memberId}_${week}`;

/** For each `{ member, span }`, the slots by date that a collection of such weeks has around the span. */
export async function fetchRotas(collection, asks, transaction) {
  const ids = asks.map(({ member, span }) =>
    weeksBetween(span.startDate, span.endDate).map((week) => weekIdOf(member.id, week)),
  );
  const found = await fetchRowsById(collection, [...new Set(ids.flat())], transaction);
  const weeks = indexById(found.filter(Boolean));
  return ids.map((own) => rotaOf(own.map((id) => weeks.get(id))));
}

/** `fetchSchedules` for a caller that has the company's row. */
export async function fetchSchedulesIn(company, companyRow, asks, transaction) {
  const rotas = mayHaveRota(companyRow)
    ? await fetchRotas(company.collection('rotas'), asks, transaction)
    : [];
  return asks.map(({ member }, at) => ({ member, company: companyRow, rota: rotas[at] ?? {} }));
}

/** For each `{ member, span }`, the schedule that `shiftsOn` and `workingDaysIn` take for those dates. */
export const fetchSchedules = async (company, asks, transaction) =>
  fetchSchedulesIn(company, await fetchRow(company), asks, transaction);

export const fetchSchedule = async (company, member, span, transaction) =>
  (await fetchSchedules(company, [{ member, span }], transaction))[0];

/** Everyone's published hours on a few dates, for `rotaIn`. */
export async function fetchShiftDays(company, companyRow, dates) {
  if (!mayHaveRota(companyRow)) return [];
  return (await fetchRowsById(company.collection('shiftDays'), dates)).filter(Boolean);
}
