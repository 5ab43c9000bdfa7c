import { EARLIEST_SICK_CALL } from '@muster/domain/cover/cover';
import { formatShift } from '@muster/domain/rota/slots';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useComing } from '../../hooks/cover/useComing';
import { useNow } from '../../hooks/useNow';
import { useSend } from '../../hooks/useSend';
import { sickCall } from '../../services/cover/cover';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';

/** The button that reports sick for a shift. Where that is too early, it shows its `children` instead. */
export default function CannotCome({ shift, children }) {
  const send = useSend();
  const [isAsking, setIsAsking] = useState(false);
  const isOnItsWay = useComing('sickCalls').some(
    ({ date, outbox, leaveProblem }) => date === shift.date && (outbox || leaveProblem),
  );
  if (shift.startAt > useNow() + EARLIEST_SICK_CALL) return children;

  return (
    <>
      <Button
        grow
        variant="outlined"
        tone="red"
        label={t('I can’t come')}
        disabled={isOnItsWay}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('Report sick?')}
          message={[
            formatShift(shift.date, shift),
            t(
              'It counts as sick leave, your lead is told, and Muster asks for cover. Colleagues see only that you are away.',
            ),
          ].join('\n')}
          confirmLabel={t('Report sick')}
          onConfirm={() => send(sickCall, shift)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
