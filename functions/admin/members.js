import {
  changedFields,
  describeFields,
  editableFields,
  namesOf,
} from '@muster/domain/directory/memberChanges';
import {
  memberSchema,
  moveMembersSchema,
  newMemberSchema,
  readContacts,
} from '@muster/domain/admin/schemas';
import {
  invitesAnotherContact,
  needsReissue,
  withContactsChanged,
} from '@muster/domain/directory/contactChanges';
import { nameList } from '@muster/domain/directory/names';
import { newMember } from '@muster/domain/directory/records';
import { workplacesOf } from '@muster/domain/directory/workplaces';
import { resolveEdit } from '@muster/domain/edits';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { fetchWithHistory } from '../directory/contactHistory.js';
import { fetchDepartment } from '../directory/departments.js';
import {
  activeMembersOf,
  checkRoomForOneMore,
  fetchActiveMembers,
  fetchContactHolders,
  fetchMember,
  writeMember,
} from '../directory/members.js';
import { fetchRow, fetchRows } from '../platform/database.js';
import { wholeOrEdit } from '../platform/edits.js';
import { isRepeat, requestMark } from '../platform/repeats.js';
import { orgAction } from '../directory/orgAction.js';
import { fetchIdsWithPrivateItems, reissue } from '../directory/reissue.js';
import { isLastAdmin, lastAdminRefusal } from '../directory/removal.js';
import { prepareNewManager } from '../directory/reportingLines.js';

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
async function checkForm(context, before) {
  const { company, transaction } = context;
  const { memberId, seen, ...changes } = context.input;
  const typed = { ...editableFields(before), ...resolveEdit(before, { changes, seen }) };
  const settings = await fetchRow(company, transaction);
  const workplaces = workplacesOf(settings);
  const contacts = readContacts(typed, settings.country);
  const rotaDuty = readRotaDuty(typed, workplaces);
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
  const names = namesOf([department, ...workplaces, ...line.managers].filter(Boolean));
  return { after: { ...typed, ...contacts, ...rotaDuty }, names, ...line };
}

const fetchSubject = ({ input, company, transaction }) =>
  fetchMember(company, input.memberId, transaction);

export const addMember = orgAction(newMemberSchema, async (context) => {
  const { input, company, transaction, log } = context;
  const { memberId, name } = input;
  if (isRepeat(await fetchSubject(context), context)) return { memberId };

  await checkRoomForOneMore(company);
  const blank = newMember({ id: memberId, name });
  const { after, names, updateChains } = await checkForm(context, blank);
  updateChains();
  writeMember(
    transaction,
    company,
    memberId,
    newMember({ companyId: company.id, ...after, ...requestMark(context) }),
  );
  log(
    msg('Added {name} ({details})', {
      name,
      details: describeFields(changedFields(blank, after), names),
    }),
  );
  return { memberId };
});

export const updateMember = orgAction(wholeOrEdit(memberSchema, ['memberId']), async (context) => {
  const { input, company, transaction, log } = context;
  const subject = await fetchSubject(context);
  if (subject?.replacedById) return { memberId: subject.replacedById };
  if (!subject?.active) throw new Refusal(t('This person is no longer in the company.'));
  const before = await fetchWithHistory(company, subject, transaction);
  if (input.role && input.role !== 'admin' && (await isLastAdmin(company, before, transaction))) {
    throw lastAdminRefusal('role');
  }

  const form = await checkForm(context, before);
  const changes = changedFields(before, form.after);
  const details = describeFields(changes, form.names);
  const hasPrivateItems =
    invitesAnotherContact(before, form.after) &&
    (await fetchIdsWithPrivateItems(company, [before.id], transaction)).length > 0;
  if (needsReissue(before, form.after, hasPrivateItems)) {
    const memberId = await reissue(context, before, form);
    log(msg('Invited {name} afresh ({details})', { name: before.name, details }));
    return { memberId };
  }

  if (details.length > 0 || before.declined) {
    form.updateChains();
    const reinvited = before.declined && { declined: false };
    const contactFields = withContactsChanged(before, form.after, hasPrivateItems);
    writeMember(transaction, company, before.id, { ...changes, ...contactFields, ...reinvited });
    log(
      details.length > 0
        ? msg('Changed {name} ({details})', { name: before.name, details })
        : msg('Invited {name} again', { name: before.name }),
    );
  }
  return { memberId: before.id };
});

export const moveMembers = orgAction(moveMembersSchema, async (context) => {
  const { company, transaction, log } = context;
  const { memberIds, ...change } = context.input;
  const [[field, targetId]] = Object.entries(change);
  const chosen = await fetchActiveMembers(company, [...new Set(memberIds)], { transaction });
  const members = chosen.filter((member) => member[field] !== targetId);
  if (members.length === 0) return;

  const names = nameList(members);
  if (field === 'managerId') {
    const { managers, updateChains } = await prepareNewManager(context, members, targetId);
    updateChains();
    log(
      managers[0]
        ? msg('Set the manager of {names} to {manager}', { names, manager: managers[0].name })
        : msg('Set the manager of {names} to nobody', { names }),
    );
  } else {
    const department = await fetchDepartment(company, targetId, { field, transaction });
    log(
      department
        ? msg('Moved {names} to {department}', { names, department: department.path })
        : msg('Moved {names} to no department', { names }),
    );
  }
  for (const { id } of members) writeMember(transaction, company, id, change);
});
