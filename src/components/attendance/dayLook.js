export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** The one word for a day, or null if nothing was expected and nothing happened. */
export function dayStatus(day) {
  if (day.flagged) return { label: 'Check', tone: 'red' };
  if (day.absent) return { label: 'Absent', tone: 'red' };
  if (day.late) return { label: 'Late', tone: 'amber' };
  if (day.early) return { label: 'Early', tone: 'amber' };
  if (day.leave) return { label: 'Leave', tone: 'violet' };
  if (day.trip) return { label: 'Trip', tone: 'indigo' };
  if (day.punches.length === 0) return null;
  return { label: day.shifts.length > 0 ? 'On time' : 'Worked', tone: 'green' };
}
