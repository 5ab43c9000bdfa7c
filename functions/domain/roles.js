export const ROLES = ['employee', 'manager', 'admin'];

/** Each role can do all that the ones before it can. */
export const hasRole = (member, role) => ROLES.indexOf(member.role) >= ROLES.indexOf(role);
