import { EMPTY_NOTE, mediaOf, NOTES_SHOWN_FOR } from '@muster/domain/briefing/notes';
import { t } from '@muster/domain/words';
import { companyPath } from '../backend/paths';
import { watchQuery } from '../backend/watch';
import { newClientId, outboxItem } from '../outbox/items';
import { editItem } from '../outbox/records';

export const notesPath = ({ companyId }) => companyPath(companyId, 'handoverNotes');

export const watchNotes = (params, listener) =>
  watchQuery(
    {
      path: notesPath(params),
      where: [
        ['workplaceId', '==', params.workplaceId],
        ['createdAt', '>', Date.now() - NOTES_SHOWN_FOR],
      ],
      orderBy: [['createdAt', 'desc']],
    },
    listener,
  );

export function newNote({ companyId, memberId, workplaceId, content }) {
  const id = newClientId();
  return outboxItem({
    id,
    path: `${notesPath({ companyId })}/${id}`,
    fields: { ...content, workplaceId, authorId: memberId, clientId: id, revision: 1 },
    serverTimes: ['createdAt', 'updatedAt'],
    media: { companyId, memberId, urls: mediaOf(content) },
    whenDenied: t('You were moved to another workplace before this arrived.'),
  });
}

export const noteDeletion = (params) =>
  editItem(
    { changes: EMPTY_NOTE, seen: {} },
    { path: `${notesPath(params)}/${params.id}`, serverTimes: ['updatedAt'] },
  );
