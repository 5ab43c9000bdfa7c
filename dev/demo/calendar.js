import { addDays, dateAt, instantOf, startOfWeek } from '@muster/domain/calendar';

// The demo company works in the developer's own time zone, and its history ends today.
export const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export const inDays = (days) => addDays(dateAt(Date.now(), timeZone), days);

/** A day counted from this week's Monday, which is 0. */
export const weekday = (days) => addDays(startOfWeek(inDays(0)), days);

export const timeOn = (date, clock) => instantOf(date, clock, timeZone);
