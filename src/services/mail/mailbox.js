import { toggled } from '@muster/domain/lists';
import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { watchDocument, watchQuery } from '../backend/watch';
import { outboxItem } from '../outbox/items';

export const accountPath = ({ companyId, memberId }) =>
  companyPath(companyId, 'mailAccounts', memberId);

export const watchMailAccount = (params, listener) => watchDocument(accountPath(params), listener);

export function watchMailItems(params, listener) {
  const orderBy = [
    ['flagged', 'desc'],
    ['receivedAt', 'desc'],
  ];
  return watchQuery({ path: `${accountPath(params)}/mailItems`, orderBy }, listener);
}

export const linkMailbox = (input) => call('mail.link', input);

export const unlinkMailbox = () => call('mail.unlink');

export const syncMailbox = () => call('mail.sync');

export const mailDismissal = ({ itemId, dismissedIds, ...scope }) =>
  outboxItem({
    path: accountPath(scope),
    fields: { dismissedIds: toggled(dismissedIds, itemId) },
    merge: true,
    quiet: true,
    call: { name: 'mail.dismiss', input: { itemId, isOn: !dismissedIds.includes(itemId) } },
  });
