import { createPeopleSearch } from '@muster/domain/directory/search';
import { useMemo, useState } from 'react';

export function usePeopleSearch(people) {
  const [text, setText] = useState('');
  const search = useMemo(() => createPeopleSearch(people), [people]);
  const matches = useMemo(() => search(text), [search, text]);
  return { text, setText, matches };
}
