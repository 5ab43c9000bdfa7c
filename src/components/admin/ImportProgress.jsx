import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useLive } from '../../hooks/useLive';
import { importQuery } from '../../redux/admin/queries';
import Page from '../common/Page';
import ProgressCard from './ProgressCard';

/** The server stores an import in steps, and counts them where this can see it. */
export default function ImportProgress() {
  const { row } = useLive(importQuery);
  const [share, setShare] = useState(0);
  // A finished count may be that of an earlier import.
  if (row && row.done < row.total && row.done / row.total > share) setShare(row.done / row.total);

  return (
    <Page>
      <ProgressCard
        title={t('Importing…')}
        label={t('Import progress')}
        share={share}
        hint={t('You can leave this screen. The import finishes by itself.')}
      />
    </Page>
  );
}
