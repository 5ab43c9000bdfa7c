import { randomUUID } from 'node:crypto';
import { addDays, dateAt, startOfWeek } from '@muster/domain/calendar';
import { MINUTE } from '@muster/domain/time';
import { expect } from '@playwright/test';
import { storeAll } from '../../dev/data/company.js';
import { daysFrom, rotaOf } from '../../dev/data/rota.js';
import { callerFor, deliveriesTo } from '../../dev/drive/backend.js';
import { fetchRows } from '../../functions/platform/database.js';
import { addDepot } from './depot.js';
import { runJobsOf } from './jobs.js';
import { newPhone } from './server.js';
import { zoneAt } from './workday.js';

export const willing = (fields) => ({
  manager: 'max',
  wantsExtraShifts: true,
  phone: newPhone(),
  ...fields,
});

/**
 * A depot between 04:00 and 05:00, where Eve has the shift at 06:00. `shifts` gives others theirs for yesterday, today
 * and tomorrow, such as 'N--'. All else is free.
 */
export async function addDawn(people, shifts = {}, fields = {}) {
  const timeZone = zoneAt(4);
  const lead = { role: 'manager', manager: 'ada', phone: newPhone() };
  const { company } = await addDepot({ max: lead, ...people }, { timeZone, ...fields });
  const today = dateAt(Date.now(), timeZone);
  const yesterday = addDays(today, -1);
  const free = daysFrom(startOfWeek(yesterday), '-'.repeat(14));
  const rows = Object.entries(company.people).map(([key, member]) => [
    member,
    { ...free, ...daysFrom(yesterday, { eve: '-E', ...shifts }[key] ?? '') },
  ]);
  await storeAll(rotaOf(company, rows));

  const as = async (member, action, input) => (await callerFor(member))(action, input);
  return {
    company,
    ...company.people,
    today,
    timeZone,
    as,
    callInSick: () =>
      as(company.people.eve, 'cover.callInSick', { date: today, writeId: randomUUID() }),
    fetchCover: async () => (await fetchRows(company.ref.collection('covers')))[0],
    after: (minutes) => runJobsOf(company, Date.now() + minutes * MINUTE),
  };
}

/** The answer link that a contact has been sent. */
export async function linkSentTo(contact) {
  const find = async () =>
    (await deliveriesTo(contact))
      .map(({ text }) => text.match(/http\S+answer\?k=\w+/)?.[0])
      .find(Boolean);
  await expect.poll(find).toBeTruthy();
  return find();
}

export const press = (link, choice) =>
  fetch(link, { method: 'POST', body: new URLSearchParams({ choice }) });
