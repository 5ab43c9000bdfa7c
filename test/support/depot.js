import { randomUUID } from 'node:crypto';
import { addDays, startOfWeek } from '@muster/domain/calendar';
import { addCompany } from '../../dev/data/company.js';
import { ROTA } from '../../dev/data/rota.js';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchSchedule } from '../../functions/attendance/schedules.js';
import { midWorkday } from './workday.js';

/** A company with a rota, in which Max leads Eve and Joe. `monday` is next week's. */
export async function addDepot(people = {}, moreFields = {}) {
  const { fields, ...clock } = midWorkday();
  const company = await addCompany(
    {
      ada: { role: 'admin' },
      max: { role: 'manager', manager: 'ada' },
      eve: { manager: 'max' },
      joe: { manager: 'max' },
      ...people,
    },
    { ...fields, workdays: [1, 2, 3, 4, 5], ...ROTA, ...moreFields },
  );
  const monday = addDays(startOfWeek(clock.today), 7);
  return { company, ...company.people, ...clock, timeZone: fields.timeZone, monday };
}

export const draft = async (planner, edits) =>
  (await callerFor(planner))('rota.edit', { clientId: randomUUID(), edits });

/** A member's published week as letters such as 'EELLN--', with '?' for a date that is not published. */
export async function lettersOf(company, member, startDate, length = 7) {
  const span = { startDate, endDate: addDays(startDate, length - 1) };
  const { rota } = await fetchSchedule(company.ref, member, span);
  const letterOn = (date) => rota[date]?.map(({ name }) => name[0]).join('+') ?? '?';
  return Array.from({ length }, (_, days) => letterOn(addDays(startDate, days)) || '-').join('');
}
