import { describeMonth } from '@muster/domain/attendance/days';
import { movedTo, withVersionEnded } from '@muster/domain/attendance/pastWorkplaces';
import { instantOf } from '@muster/domain/calendar';
import { newCompany, newMember } from '@muster/domain/directory/records';

const timeZone = 'America/Los_Angeles';
const ACME = newCompany({ timeZone, holidays: ['2027-03-02', '2027-12-24'] });
const EVE = newMember({ joinedAt: 0 });
const inMarch = (day, clock) => instantOf(`2027-03-0${day}`, clock, timeZone);

const changed = (company, at, changes) => ({
  ...company,
  ...changes,
  pastWorkplaces: withVersionEnded(company, 'main', changes, at),
});

/** The hours scheduled from Monday 1 March to the Saturday. */
function firstWeekOf(company, member = EVE) {
  const facts = {
    member,
    company,
    punches: [],
    corrections: [],
    absences: [],
    now: Date.UTC(2030, 0),
  };
  return describeMonth('2027-03-01', facts)
    .days.slice(0, 6)
    .map(({ scheduled }) => scheduled / 60);
}

test.each([
  ['17:29', [8.5, 0, 4, 4, 4, 4]],
  ['17:31', [8.5, 0, 8.5, 4, 4, 4]],
])('a change on Wednesday at %s leaves the shifts that had ended', (clock, hours) => {
  const changes = { workEnd: '13:00', workdays: [2, 3, 4, 5, 6], holidays: [] };
  expect(firstWeekOf(changed(ACME, inMarch(3, clock), changes))).toEqual(hours);
});

test('last night’s shift is settled at midnight', () => {
  const nights = newCompany({ timeZone, workStart: '22:00', workEnd: '06:00' });
  const days = changed(nights, inMarch(3, '02:00'), { workStart: '09:00', workEnd: '13:00' });
  expect(firstWeekOf(days)).toEqual([8, 8, 4, 4, 4, 0]);
});

test('each of several changes holds for its own days, with their holidays', () => {
  const second = changed(ACME, inMarch(2, '08:00'), { workEnd: '13:00' });
  const third = changed(second, inMarch(4, '08:00'), {
    workEnd: '11:00',
    holidays: ['2027-03-01'],
  });
  expect(firstWeekOf(third)).toEqual([8.5, 0, 4, 2, 2, 0]);
});

test('someone who moves away and back has each workplace’s days', () => {
  const company = { ...ACME, workplaces: { depot: newCompany({ timeZone, workEnd: '10:00' }) } };
  const away = { ...EVE, ...movedTo('depot', EVE, inMarch(2, '08:00')) };
  const back = { ...away, ...movedTo(null, away, inMarch(3, '12:00')) };
  expect(firstWeekOf(company, back)).toEqual([8.5, 1, 1, 8.5, 8.5, 0]);
});

test('a change that the past cannot tell from the present stores no version', () => {
  const holidays = ['2027-03-02', '2027-12-31'];
  expect(changed(ACME, inMarch(3, '12:00'), { holidays }).pastWorkplaces).toEqual({});
});
