import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/**
 * The exports of a `laterBundle`, or null while it loads. `React.lazy` would hold its fallback for
 * 300 ms even when the code is at hand.
 */
export function useBundle(bundle) {
  const [loaded, setLoaded] = useState(bundle.loaded);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    bundle.load().then(setLoaded, showBoundary);
  }, [bundle, showBoundary]);

  return loaded;
}
