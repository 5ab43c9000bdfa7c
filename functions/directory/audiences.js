import { audienceWords, idsNamed, isInAudience } from '@muster/domain/directory/audience';
import { namesOf } from '@muster/domain/directory/memberChanges';
import { workplacesOf } from '@muster/domain/directory/workplaces';
import { LIMITS } from '@muster/domain/limits';
import { chunk } from '@muster/domain/lists';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { fetchIds, fetchRow, fetchRowsById } from '../platform/database.js';
import { fetchIdsUnder } from './chains.js';
import { fetchActiveMembers } from './members.js';
import { placementsOf } from './placements.js';

/**
 * The ids of everyone in an audience. With `most`, it stops reading soon after it has more than that.
 */
export async function fetchAudienceIds(company, audience, { most, transaction } = {}) {
  const ids = new Set();
  for (const keys of chunk(audience, LIMITS.idsPerQuery)) {
    const named = placementsOf(company).where('keys', 'array-contains-any', keys);
    for (const id of await fetchIds(most ? named.limit(most + 1) : named, transaction)) ids.add(id);
    if (ids.size > most) break;
  }
  return [...ids];
}

/** Those in an audience who report to a manager. */
export async function fetchAudienceIdsUnder(company, audience, managerId) {
  const placements = await fetchRowsById(
    placementsOf(company),
    await fetchIdsUnder(company, [managerId]),
  );
  return placements
    .filter((placement) => isInAudience(audience, placement?.keys ?? []))
    .map(({ id }) => id);
}

/** Refuses, beside `field`, an audience that names something that is gone. Resolves to it in words. */
export async function checkAudience(company, audience, { field = 'audience', transaction } = {}) {
  const named = (kind) => idsNamed(audience, kind);
  const [settings, departments, members] = await Promise.all([
    fetchRow(company, transaction),
    fetchRowsById(company.collection('departments'), named('department'), transaction),
    fetchActiveMembers(company, named('member'), { field, transaction }),
  ]);
  const workplaces = workplacesOf(settings);
  if (departments.some((department) => !department || department.deleted))
    throw new Refusal(t('That department no longer exists.'), { field });
  if (named('workplace').some((id) => !workplaces.some((workplace) => workplace.id === id)))
    throw new Refusal(t('This workplace has been deleted.'), { field });
  return audienceWords(audience, namesOf([...departments, ...workplaces, ...members]));
}
