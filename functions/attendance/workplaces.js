import { movedTo, withVersionEnded } from '@muster/domain/attendance/pastWorkplaces';
import { saveWorkplaceSchema, workplaceIdSchema } from '@muster/domain/attendance/schemas';
import { MAIN_WORKPLACE } from '@muster/domain/attendance/workplaces';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { orgAction } from '../admin/orgAction.js';
import { checkMovedCount, fetchActiveMembers, writeMember } from '../directory/members.js';
import { fetchRow, fetchRows, stored } from '../platform/database.js';

/** Makes `memberIds` the people of a workplace. Whoever is no longer among them goes to the main one. */
async function staff({ transaction, company }, workplaceId, memberIds, now) {
  const before = await fetchRows(
    company.collection('members').where('workplaceId', '==', workplaceId),
    transaction,
  );
  const arrivingIds = new Set(memberIds);
  const leaving = before.filter(({ id }) => !arrivingIds.delete(id));
  checkMovedCount(arrivingIds.size + leaving.length);
  const arriving = await fetchActiveMembers(company, [...arrivingIds], {
    field: 'memberIds',
    transaction,
  });

  const move = (member, id) =>
    writeMember(transaction, company, member.id, movedTo(id, member, now));
  for (const member of arriving) move(member, workplaceId);
  for (const member of leaving) move(member, null);
}

export const saveWorkplace = orgAction(saveWorkplaceSchema, async (context) => {
  const { company, transaction, log } = context;
  const { workplaceId, memberIds, ...workplace } = context.input;
  const now = Date.now();
  const before = await fetchRow(company, transaction);
  const pastWorkplaces = withVersionEnded(before, workplaceId, workplace, now);

  if (workplaceId === MAIN_WORKPLACE) {
    transaction.update(company, stored({ ...workplace, pastWorkplaces }));
  } else {
    const workplaces = { ...before.workplaces, [workplaceId]: workplace };
    if (Object.keys(workplaces).length >= LIMITS.workplaces)
      throw new Refusal(`A company can have ${LIMITS.workplaces} workplaces.`);
    await staff(context, workplaceId, memberIds, now);
    transaction.update(company, stored({ workplaces, pastWorkplaces }));
  }
  log(`Saved the workplace ${workplace.officeName}`);
});

export const deleteWorkplace = orgAction(workplaceIdSchema, async (context) => {
  const { company, transaction, log } = context;
  const { workplaceId } = context.input;
  const now = Date.now();
  const before = await fetchRow(company, transaction);
  const { [workplaceId]: deleted, ...workplaces } = before.workplaces;
  if (!deleted?.officeName) return;

  await staff(context, workplaceId, [], now);
  const pastWorkplaces = withVersionEnded(before, workplaceId, null, now);
  transaction.update(company, stored({ workplaces, pastWorkplaces }));
  log(`Deleted the workplace ${deleted.officeName}`);
});
