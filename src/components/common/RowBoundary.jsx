import { mdiAlertOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { ErrorBoundary } from 'react-error-boundary';
import ListRow from './ListRow';

const SPOILT = (
  <ListRow
    icon={mdiAlertOutline}
    tone="slate"
    title={t('This item cannot be shown')}
    subtitle={t('The others are not affected')}
  />
);

const Drawn = ({ row, render }) => render(row);

/** Draws `render(row)`. A row that cannot be drawn spoils only itself, and only until it changes. */
export default function RowBoundary({ row, render }) {
  return (
    <ErrorBoundary fallback={SPOILT} resetKeys={[row]}>
      <Drawn row={row} render={render} />
    </ErrorBoundary>
  );
}
