import { useMe } from '../../hooks/directory/usePeople';
import { useDeclaredMap } from '../../hooks/useDeclared';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import RowBoundary from '../common/RowBoundary';
import Section from '../common/Section';

const MOST_SHOWN = 4;

/** The top of a list that an area keeps live anyway. With no `whenEmpty`, an empty one is left out. */
export default function TodayList({
  title,
  collection,
  query,
  params,
  useRows = useLive,
  whenEmpty,
}) {
  const context = { me: useMe(), now: useNow() };
  const { render } = useDeclaredMap('records')[collection];
  const { rows, isLoaded } = useRows(query, params);
  if (rows.length === 0 && !(isLoaded && whenEmpty)) return null;

  return (
    <Section title={title}>
      <Card>
        {rows.length === 0 && <ListRow title={whenEmpty} />}
        {rows.slice(0, MOST_SHOWN).map((row) => (
          <RowBoundary key={row.id} row={row} render={(record) => render(record, context)} />
        ))}
      </Card>
    </Section>
  );
}
