import { nameOf } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { useMember } from '../../hooks/directory/usePeople';
import { isStored } from '../../services/outbox/pendingRows';
import Banner from '../common/Banner';
import SendFailure from '../common/SendFailure';
import Stack from '../common/Stack';
import ConfirmButton from './ConfirmButton';

/** Both buttons keep their places, so that a double tap cannot give the other answer. */
export default function RollCallAnswer({ alert, style }) {
  const caller = useMember(alert.senderId);
  if (alert.endedAt) return <SendFailure outbox={alert.outbox} />;

  const helpStatus = isStored(alert)
    ? t('{name} has been told that you need help.', { name: nameOf(caller) })
    : t('Your call for help has not been sent yet. Phone someone if you can.');

  return (
    <Stack style={style}>
      <Stack row>
        <ConfirmButton
          grow
          variant="outlined"
          label={t('Need help')}
          alert={alert}
          answer="help"
          disabled={alert.answer === 'help'}
        />
        <ConfirmButton
          grow
          tone="green"
          label={t('I am safe')}
          alert={alert}
          answer="safe"
          disabled={alert.answer === 'safe'}
        />
      </Stack>
      {alert.answer === 'help' && <Banner tone="amber" message={helpStatus} />}
      <SendFailure outbox={alert.outbox} />
    </Stack>
  );
}
