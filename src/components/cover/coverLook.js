import { mdiCalendarAlertOutline } from '@mdi/js';
import { COVER_STATUSES } from '@muster/domain/cover/cover';
import { say, t } from '@muster/domain/words';

export const APP_LOOK = { icon: mdiCalendarAlertOutline, tone: 'amber' };

const TONES = { asking: 'amber', waiting: 'blue', covered: 'green', ended: 'slate' };

export const coverPill = ({ status, isAlerted }) =>
  status === 'asking' && isAlerted
    ? { label: t('cover|Not covered'), tone: 'red' }
    : { label: say(COVER_STATUSES[status].label), tone: TONES[status] };

export const STEP_PHRASES = {
  reported: (name) => t('{name} cannot come', { name }),
  asked: (name) => t('Offered to {name}', { name }),
  sms: (name) => t('SMS to {name}', { name }),
  mail: (name) => t('Mail to {name}', { name }),
  call: (name) => t('Call to {name}', { name }),
  declined: (name) => t('{name} said no', { name }),
  accepted: (name) => t('{name} said yes', { name }),
  approved: (name) => t('Approved by {name}', { name }),
  rejected: (name) => t('Rejected by {name}', { name }),
  alerted: (name) => t('{name} was alerted', { name }),
  takenOver: (name) => t('{name} took over', { name }),
  cancelled: (name) => t('{name}’s leave was cancelled', { name }),
  closed: () => t('The shift is no longer open'),
};
