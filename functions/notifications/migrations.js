import { itemOf } from '@muster/domain/notifications/kinds';
import { FieldValue } from 'firebase-admin/firestore';
import { fetchRow } from '../platform/database.js';
import { stampChange } from './devices.js';

const ASKS_TO_ACT = /(needs your approval|assigned you a task|is due soon|task was passed to you)$/;

/** The reminders of a mailbox that has been unlinked lose their senders and subjects. */
async function migrateReminder({ id, memberIds: [memberId] }, company, transaction) {
  const account = await fetchRow(company.collection('mailAccounts').doc(memberId), transaction);
  if (account) return { topic: `mail/${memberId}`, asksToAct: false };

  transaction.delete(company.collection(`members/${memberId}/notices`).doc(id));
  return { memberIds: [], title: FieldValue.delete(), body: FieldValue.delete() };
}

export default [
  {
    name: 'broadcasts-topic',
    collection: 'broadcasts',
    change(broadcast, { ref, transaction }) {
      const { topic, path, kind, title } = broadcast;
      if (topic || !title) return null;
      if (kind === 'mail') return migrateReminder(broadcast, ref.parent.parent, transaction);
      return { topic: itemOf(path), asksToAct: ASKS_TO_ACT.test(title) };
    },
  },
  {
    name: 'push-devices-environment',
    collection: 'pushDevices',
    change(device, { transaction }) {
      if (device.apnsEnvironment !== undefined) return null;
      stampChange(transaction, device);
      return { apnsEnvironment: device.platform === 'ios' ? 'production' : null, channelSet: 0 };
    },
  },
];
