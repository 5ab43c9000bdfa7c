import { announcementsQuery } from '../../redux/announcements/queries';
import { reportsQuery } from '../../redux/reports/queries';
import { approvalsQuery, myRequestsQuery } from '../../redux/requests/queries';
import { salesQueries } from '../../redux/sales/queries';
import { tasksQuery } from '../../redux/tasks/queries';
import { useMe } from '../directory/usePeople';
import { useLive } from '../useLive';

/**
 * The mini apps' own lists, by collection. Those behind "Needs you" are always live. The others open
 * only offline, where they come from the disk and cost no reads.
 */
export function useSavedRecords(isOffline) {
  const ifOffline = (params) => (isOffline ? params : null);
  const mine = { ownerIds: [useMe().id] };

  return {
    tasks: [
      useLive(tasksQuery, { side: 'assigned', isFinished: false }),
      useLive(tasksQuery, ifOffline({ side: 'assigned', isFinished: true })),
      useLive(tasksQuery, ifOffline({ side: 'created', isFinished: false })),
      useLive(tasksQuery, ifOffline({ side: 'created', isFinished: true })),
    ],
    reports: [
      useLive(reportsQuery, { side: 'recipientId', isUnread: true }),
      useLive(reportsQuery, ifOffline({ side: 'recipientId' })),
      useLive(reportsQuery, ifOffline({ side: 'authorId' })),
    ],
    announcements: [useLive(announcementsQuery)],
    requests: [
      useLive(approvalsQuery, { isDecided: false }),
      useLive(approvalsQuery, ifOffline({ isDecided: true })),
      useLive(myRequestsQuery, ifOffline({ kind: 'leave' })),
      useLive(myRequestsQuery, ifOffline({ kind: 'expense' })),
      useLive(myRequestsQuery, ifOffline({ kind: 'trip' })),
    ],
    leads: [useLive(salesQueries.leads.listed, ifOffline({ ...mine, collection: 'leads' }))],
    customers: [
      useLive(salesQueries.customers.listed, ifOffline({ ...mine, collection: 'customers' })),
    ],
    orders: [useLive(salesQueries.orders.listed, ifOffline({ ...mine, collection: 'orders' }))],
  };
}
