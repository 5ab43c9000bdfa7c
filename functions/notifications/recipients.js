// A recipient is `{ id, settings, devices }`: all that a push needs to know of a member.
import { pick } from '@muster/domain/edits';
import { LIMITS } from '@muster/domain/limits';
import { chunk } from '@muster/domain/lists';
import { withDefaults } from '@muster/domain/notifications/settings';
import { database, timestamp } from '../platform/database.js';
import { fetchDevices } from './devices.js';
import { fetchBelowMembers } from './memberRows.js';

const ADDRESS_FIELDS = ['platform', 'token', 'apnsEnvironment', 'channelSet'];

async function fetchGroup(company, memberIds) {
  const [settings, devicesOf] = await Promise.all([
    fetchBelowMembers(company, memberIds, 'settings/notifications'),
    fetchDevices(company, memberIds),
  ]);
  return memberIds.map((id, index) => ({
    id,
    settings: withDefaults(settings[index]),
    devices: devicesOf(id).map((device) => pick(device, ADDRESS_FIELDS)),
  }));
}

export async function fetchRecipients(company, memberIds) {
  const groups = chunk(memberIds, LIMITS.idsPerQuery);
  return (await Promise.all(groups.map((group) => fetchGroup(company, group)))).flat();
}

/**
 * The members who, since that `time`, were edited or removed, or changed a setting, a phone or a mute.
 * Null if there may be more than `most`.
 */
export async function fetchChangedIds(company, time, most) {
  const since = timestamp(time);
  const stamped = (collection) =>
    database()
      .collectionGroup(collection)
      .where('companyId', '==', company.id)
      .where('pushChangedAt', '>', since);
  const queries = [
    company.collection('members').where('updatedAt', '>', since),
    stamped('settings'),
    stamped('chatStates'),
  ];
  const answers = await Promise.all(queries.map((query) => query.select().limit(most).get()));
  if (answers.some(({ size }) => size === most)) return null;
  // Each is at or below companies/{companyId}/members/{memberId}.
  return new Set(answers.flatMap(({ docs }) => docs.map(({ ref }) => ref.path.split('/')[3])));
}
