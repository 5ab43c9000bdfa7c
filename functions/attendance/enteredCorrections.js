// A manager's own correction has no request. It keeps who entered it and why, and the member is told.
import { vouchesFor } from '@muster/domain/attendance/corrections';
import { correctionIdSchema, enterCorrectionSchema } from '@muster/domain/attendance/schemas';
import { dateWords } from '@muster/domain/calendar';
import { msg, t } from '@muster/domain/words';
import { audit } from '../directory/audit.js';
import { fetchIdsUnder } from '../directory/chains.js';
import { fetchMember } from '../directory/members.js';
import { notify } from '../notifications/notify.js';
import { askAreas } from '../platform/areas.js';
import { action, denied } from '../platform/callable.js';
import { fetchRow, inTransaction } from '../platform/database.js';
import { isRepeat, requestMark } from '../platform/repeats.js';
import { prepareCorrection } from './corrections.js';

async function fetchCorrected({ company, caller }, memberId) {
  const member = await fetchMember(company, memberId);
  if (member && vouchesFor(caller, memberId, new Set(await fetchIdsUnder(company, [caller.id]))))
    return member;
  throw denied(t('You can correct only your own people’s hours. For yours, ask for a correction.'));
}

const noticeAbout = (company, member, date) => ({
  companyId: company.id,
  memberIds: [member.id],
  kind: 'timesheet',
  path: `/month?month=${date}&figure=${date}`,
});

export const enterCorrection = action({ schema: enterCorrectionSchema }, async (call) => {
  const { company, caller } = call;
  const { correctionId: id, memberId, fields } = call.input;
  const member = await fetchCorrected(call, memberId);
  const { reason } = fields;
  const date = dateWords(fields.date);

  await inTransaction(async (transaction) => {
    if (isRepeat(await fetchRow(company.collection('corrections').doc(id), transaction), call))
      return;
    const entry = { enteredBy: caller.id, reason, ...requestMark(call) };
    const write = await prepareCorrection(company, { id, memberId, fields }, transaction, entry);
    write();
    const values = { name: member.name, date, reason };
    audit(
      transaction,
      company,
      caller,
      msg('Corrected the hours of {name} on {date}: {reason}', values),
    );
    notify(transaction, {
      ...noticeAbout(company, member, fields.date),
      key: `correction-${id}`,
      title: msg('{name} corrected your hours on {date}', { name: caller.name, date }),
      body: reason,
    });
  });
  await askAreas('onArrival', company, memberId);
});

export const removeCorrection = action({ schema: correctionIdSchema }, (call) =>
  inTransaction(async (transaction) => {
    const { input, company, caller } = call;
    const ref = company.collection('corrections').doc(input.correctionId);
    const { id, memberId, shiftDate, enteredBy } = (await fetchRow(ref, transaction)) ?? {};
    if (!enteredBy) return;
    const member = await fetchCorrected(call, memberId);
    const cancelled = { id, memberId, fields: { date: shiftDate }, status: 'cancelled' };
    const write = await prepareCorrection(company, cancelled, transaction);
    write();
    const date = dateWords(shiftDate);
    audit(
      transaction,
      company,
      caller,
      msg('Took back a correction for {name} on {date}', { name: member.name, date }),
    );
    notify(transaction, {
      ...noticeAbout(company, member, shiftDate),
      key: `correction-${id}-removed`,
      title: msg('{name} took back a correction of your hours on {date}', {
        name: caller.name,
        date,
      }),
    });
  }),
);
