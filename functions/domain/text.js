// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', ı: 'i', ς: 'σ' };

/** Lower case without accents, so that `Café` and `cafe` compare equal. */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ßæœøđðłıς]/g, (letter) => PLAIN_LETTERS[letter]);

/** One line of at most `length` characters, never cut inside a surrogate pair. */
export function excerpt(text, length) {
  const characters = Array.from(
    text
      .replace(/\s+/g, ' ')
      .trim()
      .slice(0, length * 2 + 2),
  );
  if (characters.length <= length) return characters.join('');
  return `${characters.slice(0, length - 1).join('')}…`;
}

export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const plural = (count, one, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;
