import { accountOn } from '@muster/domain/attendance/account';
import { vouchesFor } from '@muster/domain/attendance/corrections';
import { enterCorrectionSchema } from '@muster/domain/attendance/schemas';
import { clockAt, startOfMonth } from '@muster/domain/calendar';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useMonthFacts } from '../../hooks/attendance/useFacts';
import { useMe } from '../../hooks/directory/usePeople';
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { enterCorrection, removeCorrection } from '../../services/attendance/attendance';
import { newClientId } from '../../services/outbox/items';
import Button from '../common/Button';
import Form from '../common/form/Form';
import NotLoaded from '../common/NotLoaded';
import CorrectionFields from './CorrectionFields';
import DayDetails from './DayDetails';

/** The punch that a day most likely lacks, at the time that its shift says. */
function likelyCorrection({ date, punches, shifts, workplace }) {
  const punchKind = punches.at(-1)?.kind === 'in' ? 'out' : 'in';
  const dueAt = punchKind === 'in' ? shifts[0]?.startAt : shifts.at(-1)?.endAt;
  return {
    date,
    struck: null,
    punchKind,
    clock: dueAt ? clockAt(dueAt, workplace.timeZone) : '',
    reason: '',
  };
}

function CorrectionForm({ member, day, onSaved }) {
  const form = useSchemaForm({
    schema: enterCorrectionSchema,
    defaults: { memberId: member.id, fields: likelyCorrection(day) },
    draftKey: `correction/${member.id}/${day.date}`,
    newIds: () => ({ correctionId: newClientId() }),
    onSubmit: (values) => enterCorrection(values).then(onSaved),
  });
  return (
    <Form form={form} submitLabel={t('Save the correction')}>
      <CorrectionFields form={form} member={member} />
    </Form>
  );
}

/** Someone's day with its punches, which their managers and People can correct. */
export default function MemberDay({ member, date, onChanged }) {
  const { facts, awaited } = useMonthFacts(member, startOfMonth(date));
  const mayCorrect = vouchesFor(useMe(), member.id, new Set(useSubordinates().map(({ id }) => id)));
  const [isCorrecting, setIsCorrecting] = useState(false);
  const [takeBack, isTakingBack] = useAction((id) => removeCorrection(id).then(onChanged));
  if (awaited) return <NotLoaded live={awaited} />;

  function onSaved() {
    setIsCorrecting(false);
    onChanged();
  }
  const renderUndo = ({ id }) =>
    mayCorrect && (
      <Button
        variant="text"
        label={t('Undo')}
        disabled={isTakingBack}
        onPress={() => takeBack(id)}
      />
    );

  const day = accountOn(date, facts);
  if (isCorrecting) return <CorrectionForm member={member} day={day} onSaved={onSaved} />;
  return (
    <>
      <DayDetails day={day} renderUndo={renderUndo} />
      {mayCorrect && (
        <Button
          variant="outlined"
          label={t('Enter a correction')}
          onPress={() => setIsCorrecting(true)}
        />
      )}
    </>
  );
}
