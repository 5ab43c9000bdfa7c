import { mdiClockOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import SendFailure from '../common/SendFailure';
import { useChat, useChatActions } from './chatContexts';
import ReadLabel from './ReadLabel';
import StatusLine from './StatusLine';

export default function DeliveryState({ message }) {
  const conversation = useChat();
  const { showReaders } = useChatActions();
  const { status, progress } = message.outbox ?? {};

  if (status === 'sending') {
    const label = progress ? t('Sending {progress, number, percent}', { progress }) : t('Sending');
    return <StatusLine icon={mdiClockOutline} label={label} />;
  }
  if (status === 'failed')
    return (
      <View style={styles.failure}>
        <SendFailure outbox={message.outbox} />
      </View>
    );
  if (message.recalled) return null;
  return (
    <ReadLabel message={message} conversation={conversation} onPress={() => showReaders(message)} />
  );
}

const styles = StyleSheet.create({
  failure: { width: '80%', maxWidth: 400, alignSelf: 'flex-end', paddingTop: space.xs },
});
