import { watchMailAccount, watchMailItems } from '../../services/mail/mailbox';
import { liveQuery } from '../liveQuery';

export const mailAccountQuery = liveQuery('mailAccount', watchMailAccount);

export const mailItemsQuery = liveQuery('mailItems', watchMailItems, { pageSize: 30 });
