import { isDeepStrictEqual } from 'node:util';
import { toRow } from '@muster/domain/storedTimes';
import { askAreas, declareArea } from '../platform/areas.js';
import { companyRef, fetchCount } from '../platform/database.js';
import { onDocumentUpdated } from '../platform/triggers.js';
import { syncClaims } from './accounts.js';
import { auditRename } from './audit.js';
import { directReportsOf } from './members.js';
import { followMoves } from './placements.js';
import tables from './tables.js';

const document = 'companies/{companyId}/members/{memberId}';

export const onMemberUpdated = onDocumentUpdated({ document }, async ({ params, data }) => {
  const company = companyRef(params.companyId);
  const [before, member] = [data.before, data.after].map(toRow);
  const hasChanged = (field) => !isDeepStrictEqual(before[field], member[field]);

  if (hasChanged('name') && hasChanged('writeId')) await auditRename(company, member, before.name);
  if (hasChanged('role') && member.userId) await syncClaims(member.userId);
  await askAreas('onMemberChange', company, member, { before, hasChanged });
});

declareArea({
  jobs: { followMoves },
  tables,
  handover: {
    count: async (company, memberId) => ({
      directReports: await fetchCount(directReportsOf(company, memberId)),
    }),
  },
});
