import { t } from '@muster/domain/words';
import { useEffect, useRef, useState } from 'react';
import { createRecordsExport } from '../../services/admin/records';
import { explain, tellDone } from '../../utils/feedback';
import { useAction } from '../useAction';
import { useToday } from '../useNow';

/** `run` starts an export, or carries on with one that stopped. It stops when its screen is left. */
export function useRecordsExport() {
  const today = useToday();
  const advance = useRef(null);
  const isShown = useRef(false);
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  const [run, isBusy] = useAction(
    async () => {
      setFailure(null);
      advance.current ??= createRecordsExport(t('Muster records {today}', { today }));
      for (let done = await advance.current(); done < 1; done = await advance.current()) {
        setProgress(done);
        if (!isShown.current) return;
      }
      advance.current = null;
      setProgress(0);
      tellDone(t('Records exported.'));
    },
    { onError: (error) => setFailure(explain(error)) },
  );
  return { run, isBusy, progress, failure };
}
