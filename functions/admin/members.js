import {
  changedFields,
  describeFields,
  editableFields,
  namesOf,
} from '@muster/domain/admin/memberChanges';
import {
  memberSchema,
  moveMembersSchema,
  newMemberSchema,
  readContacts,
} from '@muster/domain/admin/schemas';
import { listNames } from '@muster/domain/directory/names';
import { invitesAnotherContact, keptOnReissue, newMember } from '@muster/domain/directory/records';
import { resolveEdit } from '@muster/domain/edits';
import { Refusal } from '@muster/domain/refusal';
import { addToChains, fetchIdsUnder, removeFromChains } from '../directory/chains.js';
import { fetchDepartment } from '../directory/departments.js';
import {
  checkRoomForOneMore,
  fetchActiveMembers,
  fetchContactHolders,
  fetchDirectReports,
  fetchMember,
  writeMember,
} from '../directory/members.js';
import { fetchRow } from '../platform/database.js';
import { wholeOrEdit } from '../platform/edits.js';
import { isRepeat, requestMark } from '../platform/repeats.js';
import { orgAction } from './orgAction.js';
import { fetchIdsWithPrivateItems, retireReissued } from './reissue.js';
import { isLastAdmin, lastAdminRefusal } from './removal.js';
import { prepareNewManager } from './reportingLines.js';

/** Checks the member form against the company. Resolves to the record as it would be, and more. */
async function checkForm(context, before) {
  const { company, transaction } = context;
  const { memberId, seen, ...changes } = context.input;
  const typed = { ...editableFields(before), ...resolveEdit(before, { changes, seen }) };
  const { country } = await fetchRow(company, transaction);
  const contacts = readContacts(typed, country);
  const holders = await fetchContactHolders(company, contacts, transaction);
  const other = holders.find(({ id }) => id !== memberId);
  if (other)
    throw new Refusal(`${other.name} already has this ${other.kind}.`, { field: other.kind });

  const field = 'departmentId';
  const department = await fetchDepartment(company, typed.departmentId, { field, transaction });
  const line = await prepareNewManager(context, [before], typed.managerId);
  const names = namesOf([department, ...line.managers].filter(Boolean));
  return { after: { ...typed, ...contacts }, names, ...line };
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
  log(`Added ${name} (${describeFields(changedFields(blank, after), names)})`);
  return { memberId };
});

/** Puts a new record in the place of `before`, and resolves to its id. */
async function reissue({ company, transaction }, before, { after, managers, updateChains }) {
  const reports = await fetchDirectReports(company, before.id, transaction);
  const idsUnder = await fetchIdsUnder(company, [before.id], transaction);
  const { id } = company.collection('members').doc();

  updateChains();
  removeFromChains(transaction, company, managers, [before.id]);
  addToChains(transaction, company, managers, [id]);
  addToChains(transaction, company, [{ id }], idsUnder);
  retireReissued(transaction, company, before.id, id);
  writeMember(
    transaction,
    company,
    id,
    newMember({ companyId: company.id, ...keptOnReissue(before), ...after }),
  );
  for (const report of reports) writeMember(transaction, company, report.id, { managerId: id });
  return id;
}

async function needsReissue({ company, transaction }, before, after) {
  if (!invitesAnotherContact(before, after)) return false;
  return (await fetchIdsWithPrivateItems(company, [before.id], transaction)).length > 0;
}

export const updateMember = orgAction(wholeOrEdit(memberSchema, ['memberId']), async (context) => {
  const { input, company, transaction, log } = context;
  const before = await fetchSubject(context);
  if (before?.replacedById) return { memberId: before.replacedById };
  if (!before?.active) throw new Refusal('This person is no longer in the company.');
  if (input.role && input.role !== 'admin' && (await isLastAdmin(company, before, transaction))) {
    throw lastAdminRefusal('role');
  }

  const form = await checkForm(context, before);
  const changes = changedFields(before, form.after);
  const details = describeFields(changes, form.names);
  if (await needsReissue(context, before, form.after)) {
    const memberId = await reissue(context, before, form);
    log(`Invited ${before.name} afresh (${details})`);
    return { memberId };
  }

  if (details || before.declined) {
    form.updateChains();
    const reinvited = before.declined && { declined: false };
    writeMember(transaction, company, before.id, { ...changes, ...reinvited });
    log(details ? `Changed ${before.name} (${details})` : `Invited ${before.name} again`);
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

  if (field === 'managerId') {
    const { managers, updateChains } = await prepareNewManager(context, members, targetId);
    updateChains();
    log(`Set the manager of ${listNames(members)} to ${managers[0]?.name ?? 'nobody'}`);
  } else {
    const department = await fetchDepartment(company, targetId, { field, transaction });
    log(`Moved ${listNames(members)} to ${department?.name ?? 'no department'}`);
  }
  for (const { id } of members) writeMember(transaction, company, id, change);
});
