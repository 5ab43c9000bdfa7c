import { fold } from '../text.js';

const lettersAndDigits = (text) => fold(text).replace(/[^\p{L}\p{M}\p{N}]/gu, '');

const looksLikePhone = (text) => /^[\d\s()+./-]+$/.test(text);

/** Returns a search by name, title or phone that ignores case, accents, punctuation and word order. */
export function createPeopleSearch(people) {
  const texts = people.map(({ name, title = '', phone = '' }) =>
    [name, title, phone].map(lettersAndDigits).join(' '),
  );

  return (query) => {
    // A national number starts with a 0 that its international form leaves out.
    const words = looksLikePhone(query)
      ? [lettersAndDigits(query).replace(/^0+(?=\d{4})/, '')]
      : query.split(/\s+/).map(lettersAndDigits);
    return people.filter((person, index) => words.every((word) => texts[index].includes(word)));
  };
}
