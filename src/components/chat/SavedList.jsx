import { mdiBookmarkOffOutline, mdiBookmarkOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { StyleSheet } from 'react-native';
import { useSave } from '../../hooks/chat/useSave';
import { useDates } from '../../hooks/useDates';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { savedMessagesQuery } from '../../redux/chat/laterQueries';
import { space } from '../../theme';
import BlankSlate from '../common/BlankSlate';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import LiveList from '../common/LiveList';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';
import NamedMessage from './NamedMessage';

function SavedRow({ saved }) {
  const { id: messageId, conversationId, remindAt } = saved;
  const router = useRouter();
  const { formatMoment } = useDates();
  const now = useNow();
  const save = useSave(saved);

  return (
    <>
      <NamedMessage
        conversationId={conversationId}
        messageId={messageId}
        onPress={() => router.open('Chat', { conversationId, messageId })}
        buttons={
          <IconButton
            icon={mdiBookmarkOffOutline}
            size={20}
            label={t('Remove from saved')}
            onPress={() => save({ isSaved: false })}
          />
        }
      />
      {remindAt > now && (
        <Stack row wrap gap="xs" style={styles.reminder}>
          <StatusPill
            tone="amber"
            label={t('Reminder: {moment}', { moment: formatMoment(remindAt) })}
          />
          <Button
            variant="text"
            tone="slate"
            label={t('Cancel')}
            onPress={() => save({ isSaved: true })}
          />
        </Stack>
      )}
    </>
  );
}

const renderRow = (saved) => <SavedRow saved={saved} />;

export default function SavedList() {
  const live = useLive(savedMessagesQuery);
  return (
    <LiveList
      inCard
      live={live}
      rows={live.rows.filter(({ isSaved }) => isSaved)}
      renderRow={renderRow}
      empty={
        <BlankSlate
          icon={mdiBookmarkOutline}
          title={t('Nothing is saved')}
          message={t(
            'Choose Save for later or Remind me in a message’s menu. Only you see this list.',
          )}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ reminder: { marginTop: -space.md, paddingLeft: 68 } });
