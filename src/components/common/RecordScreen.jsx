import { mdiShareOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useDeclared } from '../../hooks/useDeclared';
import { useRouter } from '../../hooks/useRouter';
import NotLoaded from './NotLoaded';
import Page from './Page';
import Screen from './Screen';
import SendFailure from './SendFailure';

/**
 * The detail page of a `useRecord` result. `children`, `actions` and `footer` are functions of the record.
 * With its collection as `sharedFrom`, it can be shared into a chat.
 */
export default function RecordScreen({ live, actions, footer, sharedFrom, children, ...screen }) {
  const router = useRouter();
  const [ShareRecordSheet] = useDeclared('ShareRecordSheet');
  const [isSharing, setIsSharing] = useState(false);
  const { row, storedRows } = live;
  const share = sharedFrom &&
    storedRows.length > 0 && {
      icon: mdiShareOutline,
      label: t('Share in a chat'),
      onPress: () => setIsSharing(true),
    };

  return (
    <Screen actions={row && [share, ...(actions?.(row) ?? [])]} {...screen}>
      {row ? (
        <Page>
          <SendFailure
            outbox={row.outbox}
            onDeleted={() => storedRows.length === 0 && router.back()}
          />
          {children(row)}
          {isSharing && (
            <ShareRecordSheet
              card={{ collection: sharedFrom, id: row.id }}
              onClose={() => setIsSharing(false)}
            />
          )}
        </Page>
      ) : (
        <NotLoaded live={live} />
      )}
      {Boolean(row) && footer?.(row)}
    </Screen>
  );
}
