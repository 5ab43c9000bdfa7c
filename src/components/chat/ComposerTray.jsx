import { mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiClose } from '@mdi/js';
import { describeMedia } from '@muster/domain/media/reference';
import { t } from '@muster/domain/words';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { useEscape } from '../../hooks/useEscape';
import { space } from '../../theme';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { urlsOfKind } from '../media/Attachments';
import FileCard from '../media/FileCard';
import PhotoGrid from '../media/PhotoGrid';
import VoicePlayer from '../media/VoicePlayer';
import Quote from './Quote';

function Subject({ conversationId, composer: { subjectId, isEditing, dropSubject } }) {
  useEscape(dropSubject);
  return (
    <Stack row gap="sm" style={styles.gutter}>
      <Stack grow>
        <Quote
          conversationId={conversationId}
          messageId={subjectId}
          title={isEditing ? t('Editing') : null}
        />
      </Stack>
      <IconButton
        icon={mdiClose}
        label={isEditing ? t('Cancel the edit') : t('Cancel the reply')}
        onPress={dropSubject}
      />
    </Stack>
  );
}

function Attachments({ composer: { attachments, isAttaching, detach } }) {
  const ofKind = (kind) => urlsOfKind(attachments, kind);
  const removal = (url) => ({
    icon: mdiClose,
    label: t('Remove {name}', { name: describeMedia(url).name }),
    onPress: () => detach(url),
  });

  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled">
      <Stack row gap="sm" style={styles.gutter}>
        <PhotoGrid urls={ofKind('image')} wrap={false} onRemove={detach} />
        {ofKind('voice').map((url) => (
          <Stack key={url} row gap="xs">
            <VoicePlayer url={url} />
            <IconButton {...removal(url)} label={t('Discard the recording')} />
          </Stack>
        ))}
        {ofKind('file').map((url) => (
          <FileCard key={url} url={url} action={removal(url)} />
        ))}
        {isAttaching && <ActivityIndicator aria-label={t('Adding')} />}
      </Stack>
    </ScrollView>
  );
}

function AlsoInChat({ composer: { alsoInChat, setAlsoInChat } }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={alsoInChat}
      hitSlop={6}
      onPress={() => setAlsoInChat(!alsoInChat)}
      style={styles.choice}
    >
      <Icon
        path={alsoInChat ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
        size={20}
        color={alsoInChat ? 'brand' : 'muted'}
      />
      <Text variant="small" color="slate">
        {t('Also send to the chat')}
      </Text>
    </Touchable>
  );
}

/** Above the text: the message that is being answered or edited, what will be sent along, and where to. */
export default function ComposerTray({ room: { conversationId, threadId }, composer }) {
  return (
    <>
      {composer.subjectId !== null && (
        <Subject conversationId={conversationId} composer={composer} />
      )}
      {(composer.attachments.length > 0 || composer.isAttaching) && (
        <Attachments composer={composer} />
      )}
      {Boolean(threadId) && !composer.isEditing && <AlsoInChat composer={composer} />}
    </>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: 10, paddingTop: space.sm },
  choice: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: 2,
    marginBottom: -6,
    marginLeft: space.lg,
    padding: 6,
    borderRadius: space.sm,
  },
});
