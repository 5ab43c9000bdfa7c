import { companyPath } from '../backend/paths';
import { outboxItem } from '../outbox/items';

/** Sets the member's profile photo, or with null removes it. */
export function avatarChange({ companyId, memberId, avatarUrl }) {
  return outboxItem({
    path: companyPath(companyId, 'members', memberId),
    slot: 'avatar',
    fields: { avatarUrl },
    serverTimes: ['updatedAt'],
    merge: true,
    media: avatarUrl && { companyId, memberId, urls: [avatarUrl] },
  });
}
