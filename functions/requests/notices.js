import { spanWords, spanOf } from '@muster/domain/spans';
import { REQUEST_KINDS } from '@muster/domain/requests/kinds';
import { DAY } from '@muster/domain/time';
import { msg } from '@muster/domain/words';
import { notify } from '../notifications/notify.js';
import { scheduleJob } from '../platform/jobs.js';

export const requestPath = ({ id }) => `/requests/${id}`;

const CHASE = { every: 2 * DAY, times: 3 };

/** Tells members of a request's latest step. A lock screen may show it, so it names no kind of leave. */
export const tellOfRequest = (writer, company, request, { key = '', ...notice }) =>
  notify(writer, {
    companyId: company.id,
    key: `request-${request.id}-${request.history.at(-1).at}-${request.history.length}${key}`,
    kind: 'requests',
    body: [REQUEST_KINDS[request.kind].label, spanWords(spanOf(request))],
    path: requestPath(request),
    asksToAct: request.status === 'pending',
    ...notice,
  });

/** Asks the approver, for the first time or after so many `reminders`, and plans the next reminder. */
export function askApprover(
  writer,
  company,
  request,
  { name },
  { reminders = 0, now = Date.now() } = {},
) {
  tellOfRequest(writer, company, request, {
    key: `-asked-${reminders}`,
    memberIds: [request.approverId],
    title:
      reminders === 0
        ? msg('{name} needs your approval', { name })
        : msg('{name} is still waiting for your approval', { name }),
  });
  if (reminders === CHASE.times) return;
  scheduleJob(writer, {
    companyId: company.id,
    kind: 'chaseRequest',
    key: request.id,
    dueAt: now + CHASE.every,
    data: { requestId: request.id, approverId: request.approverId, reminders: reminders + 1 },
  });
}

export function tellOfOutcome(writer, company, request, { actor, requester }) {
  const { status, approverId, copiedIds } = request;
  const otherId = status === 'withdrawn' ? approverId : requester.id;
  if (otherId !== actor.id) {
    tellOfRequest(writer, company, request, {
      memberIds: [otherId],
      title:
        status === 'returned'
          ? msg('{name} returned your request for changes', { name: actor.name })
          : msg(
              '{status, select, approved {{name} approved your request} rejected {{name} rejected your request} cancelled {{name} cancelled your request} other {{name} withdrew a request}}',
              { status, name: actor.name },
            ),
    });
  }
  const memberIds = copiedIds.filter((id) => id !== actor.id);
  if (memberIds.length === 0 || !['approved', 'cancelled'].includes(status)) return;
  tellOfRequest(writer, company, request, {
    key: '-copied',
    memberIds,
    title: msg(
      '{status, select, approved {A request by {name} was approved} other {A request by {name} was cancelled}}',
      { status, name: requester.name },
    ),
  });
}

export const tellOfReport = (writer, company, leave, { id, name }) =>
  tellOfRequest(writer, company, leave, {
    memberIds: Object.keys(leave.involved).filter((memberId) => memberId !== id),
    title: msg('{name} has reported an absence', { name }),
  });

/** A deputy cannot read the request, and learns only the dates. */
export const tellDeputy = (writer, company, leave, { name }) =>
  notify(writer, {
    companyId: company.id,
    key: `deputy-${leave.id}-${leave.history.length}`,
    memberIds: [leave.fields.deputyId],
    kind: 'requests',
    title:
      leave.status === 'approved'
        ? msg('You are deputy for {name}', { name })
        : msg('You are no longer deputy for {name}', { name }),
    body: spanWords(leave.fields),
    path: '/approvals',
  });
