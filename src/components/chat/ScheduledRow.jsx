import { mdiClockAlertOutline, mdiClockOutline } from '@mdi/js';
import { mediaUrlsOf } from '@muster/domain/chat/conversation';
import { say, t } from '@muster/domain/words';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { OUT_OF_REACH, useChatName, useConversation } from '../../hooks/chat/useConversation';
import { useAction } from '../../hooks/useAction';
import { useDates } from '../../hooks/useDates';
import { amend } from '../../redux/outbox';
import { AT_ONCE, scheduledCancel, scheduledEdit } from '../../services/chat/scheduled';
import { space } from '../../theme';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import FormattedText from '../common/FormattedText';
import ListRow from '../common/ListRow';
import RecordPill from '../common/RecordPill';
import SendFailure from '../common/SendFailure';
import Stack from '../common/Stack';
import Attachments from '../media/Attachments';
import EditScheduledSheet from './EditScheduledSheet';

export default function ScheduledRow({ message }) {
  const dispatch = useDispatch();
  const { formatMoment } = useDates();
  const conversation = useConversation(message.conversationId).row ?? OUT_OF_REACH;
  const { title } = useChatName(conversation);
  const [sheet, setSheet] = useState(null);
  const onClose = () => setSheet(null);
  const change = (describe, input) => dispatch(amend(message.id, describe, { message, ...input }));
  const [sendNow] = useAction(() => change(scheduledEdit, { dueAt: AT_ONCE }));
  const isRefused = message.status === 'refused';
  const place = message.threadId ? t('In a thread of {title}', { title }) : title;

  return (
    <View role="article" aria-label={title}>
      <ListRow
        icon={isRefused ? mdiClockAlertOutline : mdiClockOutline}
        tone={isRefused ? 'red' : 'brand'}
        title={message.dueAt === AT_ONCE ? t('Now') : formatMoment(message.dueAt)}
        subtitle={message.awaitsShift ? `${place} · ${t('When their shift starts')}` : place}
        trailing={<RecordPill record={message} />}
      />
      <Stack gap="sm" style={styles.body}>
        {message.body !== '' && <FormattedText selectable text={message.body} />}
        <Attachments urls={mediaUrlsOf(message)} />
        <Banner message={isRefused && say(message.reason)} />
        <SendFailure outbox={message.outbox} />
      </Stack>
      <View style={styles.buttons}>
        <Button
          variant="text"
          tone="slate"
          label={t('Delete')}
          onPress={() => setSheet('cancel')}
        />
        <Button variant="text" label={t('Edit')} onPress={() => setSheet('edit')} />
        <Button variant="text" label={t('Send now')} onPress={sendNow} />
      </View>
      {sheet === 'edit' && (
        <EditScheduledSheet
          message={message}
          conversation={conversation}
          onSave={(edit) => change(scheduledEdit, edit)}
          onClose={onClose}
        />
      )}
      {sheet === 'cancel' && (
        <ConfirmSheet
          title={t('Delete this?')}
          message={t('It will not be sent, and nobody else has seen it.')}
          confirmLabel={t('Delete')}
          onConfirm={() => change(scheduledCancel)}
          onClose={onClose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
