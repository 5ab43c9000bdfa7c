import {
  movedTo,
  obstacleToHolidays,
  withVersionEnded,
} from '@muster/domain/attendance/pastWorkplaces';
import { saveWorkplaceSchema, workplaceIdSchema } from '@muster/domain/attendance/schemas';
import { MAIN_WORKPLACE, workplaceNamed, workplacesOf } from '@muster/domain/directory/workplaces';
import { resolveEdit } from '@muster/domain/edits';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { validate } from '@muster/domain/schema';
import { msg, t } from '@muster/domain/words';
import { orgAction } from '../directory/orgAction.js';
import { checkMovedCount, fetchActiveMembers, writeMember } from '../directory/members.js';
import { askAreas } from '../platform/areas.js';
import { fetchRow, fetchRows, stored } from '../platform/database.js';
import { wholeOrEdit } from '../platform/edits.js';

const fetchStaff = ({ company, transaction }, workplaceId) =>
  fetchRows(company.collection('members').where('workplaceId', '==', workplaceId), transaction);

/** Makes `memberIds` the people of a workplace. Whoever is no longer among them goes to the main one. */
async function staff({ transaction, company }, { workplaceId, before, memberIds, now }) {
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

/** The whole workplace as an edit leaves it. It is checked again, as its fields depend on each other. */
function withEdit({ seen, ...changes }, companyRow, people) {
  if (!seen) return changes;
  const { id, ...workplace } =
    workplacesOf(companyRow).find((other) => other.id === changes.workplaceId) ?? {};
  if (!id) throw new Refusal(t('This workplace has been deleted.'));

  const memberIds = people.filter(({ active }) => active).map((member) => member.id);
  const before = { ...workplace, memberIds };
  return validate(saveWorkplaceSchema, { ...before, ...resolveEdit(before, { changes, seen }) });
}

const saveSchema = wholeOrEdit(saveWorkplaceSchema, ['workplaceId']);

export const saveWorkplace = orgAction(saveSchema, async (context) => {
  const { input, company, transaction, log } = context;
  const now = Date.now();
  const before = await fetchRow(company, transaction);
  const people = await fetchStaff(context, input.workplaceId);
  const { workplaceId, memberIds, ...workplace } = withEdit(input, before, people);
  const obstacle = obstacleToHolidays(workplace.holidays, workplaceNamed(workplaceId, before), now);
  if (obstacle) throw new Refusal(obstacle, { field: 'holidays' });
  const pastWorkplaces = withVersionEnded(before, workplaceId, workplace, now);

  if (workplaceId === MAIN_WORKPLACE) {
    transaction.update(company, stored({ ...workplace, pastWorkplaces }));
    await askAreas('onCompanyChange', transaction, company, { before, after: workplace });
  } else {
    const workplaces = { ...before.workplaces, [workplaceId]: workplace };
    if (Object.keys(workplaces).length >= LIMITS.workplaces)
      throw new Refusal(t('A company can have {most} workplaces.', { most: LIMITS.workplaces }));
    await staff(context, { workplaceId, before: people, memberIds, now });
    transaction.update(company, stored({ workplaces, pastWorkplaces }));
  }
  log(msg('Saved the workplace {officeName}', { officeName: workplace.officeName }));
});

export const deleteWorkplace = orgAction(workplaceIdSchema, async (context) => {
  const { company, transaction, log } = context;
  const { workplaceId } = context.input;
  const now = Date.now();
  const before = await fetchRow(company, transaction);
  const { [workplaceId]: deleted, ...workplaces } = before.workplaces;
  if (!deleted?.officeName) return;

  const people = await fetchStaff(context, workplaceId);
  await staff(context, { workplaceId, before: people, memberIds: [], now });
  const pastWorkplaces = withVersionEnded(before, workplaceId, null, now);
  transaction.update(company, stored({ workplaces, pastWorkplaces }));
  log(msg('Deleted the workplace {officeName}', { officeName: deleted.officeName }));
});
