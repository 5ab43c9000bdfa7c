import { Refusal } from '@muster/domain/refusal';
import { HOUR } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { inTransaction } from '../platform/database.js';
import { checkLimit, formatDuration } from '../platform/rateLimit.js';
import { notify } from './notify.js';

const ONCE_AN_HOUR = {
  name: 'reminder',
  most: 1,
  window: HOUR,
  messageSince: (usedAt) =>
    t('They were last reminded {duration} ago.', { duration: formatDuration(Date.now() - usedAt) }),
};

/** `notify` for a reminder that a person sends. It refuses, and says why, whenever it sends nothing. */
export function sendReminder({ key, ...notice }) {
  if (notice.memberIds.length === 0) throw new Refusal(t('Nobody is left to remind.'));
  return inTransaction(async (transaction) => {
    const countUse = await checkLimit(transaction, ONCE_AN_HOUR, `${notice.companyId} ${key}`);
    countUse();
    notify(transaction, { ...notice, key: `${key}-${Date.now()}` });
  });
}
