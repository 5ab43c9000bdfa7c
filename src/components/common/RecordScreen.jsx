import { useRouter } from '../../hooks/useRouter';
import NotLoaded from './NotLoaded';
import Page from './Page';
import Screen from './Screen';
import SendFailure from './SendFailure';

/** The detail page of a `useRecord` result. `children` and `actions` are functions of the record. */
export default function RecordScreen({ live, actions, children, ...screen }) {
  const router = useRouter();
  const { row, storedRows } = live;

  return (
    <Screen actions={row && actions?.(row)} {...screen}>
      {row ? (
        <Page>
          <SendFailure
            outbox={row.outbox}
            onDeleted={() => storedRows.length === 0 && router.back()}
          />
          {children(row)}
        </Page>
      ) : (
        <NotLoaded live={live} />
      )}
    </Screen>
  );
}
