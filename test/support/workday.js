import { randomUUID } from 'node:crypto';
import { addDays, dateAt } from '@muster/domain/calendar';
import { OFFICE } from '../../dev/data/attendance.js';
import { leaveOn } from '../../dev/data/office.js';
import { callerFor } from '../../dev/drive/backend.js';

/** A time zone in which it is now that hour. */
export function zoneAt(hour) {
  const hoursBehind = ((new Date().getUTCHours() - hour + 35) % 24) - 11;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

/** Company `fields` by which it is now late morning on a working day, whenever the test runs. */
export function midWorkday() {
  const timeZone = zoneAt(11);
  const today = dateAt(Date.now(), timeZone);
  return {
    today,
    inDays: (days) => addDays(today, days),
    fields: { ...OFFICE, timeZone, workdays: [1, 2, 3, 4, 5, 6, 7] },
  };
}

/** Sends a request, and resolves to its id. */
export async function ask(member, details) {
  const requestId = randomUUID();
  const call = await callerFor(member);
  await call('requests.submit', { requestId, writeId: requestId, ...details });
  return requestId;
}

export const askForLeave = (member, startDate, fields) => ask(member, leaveOn(startDate, fields));

export async function grantLeave(approver, ...request) {
  const requestId = await askForLeave(...request);
  const call = await callerFor(approver);
  await call('requests.move', { requestId, status: 'approved' });
  return requestId;
}
