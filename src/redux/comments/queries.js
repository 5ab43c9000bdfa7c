import { commentsPath, watchComments } from '../../services/comments/comments';
import { liveQuery } from '../liveQuery';

export const commentsQuery = liveQuery('comments', watchComments, {
  pageSize: 20,
  pendingIn: commentsPath,
});
