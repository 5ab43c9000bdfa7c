import { currentAccount } from '@muster/domain/attendance/today';
import { useMe } from '../directory/usePeople';
import { useCurrentFacts } from './useFacts';

/** The user's current `account` with its `facts`, and the `unsent` punches that are not in it. */
export function useMyDay() {
  const me = useMe();
  const { factsOf, punches, awaited } = useCurrentFacts([me.id]);
  const facts = factsOf(me);
  const account = currentAccount(facts);
  const unsent = punches.rows.filter(
    ({ id, outbox }) => outbox && !account.punches.some((punch) => punch.id === id),
  );
  return { account, facts, unsent, isLoaded: !awaited };
}
