import { obstacleToChange, ownChainObstacle } from '@muster/domain/admin/peopleDuty';
import { hasRole } from '@muster/domain/roles';
import { fetchIdsUnder } from '../directory/chains.js';
import { orgAction } from '../directory/orgAction.js';
import { denied } from '../platform/callable.js';

/** An `orgAction` that the People duty opens too. It must hold its holder to these checks. */
export const peopleAction = (schema, change) => orgAction(schema, change, { who: 'people' });

const refuse = ({ message, field }) => denied(message, field);

export function checkMayChange({ caller }, before, changes) {
  const obstacle = obstacleToChange(caller, before, { ...before, ...changes });
  if (obstacle) throw refuse(obstacle);
}

/** Refuses to give `members` these `managers`, if that puts anyone new under the caller. */
export async function checkChainStays({ caller, company, transaction }, members, managers) {
  if (hasRole(caller, 'admin') || !managers.some(({ id }) => id === caller.id)) return;
  const idsUnder = new Set(await fetchIdsUnder(company, [caller.id], transaction));
  if (!members.every(({ id }) => idsUnder.has(id))) throw refuse(ownChainObstacle());
}
