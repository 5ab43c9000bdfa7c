// Two months of a small company, drawn by fast-check and lived through the server's own actions.
import { latestHourRules } from '@muster/domain/attendance/hourRules';
import { slotOf } from '@muster/domain/rota/slots';
import { randomUUID } from 'node:crypto';
import { accountOn } from '@muster/domain/attendance/account';
import { shiftOn } from '@muster/domain/attendance/shifts';
import { workplaceNamed, workplaceOf } from '@muster/domain/directory/workplaces';
import { addDays, clockAt, dateAt, instantOf, startOfMonth } from '@muster/domain/calendar';
import { Refusal } from '@muster/domain/refusal';
import { kindThatShortens } from '@muster/domain/requests/kinds';
import { validate } from '@muster/domain/schema';
import { MINUTE } from '@muster/domain/time';
import fc from 'fast-check';
import { OFFICE, punchInput, workplaceWith } from '../../dev/data/attendance.js';
import { addCompany } from '../../dev/data/company.js';
import { leaveOn } from '../../dev/data/office.js';
import { EARLY, LATE, NIGHT, ROTA } from '../../dev/data/rota.js';
import { fetchFacts } from '../../functions/attendance/facts.js';
import { saveHourRules } from '../../functions/attendance/hourRules.js';
import { punch } from '../../functions/attendance/punch.js';
import { fetchMember, writeMember } from '../../functions/directory/members.js';
import { fetchRow, fetchRows, inBatch, stored } from '../../functions/platform/database.js';
import { move } from '../../functions/requests/move.js';
import { submit } from '../../functions/requests/submit.js';
import { movedTo, withVersionEnded } from '@muster/domain/attendance/pastWorkplaces';
import { edit } from '../../functions/rota/drafts.js';
import { publish } from '../../functions/rota/publish.js';
import { savePattern } from '../../functions/rota/settings.js';

const STAFF = ['eve', 'joe', 'kim'];
const HOURS = [
  { workStart: '09:00', workEnd: '17:30' },
  { workStart: '06:00', workEnd: '14:00' },
  { workStart: '22:00', workEnd: '06:00' },
];
const WORKDAYS = [1, 2, 3, 4, 5, 6];
const DAY_PLANS = [
  [],
  [EARLY],
  [NIGHT],
  [{ ...LATE, workplaceId: 'depot' }],
  [slotOf({ start: '06:00', end: '10:00' }), slotOf({ start: '17:00', end: '21:00' })],
];

const pick = (items, luck) => items[luck % items.length];

/** Runs an action in this process, where the clock can be set. */
export const perform = ({ run, schema }, company, caller, input) =>
  run({ company: company.ref, caller, input: validate(schema, input) });

async function grant({ company, member }, details) {
  const requestId = randomUUID();
  await perform(submit, company, member, { requestId, writeId: requestId, ...details });
  await perform(move, company, company.people.ada, { requestId, status: 'approved' });
}

async function pickApproved({ company, member, luck }, kinds) {
  const own = company.ref.collection('requests').where('memberId', '==', member.id);
  const approved = (await fetchRows(own))
    .filter(({ kind, status }) => kinds.includes(kind) && status === 'approved')
    .sort((a, b) => b.history[0].at - a.history[0].at);
  if (approved.length === 0) throw new Refusal('There is none.');
  return pick(approved.slice(0, 2), luck);
}

async function correct(scene, { strikes, adds }) {
  const { company, member, luck, today } = scene;
  const date = addDays(today, -(luck % 2));
  const facts = await fetchFacts(company.ref, member, { startDate: date, endDate: date });
  const { punches, workplace } = accountOn(date, facts);
  if (strikes && punches.length === 0) throw new Refusal('There is no punch.');
  const { kind, at } = strikes ? pick(punches, luck) : { kind: pick(['in', 'in', 'out'], luck) };
  const usualAt = shiftOn(date, workplace)[kind === 'in' ? 'startAt' : 'endAt'];
  const fields = {
    date,
    struck: strikes ? { kind, at, clock: clockAt(at, workplace.timeZone) } : null,
    punchKind: adds ? kind : null,
    clock: clockAt(usualAt + ((luck % 41) - 20) * MINUTE, workplace.timeZone),
    reason: 'A slip',
  };
  await grant(scene, { kind: 'correction', fields });
}

async function changeWorkplace({ company, member }, changesOf) {
  const before = await fetchRow(company.ref);
  const { id } = workplaceOf(member, before);
  const changes = changesOf(workplaceNamed(id, before));
  const pastWorkplaces = withVersionEnded(before, id, changes, Date.now());
  const fields = id === 'main' ? changes : { workplaces: { [id]: changes } };
  await company.ref.set(stored({ ...fields, pastWorkplaces }), { merge: true });
}

const clock =
  (fields) =>
  ({ company, member }) =>
    perform(punch, company, member, punchInput(fields));

