import { dateField, isFilledIn } from '@muster/domain/fields';
import { periodAtHand, periodOn } from '@muster/domain/payroll/periods';
import { fold, textOrder } from '@muster/domain/text';
import { useMemo, useState } from 'react';
import { useCompany, useMembersById } from '../directory/usePeople';
import { useToday } from '../useNow';
import { useTimesheet } from './useTimesheet';

/** `useTimesheet` for the period in `view`, with its `lines` by name, and those `found` by workplace and search. */
export function usePeriodView(firstDate) {
  const [company, membersById, today] = [useCompany(), useMembersById(), useToday()];
  const [view, setView] = useState({
    date: isFilledIn(dateField, firstDate) ? firstDate : periodAtHand(today, company).startDate,
    filter: 'all',
    workplaceId: null,
    sought: '',
  });
  const period = periodOn(view.date, company);
  const loaded = useTimesheet(period);
  const { timesheet } = loaded;

  const lines = useMemo(() => {
    const compare = textOrder();
    return (timesheet?.lines ?? [])
      .filter(({ id }) => membersById.has(id))
      .map((line) => ({ ...line, member: membersById.get(line.id) }))
      .sort((a, b) => compare(a.member.name, b.member.name));
  }, [timesheet, membersById]);
  const sought = fold(view.sought.trim());
  const found = lines.filter(
    ({ member, workplaceId }) =>
      [null, workplaceId].includes(view.workplaceId) &&
      (sought === '' || fold(`${member.name} ${member.staffNumber}`).includes(sought)),
  );

  return {
    ...loaded,
    view,
    period,
    isLastDayReached: today >= period.endDate,
    lines,
    found,
    onChange: (part) => setView({ ...view, ...part }),
  };
}
