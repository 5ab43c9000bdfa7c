import { watchInvitations, watchJoinRequests } from '../../services/admin/invitations';
import { watchAuditLog } from '../../services/admin/organisation';
import { watchImport } from '../../services/admin/staff';
import { liveQuery } from '../liveQuery';

export const auditLogQuery = liveQuery('auditLog', watchAuditLog, { pageSize: 40, onDisk: false });

export const importQuery = liveQuery('staffImport', watchImport, { onDisk: false });

export const invitationsQuery = liveQuery('invitations', watchInvitations);

export const joinRequestsQuery = liveQuery('joinRequests', watchJoinRequests, {
  pageSize: 20,
  isCounted: () => true,
});
