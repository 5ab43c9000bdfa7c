import { workplaceAt } from '@muster/domain/attendance/pastWorkplaces';
import { isDoubleTap, recordPunch } from '@muster/domain/attendance/punches';
import { punchSchema } from '@muster/domain/attendance/schemas';
import { lacksLocation, workplaceOf } from '@muster/domain/attendance/workplaces';
import { Refusal } from '@muster/domain/refusal';
import { DAY } from '@muster/domain/time';
import { action } from '../platform/callable.js';
import { fetchRow, inTransaction, stored } from '../platform/database.js';
import { fetchPunchesAround, timecardWrite } from './timecards.js';

const OLDEST = 31 * DAY;

/** A punch that waited offline is judged as of its own time, unless there was no location to go by. */
function workplaceFor(at, member, company) {
  const workplace = workplaceAt(at, member, company);
  return lacksLocation(workplace) ? workplaceOf(member, company) : workplace;
}

export const punch = action({ schema: punchSchema }, async ({ input, caller, company }) => {
  const receivedAt = Date.now();
  const at = Math.min(input.at, receivedAt);
  const punches = company.collection('attendance');
  const workplace = workplaceFor(at, caller, await fetchRow(company));

  await inTransaction(async (transaction) => {
    if (await fetchRow(punches.doc(input.clientId), transaction)) return;
    if (receivedAt - at > OLDEST)
      throw new Refusal('This punch is over a month old. Ask for a correction.');
    if (lacksLocation(workplace))
      throw new Refusal('Your workplace has no location yet. An admin sets it.');

    const others = await fetchPunchesAround(company, caller.id, at, transaction);
    const record = recordPunch({ ...input, at, receivedAt }, others, workplace);
    if (isDoubleTap(record, others)) return;
    if (!record.inRange && record.note === '')
      throw new Refusal('A punch outside the workplace needs a note.', { field: 'note' });

    transaction.create(
      punches.doc(input.clientId),
      stored({ ...record, memberId: caller.id, workplaceId: workplace.id }),
    );
    transaction.set(...timecardWrite(company, caller.id, [record]));
  });
});
