import { isPlanned, placedBy } from '@muster/domain/attendance/schedule';
import { workplaceOf } from '@muster/domain/directory/workplaces';
import { groupBy } from '@muster/domain/groupBy';
import { noInput } from '@muster/domain/schema';
import { MINUTE } from '@muster/domain/time';
import { say, t } from '@muster/domain/words';
import { fetchDutiesAhead } from '../attendance/availability.js';
import { rotaAction } from './planners.js';

const DAYS_AHEAD = 120;

/** The caller's coming shifts. A day's events keep their ids, so importing a newer file updates them. */
export const calendarFile = rotaAction(noInput, async ({ caller, company, companyRow }) => {
  const { default: ical } = await import('ical-generator');
  const now = Date.now();
  const duties = await fetchDutiesAhead(company, caller, now, DAYS_AHEAD);
  const byDate = groupBy(duties.filter(isPlanned), ({ date }) => date);
  const events = [...byDate.values()].flatMap((shifts) =>
    shifts.map((shift, index) => ({
      id: `${caller.id}-${shift.date}-${index}@muster`,
      sequence: Math.floor(now / MINUTE),
      start: new Date(shift.startAt),
      end: new Date(shift.endAt),
      summary: say([shift.name || t('Shift'), companyRow.name]),
      location: workplaceOf(placedBy(shift, caller), companyRow).officeName,
    })),
  );
  const calendar = ical({ prodId: '//Muster//Shifts//EN', events });
  return {
    name: `${t('My shifts')}.ics`,
    mimeType: 'text/calendar',
    base64: Buffer.from(calendar.toString()).toString('base64'),
  };
});
