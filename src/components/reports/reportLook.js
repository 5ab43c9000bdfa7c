import { t } from '@muster/domain/words';

const TITLES = {
  daily: t('Daily report'),
  weekly: t('Weekly report'),
  monthly: t('Monthly report'),
};

export const reportTitle = ({ type }) => TITLES[type];

export const reportStatus = ({ readAt }) =>
  readAt ? { label: t('Read'), tone: 'green' } : { label: t('Unread'), tone: 'amber' };

/** For a RecordPill. A recipient's read mark on its way does not make the report "Sending". */
export const ifWrittenBy = (member, report) => (report.authorId === member.id ? report : null);
