import { workplaceOf, workplacesOf } from '../directory/workplaces.js';
import { hasRole } from '../roles.js';

export const ANSWERS = ['safe', 'help'];

/** The banner stays with someone who needs help, until they say that they are safe. */
export const keepsBanner = (answer) => answer === 'help';

export const isRollCall = (alert) => Boolean(alert.workplaceId);

/** Where a member may call the roll and see its board. */
export function rollCallPlacesOf(member, company) {
  if (hasRole(member, 'admin')) return workplacesOf(company);
  return hasRole(member, 'manager') ? [workplaceOf(member, company)] : [];
}

/** An admin also oversees the roll-calls of a workplace that has since been deleted. */
export const overseesRollCalls = (member, workplaceId, company) =>
  hasRole(member, 'admin') ||
  rollCallPlacesOf(member, company).some(({ id }) => id === workplaceId);
