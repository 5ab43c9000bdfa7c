import Joi from 'joi';
import { action } from '../platform/callable.js';
import { fetchIds, inBatch, serverTime, timestamp } from '../platform/database.js';

const NOTICES_PER_COMMIT = 500;

export const markReadUntil = action(
  { schema: Joi.object({ until: Joi.number().unsafe().min(0).max(1e14).required() }) },
  async ({ input, caller, company }) => {
    const notices = company.collection('members').doc(caller.id).collection('notices');
    const unread = notices
      .where('readAt', '==', null)
      .where('createdAt', '<=', timestamp(input.until))
      .orderBy('createdAt', 'desc')
      .limit(NOTICES_PER_COMMIT);

    for (let ids = await fetchIds(unread); ids.length > 0; ids = await fetchIds(unread)) {
      await inBatch((batch) =>
        ids.forEach((id) => batch.update(notices.doc(id), { readAt: serverTime() })),
      );
    }
  },
);
