import { mdiAccountGroupOutline } from '@mdi/js';
import { formatDateTitle } from '@muster/domain/calendar';
import { isSameSlot, slotOf } from '@muster/domain/rota/slots';
import { warningsOfTrade } from '@muster/domain/rota/trades';
import { say, t } from '@muster/domain/words';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import BlankSlate from '../../components/common/BlankSlate';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import LiveList from '../../components/common/LiveList';
import NotLoaded from '../../components/common/NotLoaded';
import PersonRow from '../../components/common/PersonRow';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import Segmented from '../../components/common/Segmented';
import Stack from '../../components/common/Stack';
import Unavailable from '../../components/common/Unavailable';
import { APP_LOOKS, describeSlot, shiftRow } from '../../components/rota/shiftLook';
import SwapRow from '../../components/rota/SwapRow';
import { useMyShifts } from '../../hooks/rota/useMyShifts';
import { useSwapChoices } from '../../hooks/rota/useSwapChoices';
import { useOpenSwaps } from '../../hooks/rota/useSwaps';
import { useAction } from '../../hooks/useAction';
import { useRouter } from '../../hooks/useRouter';
import { newClientId } from '../../services/outbox/items';
import { askSwap } from '../../services/rota/rota';

const WAYS = [
  { value: 'swap', label: t('verb|Swap') },
  { value: 'give', label: t('Give away') },
];

function Trade({ give, row, firstWay }) {
  const router = useRouter();
  const [way, setWay] = useState(firstWay);
  const [typed, setTyped] = useState('');
  const [sought] = useDebounce(typed.trim(), 300);
  const choices = useSwapChoices(give, row, sought);
  const asked = useOpenSwaps().rows.filter(
    (swap) =>
      swap.askerId === row.member.id &&
      swap.give.date === give.date &&
      isSameSlot(swap.give.slot, give.slot),
  );
  const [ask, isAsking] = useAction(async ({ takerId, take }) => {
    const swapId = newClientId();
    await askSwap({ swapId, takerId, give, take });
    router.replace('Swap', { swapId });
  });

  const askButton = (choice, label) => (
    <Button variant="text" label={label} disabled={isAsking} onPress={() => ask(choice)} />
  );
  const describeReturn = (take) =>
    [
      formatDateTitle(take.date, 'MMMEd'),
      describeSlot(take.slot, row.company),
      ...warningsOfTrade({ give, take }, row).map(({ warning }) => say(warning)),
    ].join('\n');
  const renderChoice = (choice) => (
    <PersonRow
      memberId={choice.takerId}
      subtitle={choice.take ? describeReturn(choice.take) : t('Free that day')}
      subtitleLines={0}
      buttons={askButton(choice, t('verb|Ask'))}
    />
  );

  const header = (
    <Stack>
      <Card>
        <ListRow {...shiftRow(give, row.company)} />
        {asked.map((swap) => (
          <SwapRow key={swap.id} swap={swap} />
        ))}
      </Card>
      <Segmented options={WAYS} value={way} onChange={setWay} />
      {way === 'give' && !asked.some(({ status }) => status === 'offered') && (
        <Card>
          <ListRow
            icon={mdiAccountGroupOutline}
            title={t('Anyone at your workplace')}
            subtitle={t('It stays yours until someone takes it and a manager approves.')}
            subtitleLines={0}
            buttons={askButton({ takerId: null, take: null }, t('verb|Offer'))}
          />
        </Card>
      )}
      <SearchField placeholder={t('Find a colleague')} value={typed} onChangeText={setTyped} />
    </Stack>
  );
  return (
    <LiveList
      inCard
      live={choices}
      rows={choices.rows.filter(({ take }) => (way === 'give') === (take === null))}
      header={header}
      renderRow={renderChoice}
      empty={
        <BlankSlate
          {...APP_LOOKS.swap}
          title={t('Nobody fits')}
          message={t('Search for someone, or offer the shift to anyone.')}
        />
      }
    />
  );
}

/** One of the user's own shifts, to swap or to give away. */
export default function ShiftScreen({ date, start, way = 'swap' }) {
  const { row, shifts, awaited } = useMyShifts();
  const shift = shifts.find((each) => each.date === date && (!start || each.start === start));
  const missing = awaited ? <NotLoaded live={awaited} /> : <Unavailable />;
  return (
    <Screen title={t('Swap or give away')}>
      {shift ? <Trade give={{ date, slot: slotOf(shift) }} row={row} firstWay={way} /> : missing}
    </Screen>
  );
}
