// What leave and trips change elsewhere. Each `prepare…` reads and may refuse, and resolves to a
// function that makes the writes for the request's new status.
import { isAbsence } from '@muster/domain/attendance/absences';
import { workingDaysIn } from '@muster/domain/attendance/schedule';
import { withStep } from '@muster/domain/history';
import { indexById } from '@muster/domain/lists';
import { Refusal } from '@muster/domain/refusal';
import { obstacleToShortening, shortenedBy } from '@muster/domain/spans';
import { REQUEST_KINDS } from '@muster/domain/requests/kinds';
import { timesOf } from '@muster/domain/requests/request';
import { t } from '@muster/domain/words';
import { publishAbsence, withdrawAbsence } from '../attendance/away.js';
import { noteChangedDays } from '../attendance/followUps.js';
import { fetchSchedules } from '../attendance/schedules.js';
import { fetchMember } from '../directory/members.js';
import { fetchRow, fetchRowsById } from '../platform/database.js';
import { scheduleCover } from './jobs.js';
import { preparePosting } from './ledgers.js';
import { tellDeputy } from './notices.js';
import { changeRequest, requestsOf } from './records.js';

export async function prepareAbsence(company, absence, transaction, changedDays = absence.fields) {
  const companyRow = await fetchRow(company);
  const member = await fetchMember(company, absence.memberId, transaction);
  const isApproved = absence.status === 'approved';
  const isCounted = absence.kind === 'leave' && absence.status !== 'pending';
  const post = isCounted && (await preparePosting(company, member, absence, transaction));
  return () => {
    if (post) post();
    (isApproved ? publishAbsence : withdrawAbsence)(transaction, company, absence);
    noteChangedDays(transaction, companyRow, changedDays);
    if (absence.kind === 'leave' && isApproved) scheduleCover(transaction, company, absence);
    if (absence.fields.deputyId) tellDeputy(transaction, company, absence, member);
  };
}

export async function prepareShortening(company, request, transaction) {
  const { absenceId, ...givenBack } = request.fields;
  const { shortens } = REQUEST_KINDS[request.kind];
  const absence = await fetchRow(requestsOf(company).doc(absenceId), transaction);
  if (absence?.memberId !== request.memberId || absence.kind !== shortens)
    throw new Refusal(
      shortens === 'leave' ? t('You have no such leave.') : t('You have no such trip.'),
    );
  if (absence.status !== 'approved')
    throw new Refusal(
      shortens === 'leave'
        ? t(
            '{status, select, pending {That leave is pending.} rejected {That leave is rejected.} withdrawn {That leave is withdrawn.} other {That leave is cancelled.}}',
            { status: absence.status },
          )
        : t(
            '{status, select, pending {That trip is pending.} rejected {That trip is rejected.} withdrawn {That trip is withdrawn.} other {That trip is cancelled.}}',
            { status: absence.status },
          ),
    );
  const obstacle = obstacleToShortening(absence.fields, givenBack);
  if (obstacle) throw new Refusal(obstacle);

  const member = await fetchMember(company, absence.memberId, transaction);
  const fields = shortenedBy(givenBack, absence.fields);
  const changes = {
    ...(fields
      ? { fields, ...timesOf(fields, member, await fetchRow(company)) }
      : { status: 'cancelled' }),
    history: withStep(absence, {
      event: fields ? 'shortened' : 'cancelled',
      memberId: request.approverId,
    }),
  };
  const publish = await prepareAbsence(company, { ...absence, ...changes }, transaction, givenBack);
  return () => {
    changeRequest(transaction, company, absence, changes);
    if (fields) withdrawAbsence(transaction, company, absence);
    publish();
  };
}

/** `{ days }` for each request. They are counted when asked for, so they follow a later holiday. */
export async function fetchWorkingDays(company, requests) {
  const absences = requests.filter(isAbsence);
  const memberIds = new Set(absences.map(({ memberId }) => memberId));
  const members = indexById(await fetchRowsById(company.collection('members'), [...memberIds]));
  const schedules = await fetchSchedules(
    company,
    absences.map(({ memberId, fields }) => ({ member: members.get(memberId), span: fields })),
  );
  const days = new Map(
    absences.map((absence, index) => [absence, workingDaysIn(absence.fields, schedules[index])]),
  );
  return requests.map((request) => ({ days: days.get(request) ?? null }));
}
