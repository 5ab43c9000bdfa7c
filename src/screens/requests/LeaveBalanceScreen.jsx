import { nameOf } from '@muster/domain/directory/names';
import { hasDuty } from '@muster/domain/duties';
import { typesWithBalance } from '@muster/domain/requests/leaveTypes';
import { entriesIn, ENTRY_KINDS, yearOf } from '@muster/domain/requests/ledger';
import { hasRole } from '@muster/domain/roles';
import { formatSpan } from '@muster/domain/spans';
import { formatCount } from '@muster/domain/text';
import { say, t } from '@muster/domain/words';
import { useState } from 'react';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import NotLoaded from '../../components/common/NotLoaded';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Stepper from '../../components/common/Stepper';
import Text from '../../components/common/Text';
import Unavailable from '../../components/common/Unavailable';
import AdjustBalanceSheet from '../../components/requests/AdjustBalanceSheet';
import { BalanceRow } from '../../components/requests/LeaveOverview';
import NoBalances from '../../components/requests/NoBalances';
import { useCompany, useMe, useMembersById } from '../../hooks/directory/usePeople';
import { useLedger } from '../../hooks/requests/useLedger';
import { useDates } from '../../hooks/useDates';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';

function EntryRow({ entry: { kind, days, at, reason, byId, requestId, ...span }, opensRequest }) {
  const router = useRouter();
  const { formatDay } = useDates();
  const by = useMembersById().get(byId);
  const { label, reversed = label } = ENTRY_KINDS[kind];
  return (
    <ListRow
      title={say(days > 0 ? reversed : label)}
      subtitle={[
        span.startDate && days < 0 ? formatSpan(span) : formatDay(at),
        by && nameOf(by),
        reason,
      ]
        .filter(Boolean)
        .join(' · ')}
      subtitleLines={0}
      trailing={
        <Text variant="label" color={days > 0 ? 'green' : 'text'}>
          {`${days > 0 ? '+' : '−'}${formatCount(Math.abs(days))}`}
        </Text>
      }
      onPress={opensRequest && requestId ? () => router.open('Request', { requestId }) : undefined}
    />
  );
}

export default function LeaveBalanceScreen({ memberId }) {
  const me = useMe();
  const member = useMembersById().get(memberId);
  const ledger = useLedger(member);
  const thisYear = yearOf(useToday());
  const [year, setYear] = useState(thisYear);
  const [adjusted, setAdjusted] = useState(null);
  const types = typesWithBalance(year, useCompany());
  const isPeople = hasDuty(me, 'people');
  const mayAdjust =
    member?.active && year >= thisYear - 1 && (member === me ? hasRole(me, 'admin') : isPeople);

  const renderType = (type) => (
    <Card key={type.id}>
      <BalanceRow
        ledger={ledger}
        type={type}
        year={year}
        buttons={
          mayAdjust && (
            <Button variant="outlined" label={t('Adjust')} onPress={() => setAdjusted(type)} />
          )
        }
      />
      {entriesIn(year, type.id, ledger.entries).map((entry, index) => (
        <EntryRow key={index} entry={entry} opensRequest={member === me || isPeople} />
      ))}
    </Card>
  );

  function renderContent() {
    if (!member) return <Unavailable />;
    if (types.length > 0 && !ledger.live.isLoaded) return <NotLoaded live={ledger.live} />;
    return (
      <Page>
        <Stepper
          label={String(year)}
          isLatest={year > thisYear}
          onStep={(step) => setYear(year + step)}
        />
        {types.length > 0 ? types.map(renderType) : <NoBalances />}
      </Page>
    );
  }

  return (
    <Screen title={t('Leave balance')} subtitle={member?.name}>
      {renderContent()}
      {adjusted !== null && (
        <AdjustBalanceSheet
          memberId={memberId}
          type={adjusted}
          year={year}
          onClose={() => setAdjusted(null)}
        />
      )}
    </Screen>
  );
}
