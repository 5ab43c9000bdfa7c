import { isAbsence } from '@muster/domain/attendance/absences';
import { workingDaysIn } from '@muster/domain/attendance/schedule';
import { currencyField } from '@muster/domain/fields';
import { hasStep, withStep } from '@muster/domain/history';
import { Refusal } from '@muster/domain/refusal';
import { formatSpan, overlaps, spanOf } from '@muster/domain/spans';
import { newRequest } from '@muster/domain/requests/request';
import { submitRequestSchema } from '@muster/domain/requests/schemas';
import { validate } from '@muster/domain/schema';
import { DAY } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { fetchSchedule } from '../attendance/schedules.js';
import { fetchActiveMembers } from '../directory/members.js';
import { action } from '../platform/callable.js';
import {
  fetchRow,
  fetchRows,
  inTransaction,
  serverTime,
  stored,
  timestamp,
} from '../platform/database.js';
import { pickApprover } from './approver.js';
import { prepareEffects } from './effects.js';
import { askApprover } from './notices.js';

async function refuseOverlap(company, request, transaction) {
  // A day wider than needed, in case the time zone has changed since an earlier request.
  const nearby = company
    .collection('requests')
    .where('memberId', '==', request.memberId)
    .where('status', 'in', ['pending', 'approved'])
    .where('endAt', '>', timestamp(request.startAt - DAY));
  const clash = (await fetchRows(nearby, transaction)).find(
    (other) => isAbsence(other) && overlaps(spanOf(other), spanOf(request)),
  );
  if (!clash) return;
  const values = { status: clash.status, dates: formatSpan(spanOf(clash)) };
  throw new Refusal(
    clash.kind === 'leave'
      ? t(
          '{status, select, pending {This overlaps your pending leave of {dates}.} other {This overlaps your approved leave of {dates}.}}',
          values,
        )
      : t(
          '{status, select, pending {This overlaps your pending trip of {dates}.} other {This overlaps your approved trip of {dates}.}}',
          values,
        ),
  );
}

async function refuseBadDates(company, member, { kind, fields, startAt }) {
  if (kind === 'leave' && workingDaysIn(fields, await fetchSchedule(company, member, fields)) === 0)
    throw new Refusal(t('There is no working day of yours in those dates.'));
  if (kind === 'expense' && startAt > Date.now())
    throw new Refusal(t('That date is still to come.'));
}

export const submit = action(
  { schema: submitRequestSchema },
  async ({ input, caller, company }) => {
    const { requestId, writeId, ...details } = input;
    const ref = company.collection('requests').doc(requestId);
    const companyRow = await fetchRow(company);
    const draft = newRequest(details, caller, companyRow);

    await inTransaction(async (transaction) => {
      const existing = await fetchRow(ref, transaction);
      if (hasStep(existing, writeId)) return;
      if (existing)
        throw new Refusal(t('This request was already sent. Withdraw it, and send a new one.'));
      if (draft.currency !== companyRow.currency) validate(currencyField, draft.currency);
      await refuseBadDates(company, caller, draft);
      if (isAbsence(draft)) await refuseOverlap(company, draft, transaction);
      if (draft.fields.deputyId) await fetchActiveMembers(company, [draft.fields.deputyId]);
      // Only for its refusals: what could not be approved is not sent.
      await prepareEffects(company, { ...draft, id: requestId }, transaction);

      const pick = await pickApprover(company, caller, transaction);
      const history = withStep(null, { event: 'created', memberId: caller.id, writeId });
      const request = { ...draft, ...pick, history };
      transaction.create(ref, stored({ ...request, clientId: writeId, createdAt: serverTime() }));
      askApprover(transaction, company, { ...request, id: requestId }, caller);
    });
  },
);
