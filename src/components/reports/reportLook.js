import { REPORT_TYPES } from '@muster/domain/reports/periods';

export const reportTitle = ({ type }) => `${REPORT_TYPES[type].label} report`;

export const reportStatus = ({ readAt }) =>
  readAt ? { label: 'Read', tone: 'green' } : { label: 'Unread', tone: 'amber' };
