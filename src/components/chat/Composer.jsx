import { mdiCheck, mdiEmoticonOutline, mdiPaperclip, mdiSend } from '@mdi/js';
import { LIMITS } from '@muster/domain/limits';
import { t } from '@muster/domain/words';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useCaret } from '../../hooks/chat/useCaret';
import { useComposer } from '../../hooks/chat/useComposer';
import { useIncomingFiles } from '../../hooks/media/useIncomingFiles';
import { preparePhotoOrFile } from '../../services/media/prepare';
import { makeStyles, radius, space, typography, useTheme } from '../../theme';
import { tellFailure } from '../../utils/feedback';
import Banner from '../common/Banner';
import IconButton from '../common/IconButton';
import ClipRecorder from '../media/ClipRecorder';
import AttachButtons from './AttachButtons';
import ComposerEmojis from './ComposerEmojis';
import ComposerInput from './ComposerInput';
import ComposerTray from './ComposerTray';
import MentionChoices from './MentionChoices';
import { ScheduledBar, SendLaterButton } from './SendLater';

const SEND_CLIP = { icon: mdiSend, label: t('Send the recording') };

const tooLong = (length) =>
  t('A message can have {most, number} characters, and this one has {length, number}.', {
    most: LIMITS.textLength,
    length,
  });

function DraftInput({ composer: { selectText, setText }, ...props }) {
  return <ComposerInput value={useSelector(selectText)} onChangeText={setText} {...props} />;
}

export default function Composer({ conversation, room, input, onSent, onEditLast }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const composer = useComposer(conversation, room);
  const { isEditing, subjectId, attachments } = composer;
  const [isFocused, setIsFocused] = useState(false);
  const [showsEmojis, setShowsEmojis] = useState(false);
  const incoming = useIncomingFiles((sources) => composer.attach(preparePhotoOrFile, sources));
  const caret = useCaret(composer, input);
  const { choices, completeMention } = caret;

  useEffect(() => {
    if (subjectId || attachments.length > 0) input.current.focus();
  }, [subjectId, attachments.length, input]);

  function submit() {
    if (!composer.canSend) return;
    input.current.focus();
    setShowsEmojis(false);
    composer.submit().then(() => isEditing || onSent(), tellFailure);
  }

  const label = room.threadId ? t('noun|Reply') : t('Message');
  const sendButton = !composer.isBlank && (
    <IconButton
      variant="filled"
      icon={isEditing ? mdiCheck : mdiSend}
      size={22}
      label={isEditing ? t('Save the edit') : t('Send')}
      disabled={!composer.canSend}
      onPress={submit}
    />
  );

  return (
    <View>
      <ScheduledBar conversationId={conversation.id} threadId={room.threadId} />
      {incoming.isDragging && (
        <Banner fullWidth tone="brand" icon={mdiPaperclip} message={t('Drop to attach')} />
      )}
      {composer.excessiveLength !== null && (
        <Banner fullWidth message={tooLong(composer.excessiveLength)} />
      )}
      {choices.length > 0 && <MentionChoices choices={choices} onPick={completeMention} />}
      <ComposerTray room={room} composer={composer} />
      {showsEmojis && <ComposerEmojis onPick={caret.insert} />}
      <View style={styles.bar}>
        <ClipRecorder
          done={SEND_CLIP}
          button={sendButton}
          onClip={(url) => composer.sendClip(url).then(onSent)}
          onKeep={composer.keepClip}
        >
          <View style={[styles.pill, isFocused && styles.focused]}>
            <IconButton
              icon={mdiEmoticonOutline}
              label={t('Emoji')}
              aria-expanded={showsEmojis}
              color={showsEmojis ? 'brand' : 'muted'}
              onPress={() => setShowsEmojis(!showsEmojis)}
            />
            <DraftInput
              ref={input}
              aria-label={label}
              placeholder={label}
              placeholderTextColor={colors.muted}
              composer={composer}
              onSelectionChange={({ nativeEvent }) => caret.move(nativeEvent.selection.end)}
              onFocus={() => {
                setIsFocused(true);
                incoming.claim();
              }}
              onBlur={() => setIsFocused(false)}
              onSend={() => (choices[0] ? completeMention(choices[0]) : submit())}
              onEditLast={composer.isBlank && onEditLast}
              style={styles.input}
            />
            {!isEditing && (
              <AttachButtons conversation={conversation} composer={composer} onSent={onSent} />
            )}
            {!isEditing && !composer.isBlank && (
              <SendLaterButton conversation={conversation} composer={composer} />
            )}
          </View>
        </ClipRecorder>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { paddingHorizontal: 10, paddingVertical: space.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    maxHeight: 132,
    paddingVertical: 11,
    color: colors.text,
  },
}));
