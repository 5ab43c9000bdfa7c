import { isWaitedFor } from '@muster/domain/announcements/readers';
import { t } from '@muster/domain/words';

const PILLS = {
  confirm: { label: t('To confirm'), tone: 'red' },
  read: { label: t('Unread'), tone: 'amber' },
  scheduled: { label: t('announcement|Scheduled'), tone: 'blue' },
  ended: { label: t('announcement|Ended'), tone: 'slate' },
};

/** What the user owes it, or else its state. */
export const announcementStatus = ({ state }, owed) => PILLS[owed ?? state];

export const countAnswered = (announcement, people) =>
  people.filter((person) => !isWaitedFor(announcement, person)).length;

export function describeTotal(announcement, people) {
  const values = { count: countAnswered(announcement, people), total: people.length };
  return announcement.mustConfirm
    ? t('{count} of {total} confirmed', values)
    : t('Read by {count, number} of {total, number}', values);
}
