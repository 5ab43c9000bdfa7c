import { mdiCloudOffOutline } from '@mdi/js';
import { SECOND } from '@muster/domain/time';
import { useHeldFor } from '../../hooks/useHeldFor';
import EmptyState from './EmptyState';
import SkeletonRows from './SkeletonRows';
import Unavailable from './Unavailable';

/** Stands in for a live query's result while there is none: loading, offline, missing or denied. */
export default function NotLoaded({ live }) {
  const isOffline = useHeldFor(live.status === 'reconnecting', SECOND);

  if (live.status === 'denied' || live.status === 'live') return <Unavailable />;
  if (!isOffline) return <SkeletonRows />;
  return (
    <EmptyState
      icon={mdiCloudOffOutline}
      tone="slate"
      title="Not on this device yet"
      message="It will load by itself when you are back online."
    />
  );
}
