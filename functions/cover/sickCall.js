import { randomUUID } from 'node:crypto';
import { isPlanned, placedBy, shiftsOn } from '@muster/domain/attendance/schedule';
import { alertTimeOf, EARLIEST_SICK_CALL, isLive } from '@muster/domain/cover/cover';
import { sickCallSchema } from '@muster/domain/cover/schemas';
import { workplaceOf } from '@muster/domain/directory/workplaces';
import { groupBy } from '@muster/domain/groupBy';
import { Refusal } from '@muster/domain/refusal';
import { submitRequestSchema } from '@muster/domain/requests/schemas';
import { absenceOn, openRowOf } from '@muster/domain/rota/rows';
import { slotOf } from '@muster/domain/rota/slots';
import { afterTrade } from '@muster/domain/rota/trades';
import { validate } from '@muster/domain/schema';
import { msg, t } from '@muster/domain/words';
import { askAreas } from '../platform/areas.js';
import { fetchRow, fetchRows, inTransaction, stored } from '../platform/database.js';
import { runJobNow, scheduleJob } from '../platform/jobs.js';
import { requestsOf } from '../requests/records.js';
import { submit } from '../requests/submit.js';
import { fetchRowsAround } from '../rota/openShifts.js';
import { rotaAction } from '../rota/planners.js';
import { writeTrade } from '../rota/rows.js';
import { advanceCover } from './advance.js';
import { pickLead } from './lead.js';
import { coverJob, coversOf, tellLead } from './records.js';

const sickCallRef = (company, memberId, date) =>
  company.collection('sickCalls').doc(`${memberId}_${date}`);

function openShifts(transaction, { company, caller, input }, lead, shifts, openRow) {
  let row = openRow;
  return shifts.map(({ date, startAt, endAt, ...hours }) => {
    const take = { date, slot: slotOf({ ...hours, workplaceId: null }) };
    writeTrade(transaction, company, { take }, row);
    row = { ...row, rota: { ...row.rota, ...afterTrade({ take }, row) } };

    const id = randomUUID();
    const cover = {
      ...take,
      startAt,
      endAt,
      workplaceId: row.member.workplaceId,
      departmentId: caller.departmentId,
      absentId: caller.id,
      requestId: input.writeId,
      leadId: lead.id,
      status: 'asking',
      takerId: null,
      round: null,
      alertAt: alertTimeOf({ startAt }, row.now),
      isAlerted: false,
      history: [{ event: 'reported', memberId: caller.id, at: row.now }],
    };
    transaction.create(coversOf(company).doc(id), stored(cover));
    tellLead(
      transaction,
      company,
      { id, ...cover },
      msg('{name} cannot come. Muster is asking for cover', { name: caller.name }),
    );
    scheduleJob(transaction, coverJob(company, id));
    return id;
  });
}

/** Resolves to the stored call. A repeat, also from another device, opens nothing more. */
async function record(transaction, call, lead) {
  const {
    input: { date, writeId },
    caller,
    company,
    companyRow,
  } = call;
  const ref = sickCallRef(company, caller.id, date);
  const [earlier, covers, [own]] = await Promise.all([
    fetchRow(ref, transaction),
    fetchRows(
      coversOf(company).where('absentId', '==', caller.id).where('date', '==', date),
      transaction,
    ),
    fetchRowsAround(call, [caller], date, transaction),
  ]);
  const isAway = Boolean(absenceOn(date, own));
  if (earlier && (earlier.clientId === writeId || isAway || covers.some(isLive))) return earlier;

  const planned = shiftsOn(date, own).filter(isPlanned);
  const left = planned.filter(({ endAt }) => endAt > own.now);
  if (left.length === 0)
    throw new Refusal(
      t('That shift is over, or no longer yours. Tell your manager, and ask for leave.'),
    );
  if (left[0].startAt > own.now + EARLIEST_SICK_CALL)
    throw new Refusal(t('That shift is more than two days away. Ask for leave instead.'));

  const uncovered = left.filter(
    (shift) =>
      !covers.some(({ status, startAt }) => status === 'covered' && startAt === shift.startAt),
  );
  const byPlace = [
    ...groupBy(uncovered, (shift) => workplaceOf(placedBy(shift, caller), companyRow).id),
  ];
  const openRows = await fetchRowsAround(
    call,
    byPlace.map(([id]) => openRowOf(id)),
    date,
    transaction,
  );
  const sickCall = {
    memberId: caller.id,
    date,
    clientId: writeId,
    leadId: lead.id,
    startHalf: left.length < planned.length ? 'pm' : 'am',
    endAt: left.at(-1).endAt,
    coverIds: byPlace.flatMap(([, shifts], index) =>
      openShifts(transaction, call, lead, shifts, openRows[index]),
    ),
  };
  transaction.set(ref, stored(sickCall));
  return sickCall;
}

/** The shift needs cover even where the leave is refused, as past a balance. The caller then sees why. */
async function bookLeave(call, { memberId, date, clientId, startHalf }) {
  const fields = {
    leaveType: 'sick',
    startDate: date,
    startHalf,
    endDate: date,
    endHalf: 'pm',
    reason: '',
  };
  const input = validate(submitRequestSchema, {
    requestId: clientId,
    writeId: clientId,
    kind: 'leave',
    fields,
  });
  try {
    await submit.run({ ...call, input, isSickCall: true });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await sickCallRef(call.company, memberId, date).update({ leaveProblem: error.message });
  }
}

export const callInSick = rotaAction(sickCallSchema, async (call) => {
  const { company, caller } = call;
  const lead = await pickLead(company, caller, Date.now());
  const sickCall = await inTransaction((transaction) => record(transaction, call, lead));
  await bookLeave(call, sickCall);
  await askAreas('onShiftsChanged', company, caller.id);
  for (const id of sickCall.coverIds) await runJobNow(coverJob(company, id), advanceCover);
});

/** A sick call ends with its leave, and at once, or a yes could still put two people on the shift. */
export async function followLeave(company, requestId) {
  const { kind, status, memberId, fields } = await fetchRow(requestsOf(company).doc(requestId));
  if (kind !== 'leave' || status !== 'cancelled') return;
  const ref = sickCallRef(company, memberId, fields.startDate);
  const sickCall = await fetchRow(ref);
  if (sickCall?.clientId !== requestId) return;

  for (const coverId of sickCall.coverIds)
    await advanceCover({ companyId: company.id, coverId, now: Date.now() });
  await ref.update({ isCancelled: true });
  await askAreas('onShiftsChanged', company, memberId);
}
