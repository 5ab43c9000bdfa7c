import { FieldValue } from 'firebase-admin/firestore';

/** Format 1 stored a request's working days, which then missed any later holiday. */
export const dropStoredDays = {
  name: 'requests-drop-days',
  collection: 'requests',
  change: (request) => ('days' in request ? { days: FieldValue.delete() } : null),
};
