import { candidatesFor } from '@muster/domain/cover/candidates';
import { nextStepTimeOf } from '@muster/domain/cover/cover';
import { newCompany, newMember } from '@muster/domain/directory/records';
import { DAY, MINUTE } from '@muster/domain/time';
import { daysFrom, EARLY, ROTA } from '../../dev/data/rota';

test('cover goes to those with the fewest hours first, and to nobody who is busy, tired, away or then in overtime', () => {
  const hourRules = [
    { since: '2027-01-04', weeklyAfter: 40 * 60, weekStartsOn: 1, leastRest: 11 * 60 },
  ];
  const company = newCompany({ timeZone: 'UTC', ...ROTA, hourRules });
  const away = { kind: 'leave', startDate: '2027-01-16', endDate: '2027-01-16' };
  const weeks = {
    most: 'EEEE---',
    least: 'E------',
    overtime: 'EEEE--E',
    tired: '----L--',
    busy: '-----N-',
    away: '-------',
  };
  const rows = Object.entries(weeks).map(([id, letters]) => ({
    member: newMember({ id, joinedAt: 0 }),
    company,
    rota: daysFrom('2027-01-11', letters),
    draft: {},
    absences: id === 'away' ? [away] : [],
    now: Date.UTC(2027, 0, 16, 4, 50),
  }));
  expect(
    candidatesFor({ date: '2027-01-16', slot: EARLY }, rows).map(({ member, minutes }) => [
      member.id,
      minutes / 60,
    ]),
  ).toEqual([
    ['least', 15],
    ['most', 37.5],
  ]);
});

test('a no does not put off the text to the others', () => {
  const nextMinute = (round, minute) =>
    nextStepTimeOf({ startAt: DAY, round }, minute * MINUTE) / MINUTE;
  expect([0, 29, 30, 45].map((minute) => nextMinute({ at: 0 }, minute))).toEqual([30, 30, 60, 75]);
  expect(nextMinute(null, 5)).toBe(35);
});
