export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** The one word for a day, or null if nothing was expected and nothing happened. */
export function dayStatus(day) {
  if (day.absent) return { label: 'Absent', tone: 'red' };
  if (day.late) return { label: 'Late', tone: 'amber' };
  if (day.isIncomplete) return { label: 'Partial', tone: 'amber' };
  if (day.early) return { label: 'Early', tone: 'amber' };
  if (day.leave) return { label: 'Leave', tone: 'violet' };
  if (day.trip) return { label: 'Trip', tone: 'indigo' };
  return day.punches.length > 0 ? { label: 'On time', tone: 'green' } : null;
}
