import { contactsOf } from '@muster/domain/directory/records';
import { t } from '@muster/domain/words';
import { denied } from '../platform/callable.js';
import { listSetting } from '../platform/settings.js';

/** `COMPANY_CREATORS` lists addresses, numbers and `@domains`. Without it, anyone may create one. */
export function checkMayCreateCompany(account) {
  const allowed = listSetting('COMPANY_CREATORS').map((entry) => entry.toLowerCase());
  const names = contactsOf(account).flatMap((contact) => [contact, contact.replace(/^.*@/, '@')]);
  if (allowed.length === 0 || names.some((name) => allowed.includes(name))) return;
  throw denied(
    t(
      'You cannot create a company here. Join yours with its invite code, or ask whoever runs Muster.',
    ),
  );
}
