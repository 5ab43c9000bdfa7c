import { inEnglish } from '@muster/domain/words';

export default {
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
      'duties',
      'rotaWorkplaceIds',
      'startDate',
      'language',
    ],
  },
  departments: { fields: ['name', 'parentId', 'order', 'deleted'] },
  auditLog: {
    file: 'audit-log',
    fields: ['at', 'actorId', 'actorName', 'summary'],
    fetchDerived: (company, entries) =>
      entries.map(({ summary }) => ({ summary: inEnglish(summary) })),
  },
};
