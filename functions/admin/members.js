import { memberUpdate } from '@muster/domain/admin/memberUpdate';
import { changedFields, describeFields } from '@muster/domain/directory/memberChanges';
import { memberSchema, moveMembersSchema, newMemberSchema } from '@muster/domain/admin/schemas';
import {
  invitesAnotherContact,
  needsReissue,
  withContactsChanged,
} from '@muster/domain/directory/contactChanges';
import { nameList } from '@muster/domain/directory/names';
import { newMember } from '@muster/domain/directory/records';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { fetchWithHistory } from '../directory/contactHistory.js';
import { fetchDepartment } from '../directory/departments.js';
import {
  checkRoomForOneMore,
  fetchActiveMembers,
  fetchMember,
  writeMember,
} from '../directory/members.js';
import { fetchRow } from '../platform/database.js';
import { wholeOrEdit } from '../platform/edits.js';
import { isRepeat, requestMark } from '../platform/repeats.js';
import { fetchIdsWithPrivateItems, reissue } from '../directory/reissue.js';
import { isLastAdmin, lastAdminRefusal } from '../directory/removal.js';
import { prepareNewManager } from '../directory/reportingLines.js';
import { checkForm, existingWorkplace } from './memberForm.js';
import { checkChainStays, checkMayChange, peopleAction } from './peopleDuty.js';

const fetchSubject = ({ input, company, transaction }) =>
  fetchMember(company, input.memberId, transaction);

export const addMember = peopleAction(newMemberSchema, async (context) => {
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

export const updateMember = peopleAction(
  wholeOrEdit(memberSchema, ['memberId']),
  async (context) => {
    const { input, company, transaction, log } = context;
    const subject = await fetchSubject(context);
    if (subject?.replacedById) return { memberId: subject.replacedById };
    if (!subject?.active) throw new Refusal(t('This person is no longer in the company.'));
    const before = await fetchWithHistory(company, subject, transaction);
    if (input.role && input.role !== 'admin' && (await isLastAdmin(company, before, transaction))) {
      throw lastAdminRefusal('role');
    }

    const form = await checkForm(context, before);
    const details = describeFields(changedFields(before, form.after), form.names);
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
      writeMember(transaction, company, before.id, {
        ...memberUpdate(before, form.after),
        ...contactFields,
        ...reinvited,
      });
      log(
        details.length > 0
          ? msg('Changed {name} ({details})', { name: before.name, details })
          : msg('Invited {name} again', { name: before.name }),
      );
    }
    return { memberId: before.id };
  },
);

/** Each checks where `members` are moved to, and resolves to the audit log's words for it. */
const MOVES = {
  async managerId(context, members, id, names) {
    const { managers, updateChains } = await prepareNewManager(context, members, id);
    await checkChainStays(context, members, managers);
    updateChains();
    return managers[0]
      ? msg('Set the manager of {names} to {manager}', { names, manager: managers[0].name })
      : msg('Set the manager of {names} to nobody', { names });
  },
  async departmentId({ company, transaction }, members, id, names) {
    const department = await fetchDepartment(company, id, { field: 'departmentId', transaction });
    return department
      ? msg('Moved {names} to {department}', { names, department: department.path })
      : msg('Moved {names} to no department', { names });
  },
  async workplaceId({ company, transaction }, members, id, names) {
    const { officeName } = existingWorkplace(id, await fetchRow(company, transaction));
    return msg('Moved {names} to the workplace {officeName}', { names, officeName });
  },
};

export const moveMembers = peopleAction(moveMembersSchema, async (context) => {
  const { company, transaction, log } = context;
  const { memberIds, ...change } = context.input;
  const [[field, targetId]] = Object.entries(change);
  const chosen = await fetchActiveMembers(company, [...new Set(memberIds)], { transaction });
  const members = chosen.filter((member) => member[field] !== targetId);
  if (members.length === 0) return;

  for (const member of members) checkMayChange(context, member, change);
  log(await MOVES[field](context, members, targetId, nameList(members)));
  for (const member of members)
    writeMember(transaction, company, member.id, memberUpdate(member, { ...member, ...change }));
});
