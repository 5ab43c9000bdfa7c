import { CONTACT_KINDS } from '@muster/domain/auth/contact';
import { toRow } from '@muster/domain/storedTimes';
import { auditRename } from './admin/audit.js';
import { syncClaims } from './auth/accounts.js';
import { tellOfNewContact } from './directory/tellOfNewContact.js';
import { unlinkMailboxOf } from './mail/accounts.js';
import { forgetDevicesOf } from './notifications/devices.js';
import { companyRef } from './platform/database.js';
import { onDocumentUpdated } from './platform/triggers.js';
import { rerouteRequests } from './requests/reroute.js';

const document = 'companies/{companyId}/members/{memberId}';

/** What other areas do when a member's record changes. Each step is safe to repeat. */
export const onMemberUpdated = onDocumentUpdated({ document }, async ({ params, data }) => {
  const company = companyRef(params.companyId);
  const hasChanged = (field) => data.before.get(field) !== data.after.get(field);

  const member = toRow(data.after);
  if (hasChanged('name') && hasChanged('writeId'))
    await auditRename(company, member, data.before.get('name'));
  if (hasChanged('role') && member.userId) await syncClaims(member.userId);
  for (const kind of CONTACT_KINDS.filter(hasChanged))
    await tellOfNewContact(company, member, kind);
  if (hasChanged('active'))
    await Promise.all(
      [forgetDevicesOf, unlinkMailboxOf].map((forget) => forget(company, params.memberId)),
    );
  if (['managerId', 'role', 'active'].some(hasChanged))
    await rerouteRequests(company, params.memberId);
});
