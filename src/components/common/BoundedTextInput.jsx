import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { excerpt } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { TextInput } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { copyText } from '../../services/device/clipboard';
import { tellFailure } from '../../utils/feedback';
import Button from './Button';
import Stack from './Stack';
import Text from './Text';

// A text that is somewhat too long can be shortened in place. A far longer one takes seconds to draw.
const MOST_HELD = 2 * LIMITS.textLength;
const SHOWN_OF_HUGE = 60;

const TOO_LONG = t('That is too long to put here. A text can have {most, number} characters.', {
  most: LIMITS.textLength,
});

/** A text that is too long to draw stays whole until the person deletes it. */
function HugeText({ value, onChangeText, ...props }) {
  const [copy] = useAction(() => copyText(value), { success: t('Copied') });
  return (
    <Stack grow gap="xs">
      <Stack row>
        <TextInput {...props} readOnly value={excerpt(value, SHOWN_OF_HUGE)} />
      </Stack>
      <Text variant="small" color="muted">
        {t('This is too long to show. Copy it to keep it.')}
      </Text>
      <Stack row wrap gap="xs">
        <Button variant="text" label={t('Copy all')} onPress={copy} />
        <Button variant="text" tone="slate" label={t('Delete')} onPress={() => onChangeText('')} />
      </Stack>
    </Stack>
  );
}

/** The app's only `TextInput`. It refuses a huge paste whole, and keeps what was there. */
export default function BoundedTextInput(props) {
  if (props.value?.length > MOST_HELD) return <HugeText {...props} />;

  function change(text) {
    if (text.length > MOST_HELD) tellFailure(new Refusal(TOO_LONG));
    else props.onChangeText?.(text);
  }
  return <TextInput maxLength={MOST_HELD + 1} {...props} onChangeText={change} />;
}
