import { recordPunch } from '@muster/domain/attendance/today';
import { instantOf } from '@muster/domain/calendar';
import { newCompany, newMember } from '@muster/domain/directory/records';

const ZONE = 'America/New_York';
const HERE = { officeLat: 0, officeLng: 0, timeZone: ZONE };

export const slot = (start, end, more) => ({
  name: '',
  start,
  end,
  breakMinutes: 0,
  workplaceId: null,
  ...more,
});

/** The instant of 'date clock'. */
export const timeOf = (text) => instantOf(...text.split(' '), ZONE);

/** Each of `made` is 'kind date clock', where a kind may also be 'break'. */
export function factsWith({ rota, rules, member, company, made = [], absences = [], now } = {}) {
  const facts = {
    member: newMember({ id: 'eve', joinedAt: 0, ...member }),
    company: newCompany({
      ...HERE,
      workplaces: { west: newCompany({ ...HERE, officeLat: 1, timeZone: 'America/Chicago' }) },
      hourRules: rules && [{ since: '2000-01-01', graceMinutes: 0, weekStartsOn: 1, ...rules }],
      ...company,
    }),
    rota,
    punches: [],
    corrections: [],
    absences,
    now: now ? timeOf(now) : Date.UTC(2030, 0),
  };
  for (const [word, ...when] of made.map((text) => text.split(' '))) {
    const at = timeOf(when.join(' '));
    const kind = word === 'break' ? { kind: 'out', isBreak: true } : { kind: word };
    facts.punches.push(recordPunch({ lat: 0, lng: 0, ...kind, at, receivedAt: at }, facts));
  }
  return facts;
}
