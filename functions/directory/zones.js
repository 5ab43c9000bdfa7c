import { workplaceOf } from '@muster/domain/directory/workplaces';
import { groupBy } from '@muster/domain/groupBy';
import { fetchRowsById } from '../platform/database.js';

/** For work that repeats: these members by their workplace's time zone. The company's own is always there. */
export async function fetchByZone(company, settings, memberIds) {
  const members = await fetchRowsById(company.collection('members'), memberIds);
  const active = members.filter((member) => member?.active);
  return new Map([
    [settings.timeZone, []],
    ...groupBy(active, (member) => workplaceOf(member, settings).timeZone),
  ]);
}
