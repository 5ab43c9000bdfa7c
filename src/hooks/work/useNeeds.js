import { useUnreadNotices } from '../notifications/useUnreadNotices';
import { useDeclared } from '../useDeclared';
import { useIsAppHidden, useTiles } from '../useTiles';
import { useUnsentNeed } from './useUnsentNeed';

const totalOf = (needs) => needs.reduce((sum, { count }) => sum + count, 0);

/**
 * What waits for the user: `needs`, each as `{ app, title, subtitle, route, count, isOverdue }`, and
 * `isCurrent` once the server has answered. `app` is the id of a tile.
 */
export function useNeeds() {
  const answers = useDeclared('useNeeds').map((ask) => ask());
  const isHidden = useIsAppHidden();
  // What someone has sent the user still reaches them, even in an app that they do not see.
  const needs = [useUnsentNeed(), ...answers.flatMap((answer) => answer.needs)].filter(
    (need) => need && !(need.isOwed && isHidden(need.app)),
  );
  return {
    needs,
    count: totalOf(needs),
    isCurrent: answers.every(({ status = 'live' }) => status === 'live'),
  };
}

/** The user's tiles, each with the `count` of what others have sent there, and a `target` that lists it. */
export function useCountedTiles(needs) {
  const notices = useUnreadNotices();
  const waiting = [
    { app: 'notices', count: notices.count },
    ...needs.filter(({ isOwed }) => !isOwed),
  ];
  return useTiles().map((tile) => {
    const own = waiting.filter(({ app }) => app === tile.id);
    return { ...tile, count: totalOf(own), target: own[0]?.listRoute ?? tile.route };
  });
}
