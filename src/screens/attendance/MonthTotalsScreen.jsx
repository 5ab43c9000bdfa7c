import { mdiGrid } from '@mdi/js';
import { instantOf, startOfMonth } from '@muster/domain/calendar';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { View } from 'react-native';
import MonthFigures from '../../components/attendance/MonthFigures';
import TimesheetTable from '../../components/attendance/TimesheetTable';
import ExportButtons from '../../components/common/ExportButtons';
import LiveList from '../../components/common/LiveList';
import MonthStepper from '../../components/common/MonthStepper';
import PersonRow from '../../components/common/PersonRow';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import { useActiveMembers, useCompany, useMembersById } from '../../hooks/directory/usePeople';
import { useIsRoomy } from '../../hooks/useIsWide';
import { useLive } from '../../hooks/useLive';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { timesheetQuery } from '../../redux/attendance/queries';

export default function MonthTotalsScreen() {
  const router = useRouter();
  const isRoomy = useIsRoomy();
  const thisMonth = startOfMonth(useToday());
  const [month, setMonth] = useState(thisMonth);
  const membersById = useMembersById();
  const monthStart = instantOf(month, '00:00', useCompany().timeZone);
  // Payroll also owes those who have left since the month began.
  const leavers = [...membersById.values()].filter(
    ({ leftAt, replacedById }) => leftAt > monthStart && !replacedById,
  );
  const live = useLive(timesheetQuery, {
    month,
    memberIds: [...useActiveMembers(), ...leavers].map(({ id }) => id),
  });

  function renderPerson({ id: memberId, ...totals }) {
    const { name } = membersById.get(memberId);
    return (
      <View role="group" aria-label={name}>
        <PersonRow memberId={memberId} title={name} />
        <MonthFigures
          totals={totals}
          onPress={(figure) => router.open('Month', { memberId, month, figure })}
        />
      </View>
    );
  }

  const tools = [
    <MonthStepper key="month" month={month} latest={thisMonth} onChange={setMonth} />,
    <ExportButtons key="export" action="attendance.exportTimesheet" input={{ month }} />,
  ];
  return (
    <Screen
      title={t('Timesheet')}
      actions={[
        {
          icon: mdiGrid,
          label: t('Day by day'),
          onPress: () => router.open('Timesheet', { date: month }),
        },
      ]}
    >
      {isRoomy ? (
        <TimesheetTable live={live} month={month}>
          {tools}
        </TimesheetTable>
      ) : (
        <LiveList
          inCard
          live={live}
          rowHeight={150}
          header={<Stack>{tools}</Stack>}
          renderRow={renderPerson}
        />
      )}
    </Screen>
  );
}
