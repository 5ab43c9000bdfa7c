import { randomUUID } from 'node:crypto';
import { addDays, startOfWeek } from '@muster/domain/calendar';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchRow } from '../../functions/platform/database.js';

export const THIS_YEAR = Number(
  new Date().toLocaleDateString('en', { year: 'numeric', timeZone: 'America/New_York' }),
);

/** A day of a week in June, where Monday is 0. */
export const inJune = (year, days = 0) => addDays(startOfWeek(`${year}-06-07`), days);

export const callAs = async (member, name, input) =>
  (await callerFor(member))(`requests.${name}`, input);

export const requestIn = (company, id) => fetchRow(company.ref.collection('requests').doc(id));

/** Resolves to the stored request. */
export async function submit(company, member, details) {
  const input = { requestId: randomUUID(), writeId: randomUUID(), ...details };
  await callAs(member, 'submit', input);
  return requestIn(company, input.requestId);
}

export const move = (member, { id: requestId }, status, more) =>
  callAs(member, 'move', { requestId, status, ...more });

export const linesOf = ({ base64 }) => String(Buffer.from(base64, 'base64')).trim().split('\r\n');

export async function leftIn(year, company, member) {
  const { entries = [] } =
    (await fetchRow(company.ref.collection('leaveLedgers').doc(member.id))) ?? {};
  return entries
    .filter((entry) => entry.year === year && entry.leaveType === 'annual')
    .reduce((sum, entry) => sum + entry.days, 0);
}
