import { previewOf } from '@muster/domain/chat/conversation';
import { excerpt } from '@muster/domain/text';
import { say, t } from '@muster/domain/words';
import { useState } from 'react';
import Sheet from '../common/Sheet';
import ForwardPicker from './ForwardPicker';
import MessageOptions from './MessageOptions';
import ReactorList from './ReactorList';
import RecallQuestion from './RecallQuestion';

// They take turns in one sheet, since iOS cannot close one modal while it opens another.
const STEPS = {
  options: { Step: MessageOptions, menu: true },
  forward: { Step: ForwardPicker, title: t('Forward to'), tall: true },
  reactors: { Step: ReactorList, title: t('Who reacted'), tall: true },
  recall: { Step: RecallQuestion, title: t('Recall this message?'), padded: true },
};

export default function MessageMenu({ message, onClose }) {
  const [step, setStep] = useState('options');
  const { Step, ...sheet } = STEPS[step];

  return (
    <Sheet title={excerpt(say(previewOf(message).text), 60)} onClose={onClose} {...sheet}>
      <Step message={message} onStep={setStep} onDone={onClose} />
    </Sheet>
  );
}