export const DEEDS = {
  clockIn: clock({ kind: 'in' }),
  clockOut: clock({ kind: 'out' }),
  takeBreak: clock({ kind: 'out', isBreak: true }),
  addPunch: (scene) => correct(scene, { adds: true }),
  replacePunch: (scene) => correct(scene, { adds: true, strikes: true }),
  strikePunch: (scene) => correct(scene, { strikes: true }),
  async cancelCorrection(scene) {
    const { id: requestId } = await pickApproved(scene, ['correction']);
    await perform(move, scene.company, scene.company.people.ada, {
      requestId,
      status: 'cancelled',
    });
  },
  takeLeave(scene) {
    const { today, luck } = scene;
    const endDate = addDays(today, luck % 3);
    const halves = pick([{}, {}, { endHalf: 'am' }, { endHalf: 'am' }, { startHalf: 'pm' }], luck);
    return grant(scene, leaveOn(addDays(today, -(luck % 2)), { endDate, ...halves }));
  },
  travel(scene) {
    const span = { startDate: scene.today, endDate: addDays(scene.today, scene.luck % 4) };
    return grant(scene, {
      kind: 'trip',
      fields: { ...span, destination: 'Albany', purpose: 'A fair' },
    });
  },
  async comeBackEarly(scene) {
    const { id: absenceId, kind, fields } = await pickApproved(scene, ['leave', 'trip']);
    const { endDate, endHalf = 'pm' } = fields;
    const part = {
      startDate: endDate,
      startHalf: pick(['am', endHalf], scene.luck),
      endDate,
      endHalf,
    };
    await grant(scene, { kind: kindThatShortens(kind), fields: { absenceId, ...part } });
  },
  changeHours: (scene) => changeWorkplace(scene, () => pick(HOURS, scene.luck)),
  declareHoliday: (scene) =>
    changeWorkplace(scene, ({ holidays }) => ({
      holidays: [...holidays, addDays(scene.today, scene.luck % 2)],
    })),
  async publishShifts({ company, member, today, luck }) {
    const dates = [-1, 0, 1, 2].map((days) => addDays(today, days));
    const days = dates.map((date, index) => [date, pick(DAY_PLANS, luck >> index)]);
    const asAda = (action, input) => perform(action, company, company.people.ada, input);
    await asAda(edit, { clientId: randomUUID(), edits: { [member.id]: Object.fromEntries(days) } });
    await asAda(publish, { rowIds: [member.id], weekStart: dates[0], withLater: true });
  },
  changePattern({ company, member, today, luck }) {
    const days = [1, 2, 3, 4, 5, 6, 7].map((day) => [day, pick(DAY_PLANS, luck >> day)]);
    return perform(savePattern, company, company.people.ada, {
      memberId: member.id,
      since: addDays(today, luck % 2),
      days: luck % 3 === 0 ? null : Object.fromEntries(days),
    });
  },
  changeRules: ({ company, today, luck }) =>
    perform(saveHourRules, company, company.people.ada, {
      ...latestHourRules({}),
      since: today,
      graceMinutes: luck % 20,
      breakAfter: pick([null, 120, 360], luck),
      dailyAfter: pick([null, 240], luck),
      weeklyAfter: pick([600, null, 900], luck),
      weekStartsOn: (luck % 7) + 1,
    }),
  changeSite({ company, member }) {
    const fields = movedTo(member.workplaceId ? null : 'depot', member, Date.now());
    return inBatch((batch) => writeMember(batch, company.ref, member.id, fields));
  },
};

const deedName = fc.oneof(
  fc.constantFrom('clockIn', 'clockOut'),
  fc.constantFrom(...Object.keys(DEEDS)),
);

export const drawnMonths = fc.noBias(
  fc.record({
    timeZone: fc.constantFrom('America/Los_Angeles', 'Europe/Berlin', 'Pacific/Kiritimati'),
    deeds: fc.array(
      fc.record({
        name: deedName,
        who: fc.constantFrom(...STAFF),
        day: fc.nat(5),
        minute: fc.nat(24 * 60 - 1),
        luck: fc.nat(9999),
      }),
      { minLength: 90, maxLength: 90 },
    ),
  }),
);

/**
 * Resolves to the company. Deeds crowd on a few days, so that they meet: around the end of the month
 * before last, and up to `endAt`. `afterDeed(company, name, who)` runs at the time of each one that is allowed.
 */
export async function liveThrough({ timeZone, deeds }, endAt, afterDeed) {
  const usual = { timeZone, workdays: WORKDAYS };
  const company = await addCompany(
    {
      ada: { role: 'admin' },
      ...Object.fromEntries(STAFF.map((key) => [key, { manager: 'ada' }])),
    },
    {
      ...OFFICE,
      ...ROTA,
      ...usual,
      workplaces: { depot: workplaceWith({ ...usual, ...HOURS[2] }) },
    },
  );
  const realNow = Date.now;
  const lastDate = dateAt(endAt, timeZone);
  const lastMonth = startOfMonth(addDays(startOfMonth(lastDate), -1));
  const dates = [lastMonth, lastDate].flatMap((date) =>
    [-2, -1, 0].map((days) => addDays(date, days)),
  );
  const timed = deeds
    .map((deed) => ({
      ...deed,
      at: instantOf(dates[deed.day], '00:00', timeZone) + deed.minute * MINUTE,
    }))
    .filter(({ at }) => at < endAt)
    .sort((a, b) => a.at - b.at);

  try {
    for (const { name, who, day, luck, at } of timed) {
      Date.now = () => at;
      const member = await fetchMember(company.ref, company.people[who].id);
      const isAllowed = await DEEDS[name]({ company, member, luck, today: dates[day] }).then(
        () => true,
        (error) => (error instanceof Refusal ? false : Promise.reject(error)),
      );
      if (isAllowed) await afterDeed?.(company, name, who);
    }
  } finally {
    Date.now = realNow;
  }
  return {
    company,
    staff: STAFF.map((key) => company.people[key]),
    months: [...new Set(dates.map(startOfMonth))],
  };
}
