import { dateField, isFilledIn } from '@muster/domain/fields';
import { datesOfWeek, weekStartOn } from '@muster/domain/rota/rows';
import { fold } from '@muster/domain/text';
import { useMemo, useState } from 'react';
import { useCompany } from '../directory/usePeople';
import { useWorkplace } from '../directory/useWorkplace';
import { useToday } from '../useNow';
import { usePlannedPlaces } from './usePlannedPlaces';
import { useRotaWeek } from './useRotaWeek';

/** The place and week in `view`. Its `lines` are those that the search finds, of which some are `shown`. */
export function useRotaView({ date, workplaceId }) {
  const [company, today, own, places] = [
    useCompany(),
    useToday(),
    useWorkplace(),
    usePlannedPlaces(),
  ];
  const [view, setView] = useState({
    date: isFilledIn(dateField, date) ? date : today,
    workplaceId: workplaceId ?? own.id,
    sought: '',
    onlyWarned: false,
  });
  const place = places.find(({ id }) => id === view.workplaceId) ?? places[0];
  const weekStart = weekStartOn(view.date, company);
  const week = useMemo(() => datesOfWeek(weekStart), [weekStart]);
  const { lines: all, ...loading } = useRotaWeek(place, week);

  const sought = fold(view.sought.trim());
  const isFound = ({ row: { member } }) =>
    fold([member.name, member.title].join(' ')).includes(sought);
  const lines = sought === '' ? all : all.filter(isFound);
  return {
    ...loading,
    view,
    places,
    place,
    week,
    lines,
    shown: view.onlyWarned ? lines.filter(({ warningCount }) => warningCount > 0) : lines,
    onChange: (part) => setView({ ...view, ...part }),
  };
}
