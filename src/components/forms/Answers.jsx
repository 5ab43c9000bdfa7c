import { answerText, FIELD_KINDS } from '@muster/domain/forms/kinds';
import { say } from '@muster/domain/words';
import { useMembersById } from '../../hooks/directory/usePeople';
import { Fact } from '../common/Facts';
import Attachments from '../media/Attachments';
import Signature from './Signature';

/** A form as it was filled in, for a padded Card. What was left empty is left out. */
export default function Answers({ fields, answers, currency }) {
  const membersById = useMembersById();

  function draw(field, label) {
    const answer = answers[field.id];
    if (field.kind === 'signature') return answer && <Signature {...answer} label={label} />;
    if (FIELD_KINDS[field.kind].isMedia) return answer?.length > 0 && <Attachments urls={answer} />;
    return answerText(field, answers, { currency, membersById });
  }

  return fields.map((field) => (
    <Fact key={field.id} label={say(field.label)} value={draw(field, say(field.label))} />
  ));
}
