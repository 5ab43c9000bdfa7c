import { useMe } from '../../hooks/directory/usePeople';
import { useDeclaredMap } from '../../hooks/useDeclared';
import { useNow } from '../../hooks/useNow';
import Card from '../common/Card';
import RowBoundary from '../common/RowBoundary';
import Section from '../common/Section';

/** Parts of a briefing's `work` in one card, each row as its area draws it. */
export default function ShiftWork({ title, parts }) {
  const kinds = useDeclaredMap('records');
  const context = { me: useMe(), now: useNow() };
  if (parts.length === 0) return null;

  return (
    <Section title={title}>
      <Card>
        {parts.flatMap(({ collection, rows }) =>
          rows.map((row) => (
            <RowBoundary
              key={row.id}
              row={row}
              render={() => kinds[collection].render(row, context)}
            />
          )),
        )}
      </Card>
    </Section>
  );
}
