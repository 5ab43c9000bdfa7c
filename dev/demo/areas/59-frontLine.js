import { randomUUID } from 'node:crypto';
import { EMPTY_NOTE } from '@muster/domain/briefing/notes';
import { candidatesFor } from '@muster/domain/cover/candidates';
import { EARLIEST_SICK_CALL } from '@muster/domain/cover/cover';
import { slotOf } from '@muster/domain/rota/slots';
import { MINUTE } from '@muster/domain/time';
import { callInSick } from '../../../functions/cover/sickCall.js';
import { fetchDutiesAhead } from '../../../functions/attendance/availability.js';
import { writeMember } from '../../../functions/directory/members.js';
import { sendLink } from '../../../functions/links/send.js';
import {
  fetchRow,
  fetchRows,
  fetchRowsById,
  inBatch,
} from '../../../functions/platform/database.js';
import { fetchRowsAround } from '../../../functions/rota/openShifts.js';
import { storeAll } from '../../data/company.js';
import { firstRevision, recordOf } from '../../data/office.js';
import { DEPOT_ROTAS } from '../depot.js';

const NOTES = [
  ['ana', 'depot', 'Dock 2 is still closed. The Bayside order is picked and stands in lane 4.'],
  ['carla', 'main', 'Van 3 is at the garage until noon. Its deliveries are on van 5.'],
];

/** Someone with a near shift that a colleague could take. On some weekdays, nobody's next one is such. */
async function findSickCall(context, crew) {
  const now = Date.now();
  for (const caller of crew) {
    const shifts = await fetchDutiesAhead(context.company, caller, now);
    for (const shift of shifts.filter(({ startAt }) => startAt <= now + EARLIEST_SICK_CALL)) {
      const { date } = shift;
      const rows = await fetchRowsAround(context, crew, date);
      if (candidatesFor({ date, slot: slotOf(shift) }, rows).length > 0)
        return { caller, input: { date, writeId: randomUUID() } };
    }
  }
  return null;
}

export default async function seedFrontLine(company) {
  const { people, ref } = company;
  await storeAll(
    NOTES.map(([key, workplaceId, text]) =>
      recordOf(company, 'handoverNotes', {
        ...EMPTY_NOTE,
        authorId: people[key].id,
        workplaceId,
        text,
        ...firstRevision(Date.now() - 20 * MINUTE),
      }),
    ),
  );
  const ids = Object.keys(DEPOT_ROTAS)
    .filter((key) => key !== 'tom')
    .map((key) => people[key].id);
  await inBatch((batch) =>
    ids.forEach((id) => writeMember(batch, ref, id, { wantsExtraShifts: true })),
  );
  const context = { company: ref, companyRow: await fetchRow(ref) };
  const sickCall = await findSickCall(context, await fetchRowsById(ref.collection('members'), ids));
  if (sickCall) await callInSick.run({ ...context, ...sickCall });

  // So that the dev inbox has links at once, and not only when the offer is chased.
  await sendLink(ref, people.hana, 'sms', {
    kind: 'shifts',
    subjectId: null,
    headline: 'Your shifts are published',
  });
  for (const { memberId, coverId } of await fetchRows(ref.collection('shiftOffers'))) {
    const member = Object.values(people).find(({ id }) => id === memberId);
    await sendLink(ref, member, 'mail', {
      kind: 'offer',
      subjectId: coverId,
      headline: 'Can you cover a shift?',
    });
  }
}
