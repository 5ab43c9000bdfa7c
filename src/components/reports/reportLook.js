import { REPORT_TYPES } from '@muster/domain/reports/periods';

export const reportTitle = ({ type }) => `${REPORT_TYPES[type].label} report`;

export const reportStatus = ({ readAt }) =>
  readAt ? { label: 'Read', tone: 'green' } : { label: 'Unread', tone: 'amber' };

/** For a RecordPill. A recipient's read mark on its way does not make the report "Sending". */
export const ifWrittenBy = (member, report) => (report.authorId === member.id ? report : null);
