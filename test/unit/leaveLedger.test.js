import { addDays } from '@muster/domain/calendar';
import { newCompany, newMember } from '@muster/domain/directory/records';
import {
  allowanceIn,
  daysTakenBy,
  entriesIn,
  settledLedger,
  shortfallOf,
  totalDays,
} from '@muster/domain/requests/ledger';
import fc from 'fast-check';
import { between, property } from './support/properties';

const POLICY = { allowance: 24, carryOver: 5, lapsesOn: '03-31' };
const noon = (date) => Date.parse(`${date}T12:00Z`);

const companyWith = (policies) =>
  newCompany({
    timeZone: 'UTC',
    createdAt: noon('2026-01-10'),
    leaveTypes: { annual: { policies } },
  });
const whose = { member: newMember({ joinedAt: 0 }), company: companyWith({ 2026: POLICY }) };

const leaveOf = (startDate, endDate, schedule = whose) => ({
  id: startDate,
  leaveType: 'annual',
  taken: daysTakenBy({ startDate, endDate }, schedule),
});

const factsOn = (date, leave, more) => ({
  ...whose,
  now: noon(date),
  firstYear: 2026,
  leave,
  ...more,
});
const settle = (ledger, ...facts) => settledLedger(ledger?.entries ?? [], factsOn(...facts));
const sumOf = ({ entries }, year, kind) =>
  totalDays(entriesIn(year, 'annual', entries).filter((entry) => !kind || entry.kind === kind));

test.each([
  [{ startDate: '2026-07-01' }, 12],
  [{ startDate: '2026-07-02' }, 10],
  [{ joinedAt: noon('2026-07-01') }, 12],
  [{ joinedAt: noon('2026-01-20') }, 24],
  [{ leftAt: noon('2026-03-31') }, 6],
  [{ startDate: '2027-01-04' }, 0],
])('of 24 days a year, someone with %j gets %d', (fields, days) => {
  expect(allowanceIn(2026, POLICY, { ...whose, member: { ...whose.member, ...fields } })).toBe(
    days,
  );
});

test('a week is 3 days for someone who works Monday to Wednesday', () => {
  const slot = [{ start: '09:00', end: '17:00' }];
  const days = { 1: slot, 2: slot, 3: slot, 4: [], 5: [], 6: [], 7: [] };
  const member = { ...whose.member, patterns: [{ since: '2026-01-01', days }] };
  expect(totalDays(leaveOf('2026-06-01', '2026-06-07', { ...whose, member }).taken)).toBe(3);
});

test('leave over New Year takes each day from its own year, whenever it is approved', () => {
  const summer = leaveOf('2026-07-01', '2026-07-28');
  const both = [summer, leaveOf('2026-12-29', '2027-01-05')];
  const early = settle(settle(null, '2026-11-10', both), '2027-02-10', both);
  const before = settle(null, '2027-01-02', [summer]);
  const late = settle(before, '2027-02-10', both);

  expect(sumOf(before, 2027, 'carriedIn')).toBe(4);
  for (const ledger of [early, late])
    expect([
      sumOf(ledger, 2026, 'taken'),
      sumOf(ledger, 2027, 'carriedIn'),
      sumOf(ledger, 2027),
    ]).toEqual([-23, 1, 22]);
});

test('of 5 carried days, 3 are taken in February and 2 lapse after 31 March', () => {
  const leave = [leaveOf('2027-02-01', '2027-02-03')];
  const lastDay = settle(null, '2027-03-31', leave);
  expect([sumOf(lastDay, 2027), lastDay.lapsing]).toMatchObject([
    26,
    [{ days: 2, lastDate: '2027-03-31' }],
  ]);
  const after = settle(lastDay, '2027-04-01', leave);
  expect([sumOf(after, 2027, 'lapsed'), sumOf(after, 2027), after.lapsing]).toEqual([-2, 24, []]);
});

test.each([
  ['opening', -29, '2027-01-10', 0],
  ['adjustment', -3, '2027-03-31', 24],
  ['adjustment', 3, '2027-01-10', 27],
  ['adjustment', -3, '2027-04-01', 21],
])(
  'of 24 days and 5 that lapse, an %s of %d on %s leaves %d in April',
  (kind, days, date, left) => {
    const byHand = { leaveType: 'annual', year: 2027, kind, days, at: noon(date) };
    const entries = [...settle(null, date, []).entries, byHand];
    expect(sumOf(settle({ entries }, '2027-04-02', []), 2027)).toBe(left);
  },
);

test('days that will have lapsed cannot be booked for later, nor spent again in the year before', () => {
  const facts = factsOn('2027-01-10', []);
  expect(shortfallOf(leaveOf('2027-06-07', '2027-07-09'), [], facts)).toEqual({
    year: 2027,
    days: 1,
  });
  const winter = leaveOf('2027-02-01', '2027-03-11');
  expect(shortfallOf(winter, [], facts)).toBeNull();
  const lastYear = leaveOf('2026-06-01', '2026-06-26');
  expect(shortfallOf(lastYear, [], { ...facts, leave: [winter] })).toEqual({ year: 2027, days: 1 });
});

test('a debt is carried over whole, and a new allowance leaves the year before alone', () => {
  const company = companyWith({ 2026: POLICY, 2027: { ...POLICY, allowance: 30 } });
  const ledger = settle(null, '2027-05-01', [leaveOf('2026-06-01', '2026-07-17')], { company });
  expect([sumOf(ledger, 2026, 'allowance'), sumOf(ledger, 2026), sumOf(ledger, 2027)]).toEqual([
    24, 0, 19,
  ]);
});

const anyLeave = fc
  .tuple(between(0, 900), between(0, 20))
  .map(([start, length]) =>
    leaveOf(addDays('2026-01-01', start), addDays('2026-01-01', start + length)),
  );
const anyState = fc.tuple(
  between(0, 200),
  fc.uniqueArray(anyLeave, { selector: ({ id }) => id, maxLength: 4 }),
);

property(
  'whatever came before, a ledger keeps its entries and sums to what a fresh one does',
  fc.array(anyState, { minLength: 1, maxLength: 4 }),
  (states) => {
    let [ledger, date] = [{ entries: [] }, '2026-06-01'];
    for (const [wait, leave] of states) {
      date = addDays(date, wait);
      const next = settle(ledger, date, leave);
      expect(next.entries.slice(0, ledger.entries.length)).toEqual(ledger.entries);
      for (const year of [2026, 2027])
        expect(sumOf(next, year)).toBe(sumOf(settle(null, date, leave), year));
      ledger = next;
    }
  },
);
