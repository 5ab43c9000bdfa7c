// A mention is `{ id, name }`: the member who is meant, and how the text spells them. A message holds
// its mentions as two lists, `mentionIds` and `mentionNames`, so that a query can look for an id.
import { groupBy } from '../groupBy.js';
import { LIMITS } from '../limits.js';
import { indexById } from '../lists.js';
import { Refusal } from '../refusal.js';
import { fold } from '../text.js';
import { t } from '../words.js';

/** `@everyone` mentions each member of a group. */
export const EVERYONE = { id: 'everyone', name: 'everyone' };

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

const IN_A_WORD = '[0-9A-Za-zÀ-ɏͰ-ӿא-תء-ي]';

// "@Ann’s" and "@Ann, hello" mean Ann. "@Ann-Marie" and "@Ann.Lee" do not.
const NAME_GOES_ON = `[-_.]?${IN_A_WORD}|['’](?!s(?!${IN_A_WORD}))${IN_A_WORD}`;

/** Splits a text so that each odd part is an `@name`. Where one name begins another, the longer wins. */
export function splitAtMentions(text, names) {
  const present = names
    .filter((name) => name !== '' && text.includes(`@${name}`))
    .sort((a, b) => b.length - a.length);
  if (present.length === 0) return [text];
  const anyName = present.map(escaped).join('|');
  return text.split(new RegExp(`(?<!${IN_A_WORD})(@(?:${anyName}))(?!${NAME_GOES_ON})`));
}

const namesIn = (text, names) =>
  splitAtMentions(text, names).flatMap((part, index) => (index % 2 === 1 ? part.slice(1) : []));

export const mentionFields = (mentions) => ({
  mentionIds: mentions.map(({ id }) => id),
  mentionNames: mentions.map(({ name }) => name),
});

/** The sender writes the two lists, so a mention counts only if the text shows it. */
export function mentionsOf({ body, mentionIds, mentionNames }) {
  const shown = namesIn(body, mentionNames.map(String));
  return mentionIds
    .map((id, index) => ({ id, name: mentionNames[index] }))
    .filter(({ name }) => shown.includes(name));
}

export const isMentionOf = (memberId) => (mention) => [memberId, EVERYONE.id].includes(mention.id);

export const mentionsMember = (message, memberId) =>
  message.senderId !== memberId && mentionsOf(message).some(isMentionOf(memberId));

/**
 * The mentions in a text that is about to be sent. A name means whoever was picked for it from the
 * list, the latest of `picks` first, and else the one member who has it.
 */
export function mentionsIn(text, members, picks = []) {
  const byName = (people) => groupBy(people, ({ name }) => name);
  const picked = byName(picks);
  const known = byName(members.length > 0 ? [...members, EVERYONE] : []);
  const uses = groupBy(namesIn(text, [...picked.keys(), ...known.keys()]), (name) => name);

  const meant = [...uses].flatMap(([name, { length }]) => {
    if (picked.has(name)) return picked.get(name).slice(-length);
    if (known.get(name).length === 1) return known.get(name);
    throw new Refusal(
      t('More than one member is called {name}. Type @ and pick the one you mean.', { name }),
    );
  });
  const mentions = [...indexById(meant).values()].map(({ id, name }) => ({ id, name }));
  if (mentions.length <= LIMITS.mentions) return mentions;
  throw new Refusal(
    t('A message can mention {most} people by name. Use @everyone.', { most: LIMITS.mentions }),
  );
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
  const fitting = [...members, EVERYONE].filter(({ name }) => ` ${fold(name)}`.includes(start));
  const namesakes = fitting.filter(({ name }) => name === typed);
  const choices =
    namesakes.length > 1
      ? namesakes
      : fitting.filter(({ name }) => name !== typed).slice(0, MOST_CHOICES);
  return { choices, length: typed.length };
}
