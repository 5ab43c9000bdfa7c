import { createSearch } from '../search/textTerms.js';

/** Returns a search by name, title, phone or email. */
export function createPeopleSearch(people) {
  // Colleagues share the end of their emails, which finds nobody unless a query has the `@` too.
  const byWords = createSearch(people, ({ name, title, phone, email }) =>
    [name, title, phone, email?.split('@')[0]].join(' '),
  );
  const byEmail = createSearch(people, ({ name, email }) => [name, email].join(' '));
  return (query) => (query.includes('@') ? byEmail : byWords)(query);
}
