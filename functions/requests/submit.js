import { isAbsence } from '@muster/domain/attendance/absences';
import { workingDaysIn } from '@muster/domain/attendance/schedule';
import { currencyField } from '@muster/domain/fields';
import { hasStep, withStep } from '@muster/domain/history';
import { Refusal } from '@muster/domain/refusal';
import { leaveTypeNamed } from '@muster/domain/requests/leaveTypes';
import { formatSpan, overlaps, spanOf } from '@muster/domain/spans';
import { involving, newRequest, withDecider } from '@muster/domain/requests/request';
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
import { checkClaim } from './claims.js';
import { prepareEffects } from './effects.js';
import { withForm } from './forms.js';
import { checkNewLeave } from './ledgers.js';
import { askApprover, tellOfReport } from './notices.js';
import { requestsOf } from './records.js';
import { followCover } from './reroute.js';

function fetchNearby(company, request, transaction) {
  // A day wider than needed, in case the time zone has changed since an earlier request.
  const nearby = requestsOf(company)
    .where('memberId', '==', request.memberId)
    .where('status', 'in', ['pending', 'approved'])
    .where('endAt', '>', timestamp(request.startAt - DAY));
  return fetchRows(nearby, transaction);
}

function refuseOverlap(request, nearby) {
  const clash = nearby.find(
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

async function draftOf(company, member, input, settings) {
  const details = input.kind === 'form' ? await withForm(company, member, input, settings) : input;
  const { kind, fields, currency = settings.currency } = details;
  if (currency !== settings.currency) validate(currencyField, currency);
  if (fields.deputyId) await fetchActiveMembers(company, [fields.deputyId]);

  const days = isAbsence(details)
    ? workingDaysIn(fields, await fetchSchedule(company, member, fields))
    : 0;
  if (kind === 'leave' && days === 0)
    throw new Refusal(t('There is no working day of yours in those dates.'));
  return newRequest(details, member, settings, days);
}

/** Refuses what the member's other requests rule out, or resolves to what an approver is warned of. */
async function checkAgainstOthers(company, member, draft, { settings, transaction }) {
  if (!isAbsence(draft) && draft.kind !== 'expense') return {};
  const nearby = await fetchNearby(company, draft, transaction);
  if (draft.kind === 'expense')
    return { fields: await checkClaim(company, member, draft, { settings, nearby }) };
  refuseOverlap(draft, nearby);
  if (draft.kind !== 'leave') return {};
  return { isOverBalance: await checkNewLeave(company, member, draft, { settings, transaction }) };
}

/** Whoever would have been asked first is told, and can cancel it. */
const asReported = (leave) => ({
  ...leave,
  ...withDecider(leave, leave.approverId),
  steps: [],
  status: 'approved',
  decidedAt: Date.now(),
});

async function send(
  transaction,
  { input: { requestId: id, writeId, ...details }, caller, company, isSickCall },
) {
  const ref = requestsOf(company).doc(id);
  const existing = await fetchRow(ref, transaction);
  if (hasStep(existing, writeId)) return existing;
  if (
    existing &&
    (existing.status !== 'returned' ||
      existing.memberId !== caller.id ||
      existing.kind !== details.kind)
  )
    throw new Refusal(t('This request was already sent. Withdraw it, and send a new one.'));

  const settings = await fetchRow(company);
  const draft = await draftOf(company, caller, details, settings);
  const event = existing ? 'resent' : 'created';
  const pending = {
    ...draft,
    ...(await checkAgainstOthers(company, caller, { ...draft, id }, { settings, transaction })),
    ...(await pickApprover(company, draft, caller, transaction)),
    ...involving({ ...draft, deciderIds: existing?.deciderIds ?? [] }),
    history: withStep(existing, { event, memberId: caller.id, writeId }),
  };
  const countsAtOnce = isSickCall || leaveTypeNamed(draft.fields.leaveType, settings)?.countsAtOnce;
  const fields = countsAtOnce ? asReported(pending) : pending;
  const request = { ...fields, id };
  // What could not be approved is not sent.
  const takeEffect = await prepareEffects(company, request, transaction);

  const createdAt = existing?.createdAt ?? serverTime();
  transaction.set(
    ref,
    stored({ ...fields, clientId: writeId, createdAt, updatedAt: serverTime() }),
  );
  if (countsAtOnce) takeEffect();
  (countsAtOnce ? tellOfReport : askApprover)(transaction, company, request, caller);
  return request;
}

/** Sends a new request, or one that was returned for changes, which starts its route afresh. */
export const submit = action({ schema: submitRequestSchema }, async (call) => {
  await followCover(call.company, await inTransaction((transaction) => send(transaction, call)));
});
