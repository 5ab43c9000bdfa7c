// A duty opens one part of an admin's work to someone who is not an admin. Only the server writes it.
import { hasRole, ROLES } from './roles.js';
import { msg } from './words.js';

export const DUTIES = {
  people: { label: msg('duty|People') },
  finance: { label: msg('duty|Finance') },
  rota: { label: msg('duty|Rota') },
};

/** Whether it was given to this member, which decides who is asked or told. */
export const holdsDuty = (member, duty) => member.duties.includes(duty);

/** Whether they may do its work, as any admin may. */
export const hasDuty = (member, duty) => hasRole(member, 'admin') || holdsDuty(member, duty);

/** `who` is the lowest role allowed, a duty, or a list of these of which one is enough. */
export const qualifies = (member, who) =>
  [who].flat().some((each) => (ROLES.includes(each) ? hasRole : hasDuty)(member, each));

/** Whether the Rota duty opens this workplace to them. The main one is `MAIN_WORKPLACE`. */
export const hasRotaDuty = (member, workplaceId) =>
  hasRole(member, 'admin') || member.rotaWorkplaceIds.includes(workplaceId);
