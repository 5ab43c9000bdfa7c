/** The members whom an announcement still waits on. `readers` is missing until its first reader. */
export function yetToRead({ authorId }, readers, members) {
  const done = new Set(readers?.readBy).add(authorId);
  return members.filter(({ id }) => !done.has(id));
}
