import { mentionsIn, splitAtMentions } from '@muster/domain/chat/mentions';
import { createPeopleSearch } from '@muster/domain/directory/search';
import { parseRecordSearch, recordTerms } from '@muster/domain/search/records';
import { parseSearch, splitAtHit, termsOf } from '@muster/domain/search/textTerms';
import { excerpt, fold, formatCount } from '@muster/domain/text';
import fc from 'fast-check';
import { anyText, between, property, textOf, word } from '../support/properties';

const words = fc.array(word, { minLength: 1, maxLength: 5 });

property('folding ignores case and Unicode form, and is done in one pass', anyText, (text) => {
  for (const spelling of [text.toLowerCase(), text.normalize('NFD'), fold(text)])
    expect(fold(spelling)).toBe(fold(text));
});

property('an excerpt is the whole line or its beginning', anyText, between(2, 40), (text, most) => {
  const line = [...text.replace(/\s+/g, ' ').trim()];
  const shown = [...excerpt(text, most)];
  expect(shown).toEqual(line.length <= most ? line : [...line.slice(0, most - 1), '…']);
});

property('a count is grouped as in English', fc.maxSafeNat(), (count) => {
  expect(formatCount(count)).toBe(count.toLocaleString('en-US'));
});

property(
  'exactly the people who are named are mentioned, whatever their names hold',
  fc.uniqueArray(textOf('ab.*(\\[', { minLength: 3, maxLength: 3 }), { minLength: 2 }),
  fc.nat(),
  (names, pick) => {
    const named = names.slice(0, pick % names.length);
    const text = `${named.map((name) => `@${name}`).join(', ')} me@${names.at(-1)}`;
    const members = names.map((name) => ({ id: name, name }));
    expect(mentionsIn(text, members)).toEqual(members.slice(0, named.length));
    expect(splitAtMentions(text, names).join('')).toBe(text);
  },
);

property('a message is found by the start of a word', words, between(3, 12), (all, length) => {
  const [text, query] = [all.join(', '), all.at(-1).slice(0, length).toUpperCase()];
  const { terms, matches } = parseSearch(query);
  expect(termsOf(text)).toContain(terms[0]);
  expect([matches(text), parseSearch(`${query} xxx`).matches(text)]).toEqual([true, false]);

  const [before, hit, after] = splitAtHit(text, query);
  expect(fold(hit)).toContain(fold(query));
  expect(text.endsWith(before.replace('…', '') + hit + after)).toBe(true);
});

property('a lead is found by the start of a word', words, between(1, 12), (all, length) => {
  const lead = { name: all.join(' ') };
  const { term, matches } = parseRecordSearch('leads', all.at(-1).slice(0, length).toUpperCase());
  expect(recordTerms('leads', lead)).toContain(term);
  expect([matches(lead), matches({ name: 'Xxx' })]).toEqual([true, false]);
});

property('a person is found by their names in any order and case', words, (names) => {
  const people = [names.join(' '), 'Xxx'].map((name) => ({ name, title: '', phone: '' }));
  const query = [...names].reverse().join('  ').toUpperCase();
  expect(createPeopleSearch(people)(query)).toEqual([people[0]]);
});
