import { shiftEntryOf } from '@muster/domain/attendance/availability';
import { addDays, instantOf, startOfWeek } from '@muster/domain/calendar';
import { MAIN_WORKPLACE } from '@muster/domain/directory/workplaces';
import { groupBy } from '@muster/domain/groupBy';
import { exampleShiftTypes, slotOf } from '@muster/domain/rota/slots';

/** Company fields that set up a rota. */
export const ROTA = { shiftTypes: exampleShiftTypes() };

export const [EARLY, LATE, NIGHT] = ROTA.shiftTypes.map(slotOf);

const SLOTS = { E: [EARLY], L: [LATE], N: [NIGHT], '-': [] };

/** Slots by date, from letters such as 'EELLN--'. */
export const daysFrom = (first, letters) =>
  Object.fromEntries([...letters].map((letter, index) => [addDays(first, index), SLOTS[letter]]));

/** Documents for `storeAll` that publish each `[member, days]`. */
export function rotaOf(company, rows) {
  const cells = rows.flatMap(([member, days]) =>
    Object.entries(days).map(([date, slots]) => ({ member, date, slots, week: startOfWeek(date) })),
  );
  const weeks = [...groupBy(cells, ({ member, week }) => `${member.id}_${week}`)].map(
    ([id, own]) => [
      company.ref.collection('rotas').doc(id),
      {
        memberId: own[0].member.id,
        workplaceId: own[0].member.workplaceId ?? MAIN_WORKPLACE,
        week: own[0].week,
        days: Object.fromEntries(own.map(({ date, slots }) => [date, slots])),
      },
    ],
  );
  const ofPeople = cells.filter(({ member }) => !member.isOpenRow);
  const days = [...groupBy(ofPeople, ({ date }) => date)].map(([date, own]) => [
    company.ref.collection('shiftDays').doc(date),
    {
      dateAt: instantOf(date, '00:00', 'UTC'),
      people: Object.fromEntries(own.map(({ member, slots }) => [member.id, shiftEntryOf(slots)])),
    },
    { merge: true },
  ]);
  return [...weeks, ...days];
}
