import { searchableTextOf } from '@muster/domain/chat/conversation';
import { parseSearch } from '@muster/domain/chat/searchTerms';
import { chunk } from '@muster/domain/lists';
import { fetchCount, fetchQuery, isDenial } from '../backend/requests';
import { fetchAllConversations } from './conversations';
import { messagesPath } from './messages';

const HITS_PER_PAGE = 20;
const FEWEST_PER_CHAT = 3;
const CHATS_AT_ONCE = 50;
const MOST_TERMS_COMPARED = 5;
const MOST_COUNTED = 1000;

// Words that are common apart and rare together could otherwise read a whole history unasked.
const MOST_ROUNDS = 15;

// A cursor is `{ path, term, before }`: where to go on in one chat.
const queryAt = ({ path, term, before }, limit) => ({
  path,
  where: [['terms', 'array-contains', term], ...(before ? [['sentAt', '<', before]] : [])],
  orderBy: [['sentAt', 'desc']],
  limit,
});

/** Firestore matches one term a query, so the rarest reads least. Each count costs one read. */
async function withRarestTerm(cursor, terms) {
  const counts = await Promise.all(
    terms
      .slice(0, MOST_TERMS_COMPARED)
      .map((term) => fetchCount(queryAt({ ...cursor, term }, MOST_COUNTED))),
  );
  return { ...cursor, term: terms[counts.indexOf(Math.min(...counts))], isRarest: true };
}

async function readOn(cursor, limit, { terms, matches }) {
  const rows = await fetchQuery(queryAt(cursor, limit)).catch((error) => {
    // The member has just left this chat.
    if (isDenial(error)) return [];
    throw error;
  });
  const found = rows.filter((row) => matches(searchableTextOf(row)));
  if (rows.length < limit) return { found, cursors: [] };

  const next = { ...cursor, before: rows.at(-1).sentAt };
  const isWasteful = found.length < rows.length && terms.length > 1 && !cursor.isRarest;
  return { found, cursors: [isWasteful ? await withRarestTerm(next, terms) : next] };
}

const merged = (parts) => ({
  found: parts.flatMap((part) => part.found).sort((a, b) => b.sentAt - a.sentAt),
  cursors: parts.flatMap((part) => part.cursors).sort((a, b) => b.before - a.before),
});

/** The hits that no chat can still have a newer one than. */
const settledHits = ({ found, cursors }) =>
  found.filter(({ sentAt }) => sentAt >= (cursors[0]?.before ?? 0));

async function fillPage(start, wanted, search) {
  let state = start;
  const isFull = () => state.cursors.length === 0 || settledHits(state).length >= wanted;

  for (let round = 0; round < MOST_ROUNDS && !isFull(); round += 1) {
    const [newest, ...cursors] = state.cursors;
    state = merged([{ ...state, cursors }, await readOn(newest, HITS_PER_PAGE, search)]);
  }
  const hits = isFull() ? settledHits(state) : state.found;
  const fetchMore = () => fillPage(state, hits.length + HITS_PER_PAGE, search);
  return { hits, fetchMore: state.cursors.length > 0 ? fetchMore : null };
}

/**
 * Searches the whole history of the given chats or, with none given, of all the member's.
 * Resolves to `{ hits, fetchMore }`: messages, newest first, and unless that is all, a function that
 * resolves to the same with more hits.
 */
export async function searchMessages({ text, conversationIds, ...scope }) {
  const search = parseSearch(text);
  const [term] = search.terms;
  if (!term) return { hits: [], fetchMore: null };

  const ids = conversationIds ?? (await fetchAllConversations(scope)).map(({ id }) => id);
  const limit = Math.max(Math.ceil(HITS_PER_PAGE / ids.length), FEWEST_PER_CHAT);
  const begin = (conversationId) =>
    readOn({ path: messagesPath({ ...scope, conversationId }), term }, limit, search);

  const parts = [];
  for (const group of chunk(ids, CHATS_AT_ONCE))
    parts.push(...(await Promise.all(group.map(begin))));
  return fillPage(merged(parts), HITS_PER_PAGE, search);
}
