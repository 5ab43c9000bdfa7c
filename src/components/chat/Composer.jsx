import { mdiSend } from '@mdi/js';
import { LIMITS } from '@muster/domain/limits';
import { formatCount } from '@muster/domain/text';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useDraft } from '../../hooks/useDraft';
import { useSend } from '../../hooks/useSend';
import { outgoingMessage } from '../../services/chat/messages';
import { makeStyles, radius, space, typography, useTheme } from '../../theme';
import { showError } from '../../utils/toast';
import Banner from '../common/Banner';
import IconButton from '../common/IconButton';
import ComposerInput from './ComposerInput';

const tooLong = (length) =>
  `A message can have ${formatCount(LIMITS.textLength)} characters, and this one has ${formatCount(length)}.`;

export default function Composer({ conversationId, onSent }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const send = useSend();
  const input = useRef(null);
  const [text = '', setText] = useDraft(`chat/${conversationId}`);
  const [isFocused, setIsFocused] = useState(false);
  const body = text.trim();
  const isTooLong = body.length > LIMITS.textLength;
  const canSend = body !== '' && !isTooLong;

  async function sendText() {
    if (!canSend) return;
    input.current.focus();
    try {
      // The outbox takes the text before the draft lets go of it.
      await Promise.all([
        send(outgoingMessage, { conversationId, content: { body } }),
        setText(''),
      ]);
      onSent();
    } catch (error) {
      setText(text);
      showError(error);
    }
  }

  return (
    <View>
      {isTooLong && <Banner fullWidth message={tooLong(body.length)} />}
      <View style={styles.bar}>
        <View style={[styles.pill, isFocused && styles.focused]}>
          <ComposerInput
            ref={input}
            aria-label="Message"
            placeholder="Message"
            placeholderTextColor={colors.muted}
            value={text}
            onChangeText={setText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onSend={sendText}
            style={styles.input}
          />
        </View>
        <IconButton
          variant="filled"
          icon={mdiSend}
          size={22}
          label="Send"
          disabled={!canSend}
          onPress={sendText}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
  },
  pill: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  input: {
    ...typography.body,
    flex: 1,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingVertical: 11,
    color: colors.text,
  },
}));
