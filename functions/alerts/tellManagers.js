import { NO_NEXT_STEP } from '@muster/domain/alerts/escalation';
import { isRollCall, overseesRollCalls } from '@muster/domain/alerts/rollCall';
import { groupBy } from '@muster/domain/groupBy';
import { formatCount } from '@muster/domain/text';
import { fetchAvailability } from '../attendance/availability.js';
import { fetchManagersAbove, fetchMember } from '../directory/members.js';
import { notify } from '../notifications/notify.js';
import { fetchRow } from '../platform/database.js';
import { updateAlert } from './store.js';

function pathFor(told, alert, companyRow) {
  const profile = `/people/${alert.recipientId}`;
  if (!isRollCall(alert)) return told.id === alert.senderId ? `/alerts/${alert.sendId}` : profile;
  const seesBoard = overseesRollCalls(told, alert.workplaceId, companyRow);
  return seesBoard ? `/roll-calls/${alert.sendId}` : profile;
}

// The alert's text stays out, since a manager may not be in its chat.
function describeSilence(team, sender) {
  const [{ alert, member }] = team;
  const isAlone = team.length === 1;
  const who = isAlone ? `${member.name} has` : `${formatCount(team.length)} people have`;
  const names = isAlone ? 'them' : team.map((person) => person.member.name).join(', ');
  const body = `Please check on ${names}.`;
  return isRollCall(alert)
    ? { kind: 'rollCalls', title: `${who} not answered the roll-call`, body }
    : { kind: 'alerts', title: `${who} not confirmed an urgent alert from ${sender.name}`, body };
}

/** Tells of these `{ alert, member }`: each one's nearest manager who is not on leave, else the sender. */
export async function tellManagers(transaction, company, silent, now) {
  if (silent.length === 0) return;
  const [availabilityOf, companyRow, sender] = await Promise.all([
    fetchAvailability(company, now),
    fetchRow(company),
    fetchMember(company, silent[0].alert.senderId),
  ]);

  async function tellOf(team) {
    const [first] = team;
    const managers = await fetchManagersAbove(company, first.member);
    const told = managers.find((manager) => availabilityOf(manager).kind !== 'leave') ?? sender;
    notify(transaction, {
      companyId: company.id,
      key: `silence/${first.alert.id}`,
      memberIds: [told.id],
      path: pathFor(told, first.alert, companyRow),
      ...describeSilence(team, sender),
    });
    for (const { alert } of team) {
      updateAlert(transaction, company, alert, { ...NO_NEXT_STEP, toldId: told.id });
    }
  }
  await Promise.all([...groupBy(silent, ({ member }) => member.managerId).values()].map(tellOf));
}
