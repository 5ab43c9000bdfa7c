import {
  rotaEditsPath,
  watchDraftWeeks,
  watchPublishedWeeks,
  watchSwap,
  watchSwaps,
} from '../../services/rota/rota';
import { liveQuery } from '../liveQuery';

export const publishedWeeksQuery = liveQuery('publishedWeeks', watchPublishedWeeks);

export const draftWeeksQuery = liveQuery('draftWeeks', watchDraftWeeks, {
  pendingIn: rotaEditsPath,
  belongs: () => false,
});

export const swapsQuery = liveQuery('swaps', watchSwaps);

export const swapQuery = liveQuery('swap', watchSwap);
