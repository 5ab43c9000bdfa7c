import { editOf } from '@muster/domain/edits';
import { t } from '@muster/domain/words';
import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { watchQuery } from '../backend/watch';
import { outboxItem } from '../outbox/items';
import { editItem } from '../outbox/records';
import { fieldsBesideBody, outgoingMessage } from './outgoing';

/** A `dueAt` that has come, however wrong this device's clock is. */
export const AT_ONCE = 0;

export const scheduledPath = ({ companyId }) => companyPath(companyId, 'scheduledMessages');

export const watchScheduled = (params, listener) =>
  watchQuery(
    {
      path: scheduledPath(params),
      where: [
        ['senderId', '==', params.memberId],
        ['status', 'in', ['waiting', 'refused']],
      ],
      orderBy: [['dueAt', 'asc']],
      without: 'terms',
    },
    listener,
  );

/** Like `outgoingMessage`, for the server to post at `dueAt`. If it `awaitsShift`, that time follows the partner's rota. */
export function scheduledMessage({ dueAt, awaitsShift = false, ...params }) {
  const { id, fields, media, whenDenied } = outgoingMessage(params);
  const path = `${scheduledPath(params)}/${id}`;
  return outboxItem({
    id,
    path,
    fields: { ...fields, dueAt, awaitsShift, status: 'waiting' },
    media,
    whenDenied,
  });
}

const changeOf = ({ message, ...scope }, edit, item) =>
  editItem(edit, {
    path: `${scheduledPath(scope)}/${message.id}`,
    whenDenied: t('It has already been sent or cancelled.'),
    ...item,
  });

/** With no `words`, only the time changes. */
export const scheduledEdit = ({ words, dueAt, ...params }) =>
  changeOf(params, editOf(params.message, words ? { body: words.body } : {}), {
    fields: {
      ...(words && fieldsBesideBody(params.message, words)),
      dueAt,
      awaitsShift: params.message.awaitsShift && dueAt === params.message.dueAt,
      status: 'waiting',
    },
  });

export const scheduledCancel = (params) =>
  changeOf(params, editOf({}, { status: 'cancelled' }), { cancels: true });

/** Resolves to when a colleague is next due at work, or to null. */
export const fetchNextShiftStart = async (memberId) =>
  (await call('chat.nextShift', { memberId })).startAt;
