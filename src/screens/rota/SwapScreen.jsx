import { formatDate, formatDateTitle } from '@muster/domain/calendar';
import { nameOf } from '@muster/domain/directory/names';
import { hasRotaDuty } from '@muster/domain/duties';
import { SWAP_STATUSES } from '@muster/domain/rota/trades';
import { say, t } from '@muster/domain/words';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import ListRow from '../../components/common/ListRow';
import RecordScreen from '../../components/common/RecordScreen';
import Stack from '../../components/common/Stack';
import StatusPill from '../../components/common/StatusPill';
import Timeline from '../../components/common/Timeline';
import { describeSlot, lookOf, swapStatus } from '../../components/rota/shiftLook';
import { useSwapTitle } from '../../components/rota/SwapRow';
import { useCompany, useMe, useMembersById } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import { swapQuery } from '../../redux/rota/queries';
import { moveSwap } from '../../services/rota/rota';

const PHRASES = {
  offered: (name) => t('swap|Sent by {name}', { name }),
  asked: (name) => t('swap|Sent by {name}', { name }),
  accepted: (name) => t('Accepted by {name}', { name }),
  declined: (name) => t('Declined by {name}', { name }),
  approved: (name) => t('swap|Approved by {name}', { name }),
  rejected: (name) => t('swap|Rejected by {name}', { name }),
  withdrawn: (name) => t('swap|Withdrawn by {name}', { name }),
};

const REFUSING = { variant: 'outlined', tone: 'red' };
const BUTTONS = {
  accepted: { label: t('Accept') },
  approved: { label: t('Approve') },
  declined: { label: t('Decline'), ...REFUSING },
  rejected: { label: t('Reject'), ...REFUSING },
  withdrawn: { label: t('Withdraw'), ...REFUSING },
};

function movesFor({ status, askerId, takerId, approverId, workplaceId }, me) {
  if (!SWAP_STATUSES[status].isOpen) return [];
  const isParty = me.id === askerId || me.id === takerId;
  if (status === 'accepted' && (me.id === approverId || (!isParty && hasRotaDuty(me, workplaceId))))
    return ['rejected', 'approved'];
  if (me.id === takerId) return status === 'asked' ? ['declined', 'accepted'] : ['declined'];
  return isParty ? ['withdrawn'] : [];
}

function MoveButton({ swapId, status }) {
  const [move, isBusy] = useAction(() => moveSwap(swapId, status));
  return <Button grow {...BUTTONS[status]} isBusy={isBusy} onPress={move} />;
}

export default function SwapScreen({ swapId }) {
  const [me, company, membersById] = [useMe(), useCompany(), useMembersById()];
  const live = useLive(swapQuery, { swapId });
  const title = useSwapTitle(live.row);
  const nameWith = (id) => nameOf(membersById.get(id));

  const renderSide = (shift, workerId) =>
    shift && (
      <ListRow
        {...lookOf(shift.slot)}
        title={
          workerId ? t('{name} works', { name: nameWith(workerId) }) : t('Anyone at your workplace')
        }
        subtitle={say([formatDateTitle(shift.date, 'MMMEd'), describeSlot(shift.slot, company)])}
        subtitleLines={0}
      />
    );
  const describeWarning = ({ memberId, date, warning }) =>
    say([nameWith(memberId), formatDate(date, 'MMMEd'), warning]);

  return (
    <RecordScreen title={t('Shift swap')} live={live}>
      {(swap) => (
        <Columns second={<Timeline history={swap.history} phrases={PHRASES} />}>
          <Card>
            <ListRow title={title} trailing={<StatusPill {...swapStatus(swap)} />} />
            {renderSide(swap.give, swap.takerId)}
            {renderSide(swap.take, swap.askerId)}
          </Card>
          <Banner tone="amber" message={swap.warnings.map(describeWarning).join('\n')} />
          <Stack row>
            {movesFor(swap, me).map((status) => (
              <MoveButton key={status} swapId={swapId} status={status} />
            ))}
          </Stack>
        </Columns>
      )}
    </RecordScreen>
  );
}
