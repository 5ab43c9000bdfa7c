import { mdiCalendarMonthOutline, mdiScaleBalance, mdiTableAccount } from '@mdi/js';
import { endOfMonth, formatDate } from '@muster/domain/calendar';
import { hasDuty } from '@muster/domain/duties';
import { typesWithBalance } from '@muster/domain/requests/leaveTypes';
import { entriesIn, yearOf } from '@muster/domain/requests/ledger';
import { say, t } from '@muster/domain/words';
import { useCompany, useMe } from '../../hooks/directory/usePeople';
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { useLedger } from '../../hooks/requests/useLedger';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

export const describeLapse = ({ days, lastDate }) =>
  t('{days, plural, one {# carried day lapses} other {# carried days lapse}} after {date}', {
    days,
    date: formatDate(endOfMonth(lastDate), 'MMMd'),
  });

/** What is left of a type, by a `useLedger` result. */
export function BalanceRow({ ledger, type, year, ...row }) {
  const [lapsing] = entriesIn(year, type.id, ledger.lapsing);
  const left = ledger.leftIn(year, type);
  return (
    <ListRow
      icon={mdiScaleBalance}
      tone={left < 0 ? 'red' : 'violet'}
      title={t('{left, plural, one {# day} other {# days}} left', { left })}
      subtitle={[say(type.title), lapsing && describeLapse(lapsing)].filter(Boolean).join('\n')}
      subtitleLines={3}
      {...row}
    />
  );
}

/** The user's balances, and the ways to their team's. */
export default function LeaveOverview() {
  const router = useRouter();
  const me = useMe();
  const year = yearOf(useToday());
  const types = typesWithBalance(year, useCompany());
  const ledger = useLedger(me);
  const seesOthers = useSubordinates().length > 0 || hasDuty(me, 'people');
  const openLedger = () => router.open('LeaveBalance', { memberId: me.id });

  return (
    <Card>
      {ledger.live.isLoaded &&
        types.map((type) => (
          <BalanceRow key={type.id} ledger={ledger} type={type} year={year} onPress={openLedger} />
        ))}
      <ListRow
        icon={mdiCalendarMonthOutline}
        tone="blue"
        title={t('Team calendar')}
        onPress={() => router.open('LeaveCalendar')}
      />
      {seesOthers && types.length > 0 && (
        <ListRow
          icon={mdiTableAccount}
          tone="green"
          title={t('Leave balances')}
          onPress={() => router.open('LeaveBalances')}
        />
      )}
    </Card>
  );
}
