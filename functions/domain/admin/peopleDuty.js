// The People duty opens members and departments, and must never widen itself.
import { changedFields } from '../directory/memberChanges.js';
import { hasRole } from '../roles.js';
import { t } from '../words.js';

const RIGHTS = ['role', 'duties', 'rotaWorkplaceIds'];

/** Why `editor`, who is an admin or has the duty, cannot edit or remove `member`. Null if they can. */
export function obstacleToEditing(editor, member) {
  if (hasRole(editor, 'admin')) return null;
  if (member.id === editor.id) return t('Only an admin can change your own record.');
  return hasRole(member, 'admin')
    ? t('{name} is an admin, whose record only an admin can change.', { name: member.name })
    : null;
}

/** Why `editor` cannot make this change, as `{ message, field }`, or null. `before` is null for someone new. */
export function obstacleToChange(editor, before, after) {
  const changed = Object.keys(changedFields(before, after));
  if (hasRole(editor, 'admin') || changed.length === 0) return null;
  const message = before && obstacleToEditing(editor, before);
  if (message) return { message, field: null };

  if (RIGHTS.some((right) => changed.includes(right)))
    return { message: t('Only an admin can change roles and duties.'), field: null };
  const field = ['email', 'phone'].find((kind) => changed.includes(kind));
  return field && before && (hasRole(before, 'manager') || before.duties.length > 0)
    ? { message: t('Only an admin can change the contacts of someone with a role or duty.'), field }
    : null;
}

export const ownChainObstacle = () => ({
  message: t('Only an admin can put people under you.'),
  field: 'managerId',
});
