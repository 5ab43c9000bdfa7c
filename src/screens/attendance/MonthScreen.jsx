import { describeMonth } from '@muster/domain/attendance/days';
import { dateAt, startOfMonth } from '@muster/domain/calendar';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import DayDetails from '../../components/attendance/DayDetails';
import MonthCalendar from '../../components/attendance/MonthCalendar';
import MonthFigures from '../../components/attendance/MonthFigures';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import MonthStepper from '../../components/common/MonthStepper';
import NotLoaded from '../../components/common/NotLoaded';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import { useMonthFacts } from '../../hooks/attendance/useFacts';
import { useWorkplace } from '../../hooks/directory/useWorkplace';
import { useMe, useMember } from '../../hooks/directory/usePeople';
import { useNow } from '../../hooks/useNow';

/** The user's month or, for an admin, anyone's. It lists the chosen day, or the days behind a figure. */
export default function MonthScreen({ memberId, month: firstShown, figure }) {
  const now = useNow();
  const me = useMe();
  const member = useMember(memberId) ?? me;
  const workplace = useWorkplace(member);
  const today = dateAt(now, workplace.timeZone);
  const [month, setMonth] = useState(startOfMonth(firstShown ?? today));
  const [chosen, setChosen] = useState(figure ?? today);
  const { facts, awaited } = useMonthFacts(member, month);
  const { days, totals } = describeMonth(month, facts);

  return (
    <Screen title={member === me ? t('My month') : member.name} subtitle={workplace.officeName}>
      <Page>
        <MonthStepper month={month} onChange={setMonth} />
        {awaited ? (
          <NotLoaded live={awaited} />
        ) : (
          <Columns
            second={days
              .filter((day) => day.date === chosen || day[chosen] > 0)
              .map((day) => (
                <DayDetails
                  key={day.date}
                  day={day}
                  mayCorrect={member === me && day.date <= today}
                />
              ))}
          >
            <Card>
              <MonthFigures totals={totals} chosenKey={chosen} onPress={setChosen} />
            </Card>
            <MonthCalendar month={month} days={days} chosenDate={chosen} onPress={setChosen} />
          </Columns>
        )}
      </Page>
    </Screen>
  );
}
