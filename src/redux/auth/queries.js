import { watchAccount, watchInvite } from '../../services/auth/account';
import { liveQuery } from '../liveQuery';

export const inviteQuery = liveQuery('invite', watchInvite);

export const accountQuery = liveQuery('account', watchAccount);
