import { t } from '@muster/domain/words';

export const ROLE_PILLS = {
  employee: { label: t('Employee'), tone: 'slate' },
  manager: { label: t('Manager'), tone: 'blue' },
  admin: { label: t('Admin'), tone: 'violet' },
};

/** For someone who has not taken their record, and null for everyone else. */
export function invitationPill({ userId, declined }) {
  if (userId) return null;
  return declined
    ? { label: t('Declined'), tone: 'red' }
    : { label: t('Not signed in'), tone: 'amber' };
}
