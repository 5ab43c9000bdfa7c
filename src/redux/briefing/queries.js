import { notesPath, watchNotes } from '../../services/briefing/notes';
import { liveQuery } from '../liveQuery';

export const notesQuery = liveQuery('handoverNotes', watchNotes, {
  pageSize: 20,
  pendingIn: notesPath,
});
