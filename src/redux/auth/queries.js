import { watchInvite } from '../../services/auth/account';
import { liveQuery } from '../liveQuery';

export const inviteQuery = liveQuery('invite', watchInvite);
