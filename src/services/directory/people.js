import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { watchChanges, watchDocument } from '../backend/watch';
import { deliver } from '../outbox/deliver';
import { outboxItem } from '../outbox/items';

export const watchCompany = ({ companyId }, listener) =>
  watchDocument(companyPath(companyId), listener);

export const watchMembers = ({ companyId }, listener) =>
  watchChanges(companyPath(companyId, 'members'), listener);

export const watchDepartments = ({ companyId }, listener) =>
  watchChanges(companyPath(companyId, 'departments'), listener);

export const watchPlacement = ({ companyId, memberId }, listener) =>
  watchDocument(companyPath(companyId, 'placements', memberId), listener);

/** Sent at once rather than queued, so it needs a connection and says so. */
export const saveProfile = ({ companyId, memberId, seen, ...fields }) =>
  deliver(
    outboxItem({
      path: companyPath(companyId, 'members', memberId),
      fields,
      seen,
      serverTimes: ['updatedAt'],
      merge: true,
    }),
  );

export const fetchRegions = () => call('admin.listRegions', {});

export const fetchHolidays = (region) => call('admin.suggestHolidays', { region });
