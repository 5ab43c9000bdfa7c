import { REQUEST_STATUSES } from '@muster/domain/requests/statuses';
import { say } from '@muster/domain/words';

const TONES = {
  pending: 'amber',
  approved: 'green',
  rejected: 'red',
  withdrawn: 'slate',
  cancelled: 'slate',
};

export const requestStatus = ({ status }) => ({
  label: say(REQUEST_STATUSES[status].label),
  tone: TONES[status],
});
