import { mdiCloudOffOutline } from '@mdi/js';
import { SECOND } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { useHeldFor } from '../../hooks/useHeldFor';
import BlankSlate from './BlankSlate';
import SkeletonRows from './SkeletonRows';
import Unavailable from './Unavailable';

const OFFLINE = {
  title: t('Not on this device yet'),
  message: t('It will load by itself when you are back online.'),
};
const SERVER_FAULT = {
  title: t('The server could not load this'),
  message: t('Muster keeps trying.'),
};

/** Stands in for a live query's result while there is none: loading, offline, missing or denied. */
export default function NotLoaded({ live }) {
  const isStuck = useHeldFor(live.status === 'reconnecting', SECOND);

  if (live.status === 'denied' || live.status === 'live') return <Unavailable />;
  if (!isStuck) return <SkeletonRows />;
  return (
    <BlankSlate
      icon={mdiCloudOffOutline}
      tone="slate"
      {...(live.hasServerFault ? SERVER_FAULT : OFFLINE)}
    />
  );
}
