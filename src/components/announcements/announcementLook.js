import { t } from '@muster/domain/words';

const PILLS = {
  confirm: { label: t('To confirm'), tone: 'red' },
  read: { label: t('Unread'), tone: 'amber' },
  scheduled: { label: t('announcement|Scheduled'), tone: 'blue' },
  ended: { label: t('announcement|Ended'), tone: 'slate' },
};

/** What the user owes it, or else its state. */
export const announcementStatus = ({ state }, owed) => PILLS[owed ?? state];
