import { randomUUID } from 'node:crypto';
import { METERS_PER_DEGREE } from '@muster/domain/attendance/geo';
import { recordPunch } from '@muster/domain/attendance/today';
import { trackDistance, TRACKS_KEPT_FOR } from '@muster/domain/attendance/track';
import { MAIN_WORKPLACE, workplaceNamed } from '@muster/domain/directory/workplaces';
import { startOfMonth } from '@muster/domain/calendar';
import { newCompany, newMember } from '@muster/domain/directory/records';
import { groupBy } from '@muster/domain/groupBy';
import { timecardWrite } from '../../functions/attendance/timecards.js';
import { recordOf } from './office.js';

/** Company fields that give the main workplace a location. */
export const OFFICE = { officeLat: 40.7, officeLng: -74.14 };

export const workplaceWith = (fields) =>
  workplaceNamed(
    MAIN_WORKPLACE,
    newCompany({ timeZone: 'America/New_York', ...OFFICE, ...fields }),
  );

/** A position so many metres north of the office, and roughly so many east. */
export const fromOffice = (north, east = 0) => ({
  lat: OFFICE.officeLat + north / METERS_PER_DEGREE,
  lng: OFFICE.officeLng + east / (0.76 * METERS_PER_DEGREE),
});

/** The input that saves the main workplace, or the one that `fields` name. */
export function workplaceInput(fields) {
  const { id: workplaceId, ...workplace } = workplaceWith();
  return { workplaceId, ...workplace, memberIds: [], ...fields };
}

/** The input that clocks in now, at the office. */
export const punchInput = (fields) => ({
  clientId: randomUUID(),
  kind: 'in',
  at: Date.now(),
  ...fromOffice(0),
  accuracyM: 10,
  note: '',
  ...fields,
});

/** Judges one member's `{ kind, at }` punches in order, as the server would. */
export function judged(punches, workplace, rota) {
  const facts = {
    member: newMember({ workplaceId: workplace.id, joinedAt: 0 }),
    company: newCompany({ workplaces: { [workplace.id]: workplace } }),
    rota,
    punches: [],
    corrections: [],
    absences: [],
  };
  for (const punch of punches) {
    const made = { ...fromOffice(20), accuracyM: 10, note: '', receivedAt: punch.at, ...punch };
    facts.punches.push(recordPunch(made, { ...facts, now: punch.at }));
  }
  return facts.punches;
}

/** Documents for `storeAll`, from `judged` punches: only what the timesheet reads. */
export const timecardsOf = (company, member, punches) =>
  [...groupBy(punches, ({ shiftDate }) => startOfMonth(shiftDate)).values()].map((ofMonth) =>
    timecardWrite(company.ref, member.id, ofMonth),
  );

/** Documents for `storeAll`, from `judged` punches. */
export const punchesOf = (company, member, punches) => [
  ...punches.map((punch) => recordOf(company, 'attendance', { ...punch, memberId: member.id })),
  ...timecardsOf(company, member, punches),
];

/** Documents for `storeAll`: a route, and then its `{ at, lat, lng }` points. */
export function routeOf(company, { id: memberId }, points, id) {
  const [startedAt, endedAt] = [points[0].at, points.at(-1).at];
  const shared = { memberId, expiresAt: startedAt + TRACKS_KEPT_FOR };
  const route = recordOf(company, 'routes', {
    id,
    ...shared,
    startedAt,
    endedAt,
    distanceM: trackDistance(points),
  });
  return [
    route,
    ...points.map((point) =>
      recordOf(company, 'trackPoints', { ...shared, ...point, sessionId: route[0].id }),
    ),
  ];
}

/** A winding way out of the office, with a point each `step` milliseconds. */
export const windingTrack = (startAt, length, step) =>
  Array.from({ length }, (_, index) => ({
    at: startAt + index * step,
    ...fromOffice(index * 18 + 420 * Math.sin(index / 14), index * 45 + 260 * Math.sin(index / 9)),
  }));
