import { isInAudience } from '@muster/domain/directory/audience';
import { useMyAudienceKeys } from './directory/useAudience';
import { useCompany, useMe } from './directory/usePeople';
import { useDeclared } from './useDeclared';

const LAST = Number.MAX_SAFE_INTEGER;

/** Every mini app, in order. */
export const useAllTiles = () =>
  useDeclared('tiles').sort((a, b) => (a.order ?? LAST) - (b.order ?? LAST));

/** Returns a function that says, by its id, whether an admin has kept an app from the user. */
export function useIsAppHidden() {
  const { appAudiences = {} } = useCompany();
  const keys = useMyAudienceKeys({ isNeeded: Object.keys(appAudiences).length > 0 });
  return (id) => Object.hasOwn(appAudiences, id) && !isInAudience(appAudiences[id], keys);
}

/** The mini apps that the user sees, in order. */
export function useTiles() {
  const me = useMe();
  const company = useCompany();
  const isHidden = useIsAppHidden();
  return useAllTiles().filter(({ id, isFor }) => !isHidden(id) && (isFor?.(me, company) ?? true));
}
