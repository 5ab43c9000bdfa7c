import { dateAt, datesBetween, endOfMonth, isWorkingDay } from '../calendar.js';
import { halvesOn } from '../requests/absence.js';
import { MINUTE } from '../time.js';
import { workplaceAt, workplaceOn } from './pastWorkplaces.js';
import { isLateFor, openPunchAt, wasDelayed } from './punches.js';
import { instantInShift, shiftOn } from './shifts.js';

/** The figures of a day, which a month adds up. */
export const FIGURES = {
  scheduled: { label: 'Scheduled', isMinutes: true },
  worked: { label: 'Worked', isMinutes: true },
  late: { label: 'Late' },
  early: { label: 'Left early' },
  absent: { label: 'Absent' },
  leave: { label: 'Leave' },
  trip: { label: 'Trips' },
  flagged: { label: 'To check' },
};

const minuteOf = ({ at }) => Math.floor(at / MINUTE);

/** From each first clock-in to the last clock-out before the next clock-in. */
function minutesWorked(punches) {
  let minutes = 0;
  let start = null;
  punches.forEach((punch, index) => {
    if (punch.kind === 'in') start ??= punch;
    if (punch.kind === 'in' || !start || punches[index + 1]?.kind === 'out') return;
    minutes += minuteOf(punch) - minuteOf(start);
    start = null;
  });
  return minutes;
}

/** The time worked in any number of shifts, with one that is still open counted up to `now`. */
export function minutesSoFar(recorded, now) {
  const punches = [...recorded].sort((a, b) => a.at - b.at);
  const open = openPunchAt(now, punches);
  if (open && open === punches.at(-1)) punches.push({ ...open, kind: 'out', at: now });

  const inShift = (date) => minutesWorked(punches.filter(({ shiftDate }) => shiftDate === date));
  return [...new Set(punches.map(({ shiftDate }) => shiftDate))].reduce(
    (sum, date) => sum + inShift(date),
    0,
  );
}

const asPunch = ({ id, fields: { date, clock, punchKind: kind } }, workplace) => ({
  id,
  kind,
  at: instantInShift({ date, clock, kind }, workplace),
  isCorrection: true,
});

/** One member's day: its FIGURES, and the `workplace`, `punches` and `absences` behind them. */
function describeDay(date, { member, company, punches: recorded, requests, now }) {
  const workplace = workplaceOn(date, member, company);
  const corrections = requests.filter(
    ({ kind, fields }) => kind === 'correction' && fields.date === date,
  );
  const made = recorded.filter(({ shiftDate }) => shiftDate === date);
  const punches = [...made, ...corrections.map((request) => asPunch(request, workplace))].sort(
    (a, b) => a.at - b.at,
  );

  const isWorking = isWorkingDay(date, workplace);
  const absences = requests.filter(
    ({ fields }) => isWorking && fields.startDate <= date && date <= fields.endDate,
  );
  const halvesOf = (some) => new Set(some.flatMap(({ fields }) => halvesOn(date, fields)));
  const daysOf = (kind) => halvesOf(absences.filter((absence) => absence.kind === kind)).size / 2;
  const away = halvesOf(absences);
  const expected = isWorking ? 1 - away.size / 2 : 0;

  const { startAt, middleAt, endAt } = made[0]?.shift ?? shiftOn(date, workplace);
  const [dueIn, dueOut] = [away.has('am') ? middleAt : startAt, away.has('pm') ? middleAt : endAt];
  const [firstIn, last] = [punches.find(({ kind }) => kind === 'in'), punches.at(-1)];
  const isOver = now >= dueOut && !openPunchAt(now, punches);
  const isIncomplete = isOver && last !== undefined && (!firstIn || last.kind === 'in');

  return {
    date,
    workplace,
    punches,
    absences,
    isIncomplete,
    scheduled: isWorking ? (endAt - startAt) / MINUTE : 0,
    worked: minutesWorked(punches),
    late: Number(expected > 0 && isLateFor(dueIn, firstIn?.at)),
    early: Number(expected > 0 && isOver && last?.kind === 'out' && last.at < dueOut),
    absent: isOver && !last ? expected : 0,
    leave: daysOf('leave'),
    trip: daysOf('trip'),
    flagged: Number(isIncomplete || made.some((punch) => !punch.inRange || wasDelayed(punch))),
  };
}

/** A member's `days` in a month and their `totals`, from their punches and approved requests. */
export function describeMonth(month, facts) {
  const { member, company } = facts;
  const dateOf = (time) => dateAt(time, workplaceAt(time, member, company).timeZone);
  const [joined, left] = [dateOf(member.joinedAt), member.leftAt && dateOf(member.leftAt)];
  const days = datesBetween(month, endOfMonth(month))
    .map((date) => describeDay(date, facts))
    .filter(
      ({ date, punches }) => punches.length > 0 || (date >= joined && (!left || date < left)),
    );

  const total = (figure) => [figure, days.reduce((sum, day) => sum + day[figure], 0)];
  return { days, totals: Object.fromEntries(Object.keys(FIGURES).map(total)) };
}

export function formatMinutes(minutes) {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [(hours > 0 || rest === 0) && `${hours} h`, rest > 0 && `${rest} min`]
    .filter(Boolean)
    .join(' ');
}
