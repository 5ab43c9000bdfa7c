export const ROLE_PILLS = {
  employee: { label: 'Employee', tone: 'slate' },
  manager: { label: 'Manager', tone: 'blue' },
  admin: { label: 'Admin', tone: 'violet' },
};

/** For someone who has not taken their record, and null for everyone else. */
export function invitationPill({ userId, declined }) {
  if (userId) return null;
  return declined ? { label: 'Declined', tone: 'red' } : { label: 'Not signed in', tone: 'amber' };
}
