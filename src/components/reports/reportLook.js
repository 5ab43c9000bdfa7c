import { t } from '@muster/domain/words';

const TITLES = {
  daily: t('Daily report'),
  weekly: t('Weekly report'),
  monthly: t('Monthly report'),
};

export const reportTitle = ({ type, form }) => form?.name ?? TITLES[type];

/** Whether its recipient has read it, which is nothing to someone who gets a copy. */
export function reportStatus({ readAt, authorId, recipientId }, { id }) {
  if (id !== authorId && id !== recipientId) return null;
  return readAt ? { label: t('Read'), tone: 'green' } : { label: t('Unread'), tone: 'amber' };
}

/** For a RecordPill. A recipient's read mark on its way does not make the report "Sending". */
export const ifWrittenBy = (member, report) => (report.authorId === member.id ? report : null);
