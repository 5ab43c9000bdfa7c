import { t } from '@muster/domain/words';
import { View } from 'react-native';
import Banner from './Banner';
import OutboxButtons from './OutboxButtons';

/** For a row's `outbox`: why it was not sent, with Resend and Delete. It shows only after a failure. */
export default function SendFailure({ outbox, onDeleted }) {
  if (outbox?.status !== 'failed') return null;
  return (
    <View>
      <Banner message={t('Failed. {reason}', { reason: outbox.reason })} />
      <OutboxButtons item={outbox} onDeleted={onDeleted} />
    </View>
  );
}
