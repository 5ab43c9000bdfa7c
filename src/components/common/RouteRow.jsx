import { use } from 'react';
import { OpenRouteContext } from '../../hooks/panes';
import { useRouter } from '../../hooks/useRouter';
import ListRow from './ListRow';

/** A settings row that opens a screen, and is marked while that screen is open beside it. */
export default function RouteRow({ route, ...row }) {
  const router = useRouter();
  const isSelected = use(OpenRouteContext)?.name === route;
  return <ListRow isSelected={isSelected} onPress={() => router.open(route)} {...row} />;
}
