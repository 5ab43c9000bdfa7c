/** The name to show beside something that a member wrote or did. */
export const nameOf = (member) =>
  member?.active === false ? 'Former member' : (member?.name ?? 'Colleague');

export const firstNameOf = (member) =>
  member?.active ? member.name.split(' ')[0] : nameOf(member);

export function initialsOf(name) {
  const letters = name.split(' ').map(([first]) => first);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters[0]).toUpperCase();
}
