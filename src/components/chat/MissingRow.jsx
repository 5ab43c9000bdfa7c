import { mdiCloudOffOutline, mdiLockOutline, mdiTimerSand } from '@mdi/js';
import { t } from '@muster/domain/words';
import ListRow from '../common/ListRow';

const BY_STATUS = {
  loading: { icon: mdiTimerSand, subtitle: t('Loading') },
  reconnecting: { icon: mdiCloudOffOutline, subtitle: t('Not on this device yet') },
};

const CLOSED = {
  icon: mdiLockOutline,
  subtitle: t('This no longer exists, or you do not have access to it.'),
};

/** Stands in for the row of something that a live query with this `status` has not given. */
export default function MissingRow({ status, ...row }) {
  return <ListRow tone="slate" subtitleLines={3} {...(BY_STATUS[status] ?? CLOSED)} {...row} />;
}
