import { MAIL_PROBLEMS } from '@muster/domain/mail/problems';
import { say, t } from '@muster/domain/words';
import { useDates } from '../../hooks/useDates';
import Banner from '../common/Banner';
import Stack from '../common/Stack';
import Text from '../common/Text';

/** The last sync and, if the latest try failed, why. `action` is the way out. */
export default function SyncState({ account, action }) {
  const { formatMoment } = useDates();
  return (
    <Stack gap="sm">
      <Banner
        tone={account.syncState === 'auth_error' ? 'red' : 'amber'}
        message={say(MAIL_PROBLEMS[account.problem]?.message)}
        action={action}
      />
      <Text variant="caption" color="muted">
        {t('Last sync: {moment}', { moment: formatMoment(account.lastSyncAt) })}
      </Text>
    </Stack>
  );
}
