import { RECALLED, RECALLS_LISTED } from '@muster/domain/chat/conversation';
import { forgetMedia } from '../../services/media/local';
import { selectRoom } from './inbox';
import { latestMessagesQuery } from './queries';

const CACHE_KEY = 'recallsFollowed';

/**
 * Takes recalled messages and their media off this device, without their chats being opened.
 * A conversation lists its latest `recalledIds`, and the `recalledPhotoIds` of their albums.
 */
export const followRecalls =
  (conversations) =>
  async (dispatch, getState, { cache }) => {
    const followed = (await cache.read(CACHE_KEY)) ?? {};
    const behind = conversations.filter(
      ({ id, recalledIds }) => followed[id] !== recalledIds.at(-1),
    );
    if (behind.length === 0) return;

    for (const { id: conversationId, recalledIds } of behind) {
      const key = latestMessagesQuery.keyOf(selectRoom(getState(), conversationId));
      const saved = await cache.read(key);
      const erase = (row) => (recalledIds.includes(row.id) ? { ...row, ...RECALLED } : row);
      const mayHaveMissedSome =
        recalledIds.length === RECALLS_LISTED && !recalledIds.includes(followed[conversationId]);
      if (saved)
        cache.write(key, mayHaveMissedSome ? null : { ...saved, rows: saved.rows.map(erase) });
      followed[conversationId] = recalledIds.at(-1);
    }
    await forgetMedia(
      ...behind.flatMap(({ recalledIds, recalledPhotoIds = [] }) => [
        ...recalledIds,
        ...recalledPhotoIds,
      ]),
    );
    cache.write(CACHE_KEY, followed);
  };
