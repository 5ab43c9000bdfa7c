import { previewOf } from '@muster/domain/chat/preview';
import { excerpt } from '@muster/domain/text';
import { say, t } from '@muster/domain/words';
import { useState } from 'react';
import { useReactions } from '../../hooks/chat/useAnswers';
import { useSave } from '../../hooks/chat/useSave';
import Sheet from '../common/Sheet';
import EmojiPicker from './EmojiPicker';
import ForwardPicker from './ForwardPicker';
import MessageOptions from './MessageOptions';
import MomentPicker from './MomentPicker';
import ReactorList from './ReactorList';
import RecallQuestion from './RecallQuestion';
import VoterList from './VoterList';

function ReactionPicker({ message, onDone }) {
  const { toggle } = useReactions(message);
  return <EmojiPicker onPick={(emoji) => toggle(emoji).then(onDone)} />;
}

function ReminderPicker({ message, onDone }) {
  const save = useSave(message);
  return (
    <MomentPicker
      submitLabel={t('Remind me then')}
      onPick={(remindAt) => save({ isSaved: true, remindAt }).then(onDone)}
    />
  );
}

// They take turns in one sheet, since iOS cannot close one modal while it opens another.
const STEPS = {
  options: { Step: MessageOptions, menu: true },
  emoji: { Step: ReactionPicker, title: t('React'), tall: true },
  forward: { Step: ForwardPicker, title: t('Forward to'), tall: true },
  reactors: { Step: ReactorList, title: t('Who reacted'), tall: true },
  voters: { Step: VoterList, title: t('Who voted'), tall: true },
  remind: { Step: ReminderPicker, title: t('Remind me') },
  recall: { Step: RecallQuestion, title: t('Recall this message?'), padded: true },
  remove: { Step: RecallQuestion, title: t('Remove this message?'), padded: true },
};

export default function MessageMenu({ message, firstStep = 'options', onClose }) {
  const [step, setStep] = useState(firstStep);
  const { Step, ...sheet } = STEPS[step];

  return (
    <Sheet title={excerpt(say(previewOf(message).text), 60)} onClose={onClose} {...sheet}>
      <Step message={message} onStep={setStep} onDone={onClose} />
    </Sheet>
  );
}
