import { coverPathOf, watchComing } from '../../services/cover/cover';
import { liveQuery } from '../liveQuery';

export const comingQuery = liveQuery('comingCover', watchComing, { pendingIn: coverPathOf });
