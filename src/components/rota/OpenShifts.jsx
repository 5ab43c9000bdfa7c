import { nameOf } from '@muster/domain/directory/names';
import { formatShift } from '@muster/domain/rota/slots';
import { warningsOfTrade } from '@muster/domain/rota/trades';
import { say, t } from '@muster/domain/words';
import { useState } from 'react';
import { useMembersById } from '../../hooks/directory/usePeople';
import { useOpenShifts } from '../../hooks/rota/useMyShifts';
import { moveSwap, takeShift } from '../../services/rota/rota';
import { tellDone } from '../../utils/feedback';
import Button from '../common/Button';
import Card from '../common/Card';
import ConfirmSheet from '../common/ConfirmSheet';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import { shiftRow } from './shiftLook';

async function take(shift) {
  const { isWaiting } = await takeShift(shift);
  if (isWaiting) tellDone(t('It is yours once a manager approves.'));
}

function TakeQuestion({ shift: { date, slot, swap }, row, onClose }) {
  const warnings = warningsOfTrade({ take: { date, slot } }, row).map(({ warning }) => warning);
  const outcome = swap ? t('It is yours once a manager approves.') : t('It is yours at once.');
  return (
    <ConfirmSheet
      title={t('Take this shift?')}
      message={[formatShift(date, slot), ...warnings, outcome].map(say).join('\n')}
      confirmLabel={t('Take it')}
      tone="brand"
      onConfirm={() => (swap ? moveSwap(swap.id, 'accepted') : take({ date, slot }))}
      onClose={onClose}
    />
  );
}

/** Those that fit the user's `row` of the rota. */
export default function OpenShifts({ row }) {
  const membersById = useMembersById();
  const { shifts, isLoaded } = useOpenShifts(row);
  const [asked, setAsked] = useState(null);
  if (!isLoaded && shifts.length === 0) return null;

  function renderShift(shift) {
    const { subtitle, ...look } = shiftRow(shift, row.company);
    const giver =
      shift.swap && t('from {name}', { name: nameOf(membersById.get(shift.swap.askerId)) });
    return (
      <ListRow
        key={shift.id}
        {...look}
        subtitle={say([subtitle, giver].filter(Boolean))}
        buttons={
          <Button variant="text" label={t('Take')} onPress={() => setAsked({ shift, row })} />
        }
      />
    );
  }

  return (
    <Section title={t('Open shifts')}>
      <Card>
        {shifts.length > 0 ? (
          shifts.map(renderShift)
        ) : (
          <ListRow title={t('None that you could take')} />
        )}
      </Card>
      {asked !== null && <TakeQuestion {...asked} onClose={() => setAsked(null)} />}
    </Section>
  );
}
