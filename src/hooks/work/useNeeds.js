import { useDeclared } from '../useDeclared';
import { useUnsentNeed } from './useUnsentNeed';

/**
 * What waits for the user: `needs`, each as `{ app, title, subtitle, route, count, isOverdue }`, and
 * `isCurrent` once the server has answered. `app` is the id of a tile.
 */
export function useNeeds() {
  const answers = useDeclared('useNeeds').map((ask) => ask());
  return {
    needs: [useUnsentNeed(), ...answers.flatMap(({ needs }) => needs)].filter(Boolean),
    isCurrent: answers.every(({ status = 'live' }) => status === 'live'),
  };
}
