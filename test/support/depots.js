import { newCompany } from '@muster/domain/directory/records';
import { writeMember } from '../../functions/directory/members.js';
import { followMovesNow } from '../../functions/directory/placements.js';
import { inBatch } from '../../functions/platform/database.js';
import { addAnnsCompany } from './organisation.js';

/** The admin Ann and Ben work at the head office, and Cat at North depot. `move(member, workplaceId)` moves one. */
export async function addDepots() {
  const north = newCompany({ officeName: 'North depot', timeZone: 'America/New_York' });
  const added = await addAnnsCompany(
    { ben: {}, cat: { workplaceId: 'north' } },
    { workplaces: { north } },
  );

  async function move({ id }, workplaceId) {
    await inBatch((batch) => writeMember(batch, added.company.ref, id, { workplaceId }));
    await followMovesNow(added.company.ref);
  }
  return { ...added, move };
}
