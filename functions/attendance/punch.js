import { isDoubleTap, openPunchOf } from '@muster/domain/attendance/punches';
import { mayHaveRota } from '@muster/domain/attendance/schedule';
import { punchSchema } from '@muster/domain/attendance/schemas';
import { recordPunch, workplaceFor } from '@muster/domain/attendance/today';
import { lacksLocation } from '@muster/domain/directory/workplaces';
import { dateAt } from '@muster/domain/calendar';
import { Refusal } from '@muster/domain/refusal';
import { DAY } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { askAreas } from '../platform/areas.js';
import { action } from '../platform/callable.js';
import { fetchRow, inTransaction, stored } from '../platform/database.js';
import { fetchFacts } from './facts.js';
import { noteChangedDay, planClockOutReminder } from './followUps.js';
import { timecardWrite } from './timecards.js';

const OLDEST = 31 * DAY;

// A day each for the shift before, a night shift's date, and the time zone.
const REACH = 3 * DAY;

export const punch = action({ schema: punchSchema }, async ({ input, caller, company }) => {
  const receivedAt = Date.now();
  const at = Math.min(input.at, receivedAt);
  const ref = company.collection('attendance').doc(input.clientId);

  await inTransaction(async (transaction) => {
    if (await fetchRow(ref, transaction)) return;
    if (receivedAt - at > OLDEST)
      throw new Refusal(t('This punch is over a month old. Ask for a correction.'));

    const span = { startDate: dateAt(at - REACH, 'UTC'), endDate: dateAt(at + REACH, 'UTC') };
    const facts = await fetchFacts(company, caller, span, transaction);
    if (lacksLocation(workplaceFor({ ...input, at }, facts)))
      throw new Refusal(t('Your workplace has no location yet. An admin sets it.'));

    const record = recordPunch({ ...input, at, receivedAt }, facts);
    if (isDoubleTap(record, facts.punches)) return;
    if (!record.inRange && record.note === '')
      throw new Refusal(t('A punch outside the workplace needs a note.'), { field: 'note' });

    transaction.create(ref, stored({ ...record, memberId: caller.id }));
    transaction.set(...timecardWrite(company, caller.id, [record]));
    noteChangedDay(transaction, facts, record.shiftDate);
    if (mayHaveRota(facts.company) && openPunchOf([record], receivedAt))
      planClockOutReminder(transaction, facts, record);
  });
  if (input.kind === 'in') await askAreas('onArrival', company, caller.id);
});
