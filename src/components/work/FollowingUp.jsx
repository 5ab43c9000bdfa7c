import { t } from '@muster/domain/words';
import { useDeclared } from '../../hooks/useDeclared';
import Card from '../common/Card';
import RowBoundary from '../common/RowBoundary';
import Section from '../common/Section';

const MOST_OF_A_KIND = 3;

const useKind = ({ useRows, render }) =>
  useRows()
    .slice(0, MOST_OF_A_KIND)
    .map((row) => <RowBoundary key={row.id} row={row} render={render} />);

/** What the user has asked of several people, and how many of them have answered. */
export default function FollowingUp() {
  const rows = useDeclared('followUps').flatMap(useKind);
  if (rows.length === 0) return null;

  return (
    <Section title={t('Following up')}>
      <Card>{rows}</Card>
    </Section>
  );
}
