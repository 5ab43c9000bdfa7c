// Only what the rules let an admin read. Columns are listed, so that no new field leaves by accident.
import { fetchLateness } from '../../attendance/lateness.js';
import { fetchWorkingDays } from '../../requests/absences.js';

const DATED = ['createdAt', 'updatedAt'];
const CONTACT = ['ownerId', 'name', 'company', 'phone', 'note'];

/**
 * By collection, in the order of export. One with a `parent` lies under each document of that.
 * `fetchDerived(company, rows)` gives each row the fields that are worked out, not read. It has less
 * to read if the rows come in the order of the id that they are `groupedBy`.
 */
export const TABLES = {
  companies: {
    file: 'company',
    fields: [
      'name',
      'country',
      'currency',
      'timeZone',
      'officeName',
      'officeLat',
      'officeLng',
      'radiusM',
      'workStart',
      'workEnd',
      'workdays',
      'holidays',
      'expectsReports',
      'workplaces',
      'pastWorkplaces',
      'createdAt',
    ],
  },
  members: {
    fields: [
      'name',
      'email',
      'phone',
      'title',
      'role',
      'departmentId',
      'managerId',
      'workplaceId',
      'pastStays',
      'active',
      'joinedAt',
      'leftAt',
      'staffNumber',
    ],
  },
  departments: { fields: ['name', 'parentId', 'order', 'deleted'] },
  attendance: {
    groupedBy: 'memberId',
    fetchDerived: fetchLateness,
    fields: [
      'memberId',
      'kind',
      'at',
      'receivedAt',
      'shiftDate',
      'workplaceId',
      'lat',
      'lng',
      'accuracyM',
      'inRange',
      'late',
      'note',
    ],
  },
  corrections: { fields: ['memberId', 'shiftDate', 'added', 'struck'] },
  requests: {
    fetchDerived: fetchWorkingDays,
    fields: [
      'memberId',
      'approverId',
      'kind',
      'status',
      'startAt',
      'endAt',
      'days',
      'amount',
      'currency',
      'fields',
      'history',
      'createdAt',
      'decidedAt',
    ],
  },
  comments: {
    file: 'request-comments',
    parent: 'requests',
    fields: ['authorId', 'text', 'createdAt'],
  },
  announcements: { fields: ['authorId', 'title', 'body', 'publishedAt'] },
  readers: {
    file: 'announcement-readers',
    parent: 'announcements',
    fields: ['readBy'],
    rowsPerRead: 10,
  },
  leads: { fields: [...CONTACT, 'stage', ...DATED] },
  customers: { fields: [...CONTACT, 'address', 'fromLeadId', ...DATED] },
  orders: {
    fields: [
      'ownerId',
      'customerId',
      'customerName',
      'title',
      'amount',
      'currency',
      'status',
      'closedAt',
      ...DATED,
    ],
  },
  alertUsage: { file: 'calls-and-sms', fields: ['call', 'sms'] },
  auditLog: { file: 'audit-log', fields: ['at', 'actorId', 'actorName', 'summary'] },
};
