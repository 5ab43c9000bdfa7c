import { useCallback, useEffect, useState } from 'react';
import { explain } from '../utils/feedback';

/** Asks once, on mounting: `{ value, failure, retry }`. `fetchValue` must keep its identity. */
export function useFetched(fetchValue) {
  const [outcome, setOutcome] = useState({});

  const load = useCallback(
    () =>
      fetchValue().then(
        (value) => setOutcome({ value }),
        (error) => setOutcome({ failure: explain(error) }),
      ),
    [fetchValue],
  );
  useEffect(() => {
    load();
  }, [load]);

  function retry() {
    setOutcome({});
    load();
  }
  return { ...outcome, retry };
}
