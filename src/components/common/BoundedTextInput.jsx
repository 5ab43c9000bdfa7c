import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { formatCount } from '@muster/domain/text';
import { TextInput } from 'react-native';
import { tellFailure } from '../../utils/feedback';

// A text that is somewhat too long can be shortened in place. A far longer one takes seconds to draw.
const MOST_HELD = 2 * LIMITS.textLength;

const TOO_LONG = `That is too long to put here. A text can have ${formatCount(LIMITS.textLength)} characters.`;

/** The app's only `TextInput`. It refuses a huge paste whole, and keeps what was there. */
export default function BoundedTextInput({ onChangeText, ...props }) {
  function change(text) {
    if (text.length > Math.max(MOST_HELD, props.value?.length ?? 0))
      tellFailure(new Refusal(TOO_LONG));
    else onChangeText?.(text);
  }
  return <TextInput maxLength={MOST_HELD + 1} onChangeText={change} {...props} />;
}
