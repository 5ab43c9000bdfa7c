import { spanWords, spanOf } from '@muster/domain/spans';
import { REQUEST_KINDS } from '@muster/domain/requests/kinds';
import { msg } from '@muster/domain/words';
import { notify } from '../notifications/notify.js';

export const requestPath = ({ id }) => `/requests/${id}`;

/** Tells a member of a request's latest step. A lock screen may show it, so it names no kind of leave. */
export const tellOfRequest = (writer, company, request, memberId, title) =>
  notify(writer, {
    companyId: company.id,
    key: `request-${request.id}-${request.history.length}`,
    memberIds: [memberId],
    kind: 'requests',
    title,
    body: [REQUEST_KINDS[request.kind].label, spanWords(spanOf(request))],
    path: requestPath(request),
    asksToAct: request.status === 'pending',
  });

export const askApprover = (writer, company, request, requester) =>
  tellOfRequest(
    writer,
    company,
    request,
    request.approverId,
    msg('{name} needs your approval', { name: requester.name }),
  );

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
