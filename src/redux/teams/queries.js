import { watchMyTeams } from '../../services/teams/teams';
import { liveQuery } from '../liveQuery';

export const myTeamsQuery = liveQuery('myTeams', watchMyTeams, { pageSize: 50 });
