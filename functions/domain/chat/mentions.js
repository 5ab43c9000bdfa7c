import { fold } from '../text.js';

/** `@everyone` mentions each member of a group. */
export const EVERYONE = { id: 'everyone', name: 'everyone' };

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

const IN_A_WORD = '[0-9A-Za-zÀ-ɏͰ-ӿ]';

/** Splits a text so that each odd part is an `@name`. Where one name begins another, the longer wins. */
export function splitAtMentions(text, names) {
  const present = names
    .filter((name) => text.includes(`@${name}`))
    .sort((a, b) => b.length - a.length);
  if (present.length === 0) return [text];
  const anyName = present.map(escaped).join('|');
  return text.split(new RegExp(`(?<!${IN_A_WORD})(@(?:${anyName}))(?!${IN_A_WORD})`));
}

/** Read from the text itself, so that mentions survive a draft and follow an edit. */
export function mentionIdsIn(text, members) {
  const names = [EVERYONE, ...members].map(({ name }) => name);
  const mentions = new Set(splitAtMentions(text, names).filter((_, index) => index % 2 === 1));
  const isMentioned = ({ name }) => mentions.has(`@${name}`);
  return (isMentioned(EVERYONE) ? members : members.filter(isMentioned)).map(({ id }) => id);
}

/** What follows the `@` of a mention that is being typed at the end of a text, or null. */
const unfinishedMention = (text) =>
  new RegExp(`(?<!${IN_A_WORD})@((?:[^\\s@]+(?: [^\\s@]+)?)?)$`).exec(text)?.[1] ?? null;

const MOST_CHOICES = 4;

/** Who the mention that ends `text` may mean, and the `length` of what is typed of it. */
export function mentionChoices(text, members) {
  const typed = members.length > 0 ? unfinishedMention(text) : null;
  if (typed === null) return { choices: [], length: 0 };

  const start = ` ${fold(typed)}`;
  const choices = [...members, EVERYONE].filter(
    ({ name }) => name !== typed && ` ${fold(name)}`.includes(start),
  );
  return { choices: choices.slice(0, MOST_CHOICES), length: typed.length };
}
