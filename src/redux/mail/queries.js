import { accountPath, watchMailAccount, watchMailItems } from '../../services/mail/mailbox';
import { liveQuery } from '../liveQuery';

export const mailAccountQuery = liveQuery('mailAccount', watchMailAccount, {
  pendingIn: accountPath,
});

export const mailItemsQuery = liveQuery('mailItems', watchMailItems, { pageSize: 30 });
