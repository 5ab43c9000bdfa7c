import { REQUEST_STATUSES } from '@muster/domain/requests/statuses';

const TONES = {
  pending: 'amber',
  approved: 'green',
  rejected: 'red',
  withdrawn: 'slate',
  cancelled: 'slate',
};

export const requestStatus = ({ status }) => ({ ...REQUEST_STATUSES[status], tone: TONES[status] });
