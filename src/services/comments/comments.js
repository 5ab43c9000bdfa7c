import { t } from '@muster/domain/words';
import { companyPath } from '../backend/paths';
import { watchQuery } from '../backend/watch';
import { newClientId, outboxItem } from '../outbox/items';

const parentPath = ({ companyId, parentType, parentId }) =>
  companyPath(companyId, `${parentType}s`, parentId);

export const commentsPath = (params) => `${parentPath(params)}/comments`;

export const watchComments = (params, listener) =>
  watchQuery({ path: commentsPath(params), orderBy: [['createdAt', 'desc']] }, listener);

export function newComment({ text, mediaUrls = [], ...params }) {
  const { parentType, parentId, companyId, memberId } = params;
  const id = newClientId();
  return outboxItem({
    id,
    path: `${commentsPath(params)}/${id}`,
    lane: parentPath(params),
    fields: {
      parentType,
      parentId,
      authorId: memberId,
      text,
      ...(mediaUrls.length > 0 && { mediaUrls }),
    },
    media: { companyId, memberId, urls: mediaUrls },
    serverTimes: ['createdAt'],
    whenDenied: t('You cannot comment on this.'),
  });
}
