import { shiftsOn } from '@muster/domain/attendance/schedule';
import { dateAt, datesBetween } from '@muster/domain/calendar';
import { absencesOf } from '@muster/domain/attendance/absences';
import { MINUTE } from '@muster/domain/time';
import { publishAbsence } from '../../../functions/attendance/away.js';
import { writeMember } from '../../../functions/directory/members.js';
import { followMovesNow } from '../../../functions/directory/placements.js';
import { database, fetchRow, fetchRows } from '../../../functions/platform/database.js';
import {
  fromOffice,
  judged,
  OFFICE,
  punchesOf,
  routeOf,
  windingTrack,
  workplaceWith,
} from '../../data/attendance.js';
import { storeAll } from '../../data/company.js';
import { requestOf } from '../../data/office.js';
import { inDays, timeOn, timeZone } from '../calendar.js';
import { DEPOT_ROTAS } from '../depot.js';

const OTHER_WORKPLACES = {
  depot: { staff: Object.keys(DEPOT_ROTAS), officeName: 'North depot', expectsReports: false },
  field: {
    staff: ['omar', 'francois', 'lucy', 'ravi', 'tessa', 'diego'],
    officeName: 'Field sales',
    radiusM: null,
  },
};

/** Most shifts are ordinary. `luck`, from 0 to 99, makes a few late, long, missed, left open or begun elsewhere. */
function punchesIn({ startAt, endAt }, luck) {
  if (luck === 0) return [];
  const elsewhere = luck === 1 && { ...fromOffice(2400), note: 'Starting at the Bayside depot.' };
  const arrival = luck > 92 ? luck - 86 : -2 - (luck % 7);
  return [
    { kind: 'in', at: startAt + arrival * MINUTE, ...elsewhere },
    { kind: 'out', at: endAt + (luck % 29 === 3 ? 150 : luck % 9) * MINUTE },
  ].filter(({ at, kind }) => at < Date.now() && (luck !== 2 || kind === 'in'));
}

/** Moves the last of a member's clock-outs to the late evening, and returns their request to mend it. */
function forgetClockOut(company, member, punches) {
  const punch = punches.findLast(
    ({ kind, at }) => kind === 'out' && at < timeOn(inDays(0), '00:00'),
  );
  const date = dateAt(punch.at, timeZone);
  punch.at = timeOn(date, '22:10');
  const fields = {
    date,
    struck: { ...punch, clock: '22:10' },
    punchKind: 'out',
    clock: '17:35',
    reason: 'I only remembered to clock out when I came back for my keys.',
  };
  return requestOf(company, { from: member, timeZone, kind: 'correction', fields });
}

export default async function seedAttendance(company) {
  const approved = await fetchRows(
    company.ref.collection('requests').where('status', '==', 'approved'),
  );
  const batch = database().batch().update(company.ref, OFFICE);
  for (const { request } of absencesOf(approved)) publishAbsence(batch, company.ref, request);

  const workplaceByKey = {};
  for (const [workplaceId, { staff, ...fields }] of Object.entries(OTHER_WORKPLACES)) {
    const { id, ...workplace } = workplaceWith({ timeZone, ...fields });
    batch.update(company.ref, `workplaces.${workplaceId}`, workplace);
    for (const key of staff) {
      workplaceByKey[key] = { ...workplace, id: workplaceId };
      writeMember(batch, company.ref, company.people[key].id, { workplaceId });
    }
  }
  await batch.commit();
  await followMovesNow(company.ref);

  const companyRow = await fetchRow(company.ref);
  const punches = Object.entries(company.people).flatMap(([key, member], person) => {
    const workplace = workplaceByKey[key] ?? workplaceWith({ timeZone });
    const schedule = {
      member: { ...member, workplaceId: workplace.id },
      company: companyRow,
      rota: DEPOT_ROTAS[key],
    };
    const isAway = (date) =>
      approved.some(
        ({ memberId, fields }) =>
          memberId === member.id && fields.startDate <= date && date <= fields.endDate,
      );
    const made = datesBetween(inDays(-35), inDays(0))
      .filter((date) => !isAway(date))
      .flatMap((date) => shiftsOn(date, schedule))
      .flatMap((shift, day) => punchesIn(shift, (person * 37 + day * 61 + 11) % 100));
    const asked = key === 'priya' ? [forgetClockOut(company, member, made)] : [];
    return [...punchesOf(company, member, judged(made, workplace, schedule.rota)), ...asked];
  });
  await storeAll([
    ...punches,
    ...routeOf(company, company.people.dana, windingTrack(timeOn(inDays(-2), '10:15'), 90, MINUTE)),
  ]);
}
