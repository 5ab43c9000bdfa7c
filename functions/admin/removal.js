import { memberIdSchema, removalSchema } from '@muster/domain/admin/schemas';
import { fetchDefaultHeir } from '../directory/heirs.js';
import { fetchActiveMembers } from '../directory/members.js';
import { endMembership } from '../directory/removal.js';
import { declared } from '../platform/areas.js';
import { action } from '../platform/callable.js';

/** Only counts, since an admin may not read all that a member holds. */
export const previewHandover = action(
  { who: 'admin', schema: memberIdSchema },
  async ({ input: { memberId }, company }) => {
    const [member] = await fetchActiveMembers(company, [memberId]);
    const [heir, ...counts] = await Promise.all([
      fetchDefaultHeir(company, member),
      ...(await declared('handover')).map(({ count }) => count?.(company, memberId)),
    ]);
    return { counts: Object.assign({}, ...counts), defaultHeirId: heir?.id ?? null };
  },
);

export const removeMember = action(
  { who: 'admin', schema: removalSchema },
  ({ input: { memberId, ...heirIds }, caller, company }) =>
    endMembership(company, memberId, { remover: caller, heirIds }),
);
