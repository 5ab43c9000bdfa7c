import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useIsRoomy } from '../hooks/useIsWide';
import { routeNamed } from './routes';

function selectList(state, opened) {
  const top = opened.at(-1);
  const { isList, list } = routeNamed(top?.name) ?? {};
  if (!isList && !list) return null;

  const origin = [...opened].reverse().find(({ name }) => routeNamed(name).isList);
  if (origin) return { name: origin.name, params: origin.params };
  return typeof list === 'string' ? { name: list } : list(top.params, state);
}

/** The mini app's list to show among the `opened` routes: the one that led to the record, else its own. */
export function useListRoute(opened) {
  const isRoomy = useIsRoomy();
  const text = useSelector((state) => JSON.stringify(isRoomy ? selectList(state, opened) : null));
  return useMemo(() => JSON.parse(text), [text]);
}
