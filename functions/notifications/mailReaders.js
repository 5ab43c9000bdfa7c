import { LIMITS } from '@muster/domain/limits';
import { chunk } from '@muster/domain/lists';
import { withDefaults } from '@muster/domain/notifications/settings';
import { t } from '@muster/domain/words';
import { linkTo } from '../delivery/links.js';
import { Mailer } from '../delivery/mailer.js';
import { fetchReach } from '../directory/reach.js';
import { fetchRowsById } from '../platform/database.js';
import { optionalSetting } from '../platform/settings.js';
import { fetchDevices } from './devices.js';
import { fetchBelowMembers } from './memberRows.js';

/** With no gateway, a registered phone gets no push either. */
export async function withoutPush(company, memberIds) {
  if (!optionalSetting('GATEWAY_URL')) return memberIds;
  const groups = chunk(memberIds, LIMITS.idsPerQuery).map(async (group) => {
    const devicesOf = await fetchDevices(company, group);
    return group.filter((memberId) => devicesOf(memberId).length === 0);
  });
  return (await Promise.all(groups)).flat();
}

/** Those whom only mail can reach, each as `{ id, userId, address, isTrusted, settings }`. */
export async function fetchMailReaders(company, memberIds) {
  const rows = await fetchRowsById(
    company.collection('members'),
    await withoutPush(company, memberIds),
  );
  const members = rows.filter((member) => member?.active && !member.declined);
  const ids = members.map(({ id }) => id);
  const [reach, settings] = await Promise.all([
    fetchReach(members, 'email'),
    fetchBelowMembers(company, ids, 'settings/notifications'),
  ]);
  return members
    .map(({ id, userId, language }, index) => ({
      id,
      userId,
      ...reach[index],
      settings: withDefaults({ ...(language && { locale: language }), ...settings[index] }),
    }))
    .filter(({ address }) => address);
}

/** Mails `entries`, each `{ title, body }` with a `path` or a `url`. An address that an admin typed learns none of them. */
export function mailEntries({ address, isTrusted }, { subject, entries, footer }) {
  const shown = isTrusted ? entries : [{ title: t('Something is waiting in Muster.'), path: '/' }];
  const paragraphs = shown.map(({ title, body, path, url = linkTo(path) }) =>
    [title, body, url].filter(Boolean).join('\n'),
  );
  const text = [...new Set(paragraphs), isTrusted && footer].filter(Boolean).join('\n\n');
  return Mailer.send(address, isTrusted ? subject : t('Something is waiting in Muster'), text);
}
