import { saveWorkplaceSchema, workplaceIdSchema } from '@muster/domain/attendance/schemas';
import { MAIN_WORKPLACE } from '@muster/domain/attendance/workplaces';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { orgAction } from '../admin/orgAction.js';
import { fetchActiveMembers, writeMember } from '../directory/members.js';
import { fetchRow, fetchRows } from '../platform/database.js';

/** Makes `memberIds` the people of a workplace. Whoever is no longer among them goes to the main one. */
async function staff(transaction, company, workplaceId, memberIds) {
  const before = await fetchRows(
    company.collection('members').where('workplaceId', '==', workplaceId).select(),
    transaction,
  );
  const arriving = new Set(memberIds);
  const leaving = before.filter(({ id }) => !arriving.delete(id));
  await fetchActiveMembers(company, [...arriving], { field: 'memberIds', transaction });

  for (const id of arriving) writeMember(transaction, company, id, { workplaceId });
  for (const { id } of leaving) writeMember(transaction, company, id, { workplaceId: null });
}

export const saveWorkplace = orgAction(
  saveWorkplaceSchema,
  async ({ input, company, transaction, log }) => {
    const { workplaceId, memberIds, ...workplace } = input;
    if (workplaceId === MAIN_WORKPLACE) {
      transaction.update(company, workplace);
    } else {
      const workplaces = {
        ...(await fetchRow(company, transaction)).workplaces,
        [workplaceId]: workplace,
      };
      if (Object.keys(workplaces).length >= LIMITS.workplaces)
        throw new Refusal(`A company can have ${LIMITS.workplaces} workplaces.`);
      await staff(transaction, company, workplaceId, memberIds);
      transaction.update(company, { workplaces });
    }
    log(`Saved the workplace ${workplace.officeName}`);
  },
);

export const deleteWorkplace = orgAction(
  workplaceIdSchema,
  async ({ input, company, transaction, log }) => {
    const { [input.workplaceId]: deleted, ...workplaces } = (await fetchRow(company, transaction))
      .workplaces;
    if (!deleted?.officeName) return;
    await staff(transaction, company, input.workplaceId, []);
    transaction.update(company, { workplaces });
    log(`Deleted the workplace ${deleted.officeName}`);
  },
);
