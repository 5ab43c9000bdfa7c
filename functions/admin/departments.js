import {
  departmentIdSchema,
  departmentPlaceSchema,
  departmentSchema,
} from '@muster/domain/admin/schemas';
import { audienceKey } from '@muster/domain/directory/audience';
import {
  DEEPEST_DEPARTMENT,
  MOST_DEPARTMENTS,
  nextOrder,
  outlineDepartments,
} from '@muster/domain/directory/departments';
import { resolveEdit } from '@muster/domain/edits';
import { Refusal } from '@muster/domain/refusal';
import { hasRole } from '@muster/domain/roles';
import { fold } from '@muster/domain/text';
import { msg, t } from '@muster/domain/words';
import { fetchAudienceIds } from '../directory/audiences.js';
import { fetchDepartment, fetchDepartments, writeDepartment } from '../directory/departments.js';
import { activeMembersOf, checkMovedCount, writeMember } from '../directory/members.js';
import { markMoved } from '../directory/placements.js';
import { denied } from '../platform/callable.js';
import { fetchRow, fetchRows } from '../platform/database.js';
import { wholeOrEdit } from '../platform/edits.js';
import { checkMayChange, peopleAction } from './peopleDuty.js';

/** Refuses unless the departments, as they would be, form a tree in which each path is unique. */
function checkTree(departments) {
  if (departments.length > MOST_DEPARTMENTS) {
    throw new Refusal(
      t('A company can have at most {most, number} departments.', { most: MOST_DEPARTMENTS }),
    );
  }
  const outline = outlineDepartments(departments);
  // A loop cannot be reached from the top.
  if (outline.length < departments.length) {
    throw new Refusal(t('A department cannot be inside itself.'), { field: 'parentId' });
  }

  const paths = new Set();
  for (const { path, depth } of outline) {
    if (depth >= DEEPEST_DEPARTMENT) {
      throw new Refusal(t('Departments can have {most} levels.', { most: DEEPEST_DEPARTMENT }), {
        field: 'parentId',
      });
    }
    if (paths.has(fold(path))) {
      throw new Refusal(t('There would be two departments called {path}.', { path }), {
        field: 'name',
      });
    }
    paths.add(fold(path));
  }
}

/** The departments above everyone in or below this one are changing. It is the last read. */
async function markAllMoved({ caller, company, transaction }, id) {
  const memberIds = await fetchAudienceIds(company, [audienceKey('department', id)], {
    transaction,
  });
  checkMovedCount(memberIds.length);
  if (memberIds.includes(caller.id) && !hasRole(caller, 'admin'))
    throw denied(t('Only an admin can move or delete a department that you are in.'));
  for (const memberId of memberIds) markMoved(transaction, company, memberId);
}

const saveSchema = wholeOrEdit(departmentSchema, ['departmentId']);

/** Adds, renames or moves. */
export const saveDepartment = peopleAction(saveSchema, async (context) => {
  const { company, transaction, log } = context;
  const { departmentId: id, seen, ...changes } = context.input;
  const departments = await fetchDepartments(company, transaction);
  const before = departments.find((department) => department.id === id);
  const isGone =
    !before && (seen || (await fetchRow(company.collection('departments').doc(id), transaction)));
  if (isGone) throw new Refusal(t('This department has been deleted.'));

  const { name, parentId } = { ...before, ...resolveEdit(before ?? {}, { changes, seen }) };
  const parent = await fetchDepartment(company, parentId, { field: 'parentId', transaction });
  const isPlaced = before?.parentId === parentId;
  if (isPlaced && before.name === name) return;

  const fields = { name, parentId, order: isPlaced ? before.order : nextOrder(departments) };
  checkTree([...departments.filter((department) => department !== before), { id, ...fields }]);
  if (before && !isPlaced) await markAllMoved(context, id);
  writeDepartment(transaction, company, id, { ...fields, deleted: false });

  if (!before) return log(msg('Added the department {name}', { name }));
  if (before.name !== name)
    log(msg('Renamed the department {before} to {name}', { before: before.name, name }));
  if (!isPlaced)
    log(
      parent
        ? msg('Moved the department {name} to {parent}', { name, parent: parent.path })
        : msg('Moved the department {name} to the top level', { name }),
    );
});

/** Puts a department at `position` among those with the same parent. */
export const placeDepartment = peopleAction(departmentPlaceSchema, async (context) => {
  const { input, company, transaction, log } = context;
  const moved = await fetchDepartment(company, input.departmentId, { transaction });
  const siblings = outlineDepartments(await fetchDepartments(company, transaction))
    .filter(({ parentId }) => parentId === moved.parentId)
    .map(({ id }) => id);
  const placed = siblings.filter((id) => id !== moved.id).toSpliced(input.position, 0, moved.id);
  if (placed.indexOf(moved.id) === siblings.indexOf(moved.id)) return;

  placed.forEach((id, order) => writeDepartment(transaction, company, id, { order }));
  log(
    msg('Moved the department {name} to place {place}', {
      name: moved.name,
      place: placed.indexOf(moved.id) + 1,
    }),
  );
});

/** Its people and sub-departments move up a level. */
export const deleteDepartment = peopleAction(departmentIdSchema, async (context) => {
  const { input, company, transaction, log } = context;
  const departments = await fetchDepartments(company, transaction);
  const gone = departments.find(({ id }) => id === input.departmentId);
  if (!gone) return;

  const staff = activeMembersOf(company).where('departmentId', '==', gone.id);
  const members = await fetchRows(staff, transaction);
  const lift = { departmentId: gone.parentId };
  for (const member of members) checkMayChange(context, member, lift);
  const last = nextOrder(departments);
  const lifted = departments
    .filter(({ parentId }) => parentId === gone.id)
    .map(({ id, name, order }) => ({ id, name, parentId: gone.parentId, order: last + order }));
  const untouched = departments.filter(({ id, parentId }) => ![id, parentId].includes(gone.id));
  checkTree([...untouched, ...lifted]);

  await markAllMoved(context, gone.id);
  writeDepartment(transaction, company, gone.id, { deleted: true });
  for (const { id, ...fields } of lifted) writeDepartment(transaction, company, id, fields);
  for (const { id } of members) writeMember(transaction, company, id, lift);
  log(msg('Deleted the department {name}', { name: gone.name }));
});
