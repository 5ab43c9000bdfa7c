import { randomUUID } from 'node:crypto';
import { alertIdOf, newAlert, newTry } from '@muster/domain/alerts/records';
import { MAIN_WORKPLACE, workplaceNamed } from '@muster/domain/directory/workplaces';
import { HOUR } from '@muster/domain/time';
import { fetchRow } from '../../functions/platform/database.js';
import { judged, punchesOf } from './attendance.js';
import { storeAll } from './company.js';

/** The input that sends a chat's last message as urgent. */
export function urgentInput(chat, recipients, fields) {
  const message = chat.messages.at(-1);
  return {
    sendId: randomUUID(),
    conversationId: chat.id,
    messageId: message.id,
    channel: 'sms',
    text: message.body,
    recipientIds: recipients.map(({ id }) => id),
    ...fields,
  };
}

export const rollCallInput = (fields) => ({
  sendId: randomUUID(),
  workplaceId: MAIN_WORKPLACE,
  channel: 'sms',
  text: 'Fire drill. Meet at gate B.',
  ...fields,
});

/** Stores a clock-in, an hour ago, for each of these members. */
export async function clockIn(company, members, { workplaceId = MAIN_WORKPLACE, ...fields } = {}) {
  const workplace = workplaceNamed(workplaceId, await fetchRow(company.ref));
  const punches = judged([{ kind: 'in', at: Date.now() - HOUR, ...fields }], workplace);
  await storeAll(members.flatMap((member) => punchesOf(company, member, punches)));
}

/** Each of `alerts` is `{ to, ...fields }`, with a member as `to`. */
function storeSend(company, collection, send, alerts) {
  const id = randomUUID();
  return storeAll([
    [company.ref.collection(collection).doc(id), { ...send, recipientCount: alerts.length }],
    ...alerts.map(({ to, ...fields }) => [
      company.ref.collection('alerts').doc(alertIdOf(id, to.id)),
      newAlert(
        { id, ...send },
        {
          recipientId: to.id,
          status: 'delivered',
          awaitsConfirmation: !fields.confirmedAt && !send.endedAt,
          ...fields,
        },
      ),
    ]),
  ]);
}

/** Stores a past send of `message`. */
export function addUrgentSend(company, { message, channel, alerts }) {
  const { id: messageId, conversationId, senderId, body: text, sentAt: createdAt } = message;
  const send = { messageId, conversationId, senderId, text, createdAt, channel, mediaUrl: null };
  return storeSend(company, 'urgentSends', send, alerts);
}

/** Stores a roll-call at the main workplace. */
export function addRollCall(company, { from, alerts, ...fields }) {
  const { workplaceId, channel, text } = rollCallInput();
  const send = { senderId: from.id, workplaceId, channel, text, ...fields };
  return storeSend(company, 'rollCalls', send, alerts);
}

/** Alert fields for a member who ignored an SMS and then a call, so that their manager was told. */
export const ignoredBy = (member, sentAt) => ({
  to: member,
  channel: 'call',
  firstTry: { ...newTry('sms', sentAt), status: 'delivered' },
  toldId: member.managerId,
});
