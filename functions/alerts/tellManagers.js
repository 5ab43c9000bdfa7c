import { ALERTS_PER_HOUR } from '@muster/domain/alerts/content';
import { NO_NEXT_STEP } from '@muster/domain/alerts/escalation';
import { triesOf } from '@muster/domain/alerts/records';
import { isRollCall, overseesRollCalls } from '@muster/domain/alerts/rollCall';
import { reasonWords } from '@muster/domain/dialStatus';
import { groupBy } from '@muster/domain/groupBy';
import { listOf } from '@muster/domain/text';
import { msg } from '@muster/domain/words';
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

/** Why nothing reached them, or null if something may have. */
function failureOf(alert) {
  const tries = triesOf(alert);
  if (!alert.awaitsConfirmation) return tries[0].reason;
  return tries.every(({ status }) => status === 'failed') ? alert.reason : null;
}

function askToCheck(team) {
  const [{ alert }] = team;
  const request =
    team.length === 1
      ? msg('Please check on them.')
      : msg('Please check on {names}.', { names: listOf(team.map(({ member }) => member.name)) });
  if (!alert.awaitsConfirmation)
    return msg('They already had {count} alerts in the last hour, so nothing was sent. {request}', {
      count: ALERTS_PER_HOUR,
      request,
    });
  const reason = reasonWords(failureOf(alert));
  return reason
    ? msg('No call or SMS reached them: {reason}. {request}', { reason, request })
    : request;
}

function titleOf(team, sender) {
  const [{ alert, member }] = team;
  const values = { count: team.length, name: member.name, sender: sender.name };
  if (isRollCall(alert))
    return msg(
      '{count, plural, =1 {{name} has not answered the roll-call} other {# people have not answered the roll-call}}',
      values,
    );
  return alert.awaitsConfirmation
    ? msg(
        '{count, plural, =1 {{name} has not confirmed an urgent alert from {sender}} other {# people have not confirmed an urgent alert from {sender}}}',
        values,
      )
    : msg(
        '{count, plural, =1 {{name} has not received an urgent alert from {sender}} other {# people have not received an urgent alert from {sender}}}',
        values,
      );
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
      kind: isRollCall(first.alert) ? 'rollCalls' : 'alerts',
      title: titleOf(team, sender),
      body: askToCheck(team),
    });
    for (const { alert } of team) {
      updateAlert(transaction, company, alert, { ...NO_NEXT_STEP, toldId: told.id });
    }
  }
  const teams = groupBy(silent, ({ member, alert }) =>
    [member.managerId, alert.awaitsConfirmation, failureOf(alert)].join(),
  );
  await Promise.all([...teams.values()].map(tellOf));
}
