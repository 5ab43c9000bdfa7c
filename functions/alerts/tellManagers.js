import { NO_NEXT_STEP } from '@muster/domain/alerts/escalation';
import { triesOf } from '@muster/domain/alerts/records';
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

/** What a manager should know besides the silence: that the person may never have heard. */
function describeFailure(alert) {
  const tries = triesOf(alert);
  if (!alert.awaitsConfirmation) return `They ${tries[0].reason}, so nothing was sent. `;
  const hasFailed = tries.every(({ status }) => status === 'failed');
  return hasFailed ? `No call or SMS reached them: ${alert.reason}. ` : '';
}

// The alert's text stays out, since a manager may not be in its chat.
function describeSilence(team, sender) {
  const [{ alert, member }] = team;
  const isAlone = team.length === 1;
  const who = isAlone ? `${member.name} has` : `${formatCount(team.length)} people have`;
  const names = isAlone ? 'them' : team.map((person) => person.member.name).join(', ');
  const body = `${describeFailure(alert)}Please check on ${names}.`;
  if (isRollCall(alert))
    return { kind: 'rollCalls', title: `${who} not answered the roll-call`, body };

  const verb = alert.awaitsConfirmation ? 'confirmed' : 'received';
  return { kind: 'alerts', title: `${who} not ${verb} an urgent alert from ${sender.name}`, body };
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
  const teams = groupBy(silent, ({ member, alert }) => member.managerId + describeFailure(alert));
  await Promise.all([...teams.values()].map(tellOf));
}
