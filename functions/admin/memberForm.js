import { checkHasContact, readContact } from '@muster/domain/admin/schemas';
import { editableFields, namesOf } from '@muster/domain/directory/memberChanges';
import { workplaceNamed, workplacesOf } from '@muster/domain/directory/workplaces';
import { resolveEdit } from '@muster/domain/edits';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { fetchDepartment } from '../directory/departments.js';
import { activeMembersOf, fetchContactHolders } from '../directory/members.js';
import { prepareNewManager } from '../directory/reportingLines.js';
import { fetchRow, fetchRows } from '../platform/database.js';
import { checkChainStays, checkMayChange } from './peopleDuty.js';

/** Null names the main one. Refuses one that has been deleted. */
export function existingWorkplace(id, settings) {
  if (id === null || Object.hasOwn(settings.workplaces, id)) return workplaceNamed(id, settings);
  throw new Refusal(t('This workplace has been deleted.'), { field: 'workplaceId' });
}

async function checkNumberIsFree({ company, transaction }, staffNumber) {
  if (!staffNumber) return;
  const holders = activeMembersOf(company).where('staffNumber', '==', staffNumber);
  const [other] = await fetchRows(holders, transaction);
  if (other)
    throw new Refusal(t('{name} already has this staff number.', { name: other.name }), {
      field: 'staffNumber',
    });
}

/** The workplaces that a member's Rota duty names, without any that have been deleted. */
function readRotaDuty({ duties, rotaWorkplaceIds: chosenIds }, workplaces) {
  if (!duties.includes('rota')) return { rotaWorkplaceIds: [] };
  const rotaWorkplaceIds = chosenIds.filter((id) => workplaces.some((each) => each.id === id));
  if (rotaWorkplaceIds.length > 0) return { rotaWorkplaceIds };
  throw new Refusal(t('Choose the workplaces whose rota they plan.'), {
    field: 'rotaWorkplaceIds',
  });
}

/** Checks the member form against the company. Resolves to the record as it would be, and more. */
export async function checkForm(context, before) {
  const { company, transaction } = context;
  const { memberId, seen, ...changes } = context.input;
  const typed = { ...editableFields(before), ...resolveEdit(before, { changes, seen }) };
  const settings = await fetchRow(company, transaction);
  const workplaces = workplacesOf(settings);
  checkHasContact(typed);
  const contacts = {
    email: readContact('email', typed.email),
    phone: readContact('phone', typed.phone, settings.country),
  };
  const changesDuties = 'duties' in changes || 'rotaWorkplaceIds' in changes;
  const after = { ...typed, ...contacts, ...(changesDuties && readRotaDuty(typed, workplaces)) };
  checkMayChange(context, before, after);
  if (after.workplaceId !== before.workplaceId) existingWorkplace(after.workplaceId, settings);

  const holders = await fetchContactHolders(company, contacts, transaction);
  const other = holders.find(({ id }) => id !== memberId);
  if (other)
    throw new Refusal(
      t(
        '{kind, select, email {{name} already has this email.} other {{name} already has this phone.}}',
        { kind: other.kind, name: other.name },
      ),
      { field: other.kind },
    );
  if (typed.staffNumber !== before.staffNumber) await checkNumberIsFree(context, typed.staffNumber);

  const field = 'departmentId';
  const department = await fetchDepartment(company, typed.departmentId, { field, transaction });
  const line = await prepareNewManager(context, [before], typed.managerId);
  await checkChainStays(context, [before], line.managers);
  const names = namesOf([department, ...workplaces, ...line.managers].filter(Boolean));
  return { after, names, ...line };
}
