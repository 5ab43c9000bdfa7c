import { useCompany, useMe } from './directory/usePeople';
import { useDeclared } from './useDeclared';

const LAST = Number.MAX_SAFE_INTEGER;

/** The mini apps that the user sees, in order. */
export function useTiles() {
  const me = useMe();
  const company = useCompany();
  return useDeclared('tiles')
    .filter(({ isFor }) => isFor?.(me, company) ?? true)
    .sort((a, b) => (a.order ?? LAST) - (b.order ?? LAST));
}
