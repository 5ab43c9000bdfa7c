import { historyStartOf } from '@muster/domain/chat/rights';
import { chunk } from '@muster/domain/lists';
import { fetchQuery, isDenial } from '../backend/requests';
import { fetchConversations } from './conversations';
import { parseCriteria } from './criteria';
import { messagesPath } from './messages';

export const HITS_PER_PAGE = 20;
export const CHATS_AT_ONCE = 20;
const FEWEST_PER_CHAT = 3;

// Words that are common apart and rare together could otherwise read a whole history unasked.
const MOST_ROUNDS = 15;

const NOTHING = { found: [], cursors: [] };

const fetchCandidates = ({ path, since, before }, filters, limit) =>
  fetchQuery({
    path,
    where: [...filters, since && ['sentAt', '>=', since], before && ['sentAt', '<', before]].filter(
      Boolean,
    ),
    orderBy: [['sentAt', 'desc']],
    limit,
  }).catch((error) => {
    // The member has just left this chat.
    if (isDenial(error)) return [];
    throw error;
  });

/**
 * Reads on in one chat from a cursor, `{ path, since, before, turn }`. Firestore matches one term a query
 * and every hit has them all, so a term that brings misses gives way to the next, which may be rarer.
 */
async function readOn({ turn = 0, ...cursor }, limit, search) {
  const { terms, filters, matches, signal } = search;
  if (signal?.aborted) return NOTHING;
  const withTerm = terms.length > 0 && ['terms', 'array-contains', terms[turn % terms.length]];
  const rows = await fetchCandidates(cursor, [withTerm, ...filters], limit);
  const found = rows.filter(matches);
  if (rows.length < limit) return { found, cursors: [] };

  const next = {
    ...cursor,
    before: rows.at(-1).sentAt,
    turn: found.length < limit ? turn + 1 : turn,
  };
  if (found.length === 0 && next.turn < terms.length) return readOn(next, limit, search);
  return { found, cursors: [next] };
}

const merged = (parts) => ({
  found: parts.flatMap((part) => part.found).sort((a, b) => b.sentAt - a.sentAt),
  cursors: parts.flatMap((part) => part.cursors).sort((a, b) => b.before - a.before),
});

/** The hits that no chat can still have a newer one than. */
const settledHits = ({ found, cursors }) =>
  found.filter(({ sentAt }) => sentAt >= (cursors[0]?.before ?? 0));

/** The newest few candidates of each chat. */
async function begin(conversations, search) {
  const { scope, before } = search;
  const cursors = conversations
    .map((conversation) => ({
      path: messagesPath({ ...scope, conversationId: conversation.id }),
      since: Math.max(search.since, historyStartOf(conversation, scope.memberId) ?? 0),
      before,
    }))
    .filter(({ since }) => !before || since < before);
  const limit = Math.max(Math.ceil(HITS_PER_PAGE / cursors.length), FEWEST_PER_CHAT);

  const parts = [];
  for (const group of chunk(cursors, CHATS_AT_ONCE))
    parts.push(...(await Promise.all(group.map((cursor) => readOn(cursor, limit, search)))));
  return merged(parts);
}

async function searchTheRest(state, wanted, { searchedIds, ...search }) {
  const conversations = await fetchConversations(search.scope);
  const rest = conversations.filter(({ id }) => !searchedIds.includes(id));
  const page = await fillPage(merged([state, await begin(rest, search)]), wanted, search);
  return { ...page, otherChats: rest };
}

async function fillPage(start, wanted, search) {
  let state = start;
  const isFull = () => state.cursors.length === 0 || settledHits(state).length >= wanted;

  for (let round = 0; round < MOST_ROUNDS && !isFull(); round += 1) {
    const [newest, ...cursors] = state.cursors;
    state = merged([{ ...state, cursors }, await readOn(newest, HITS_PER_PAGE, search)]);
  }
  const hits = isFull() ? settledHits(state) : state.found;
  const fetchMore = () => fillPage(state, hits.length + HITS_PER_PAGE, search);
  const fetchRest = () => searchTheRest(state, Math.max(hits.length, wanted), search);
  return {
    hits,
    fetchMore: state.cursors.length > 0 ? fetchMore : null,
    fetchRest: search.searchedIds ? fetchRest : null,
  };
}

/**
 * Searches the whole history of the first 20 `conversations`, by default the member's latest, until it has
 * the `wanted` number of hits or its `signal` aborts. Resolves to `{ hits, fetchMore, fetchRest }`, with
 * the newest hit first. Each function resolves to the same again, and is null where nothing is left:
 * `fetchMore` goes further back, and `fetchRest` takes in the member's `otherChats`.
 */
export async function searchMessages({
  criteria,
  conversations,
  wanted = HITS_PER_PAGE,
  signal,
  ...scope
}) {
  const search = { ...parseCriteria(criteria), scope, signal };
  if (search.isBlank) return { hits: [], fetchMore: null, fetchRest: null };

  const known = conversations ?? (await fetchConversations(scope, CHATS_AT_ONCE + 1));
  const first = known.slice(0, CHATS_AT_ONCE);
  const searchedIds = known.length > first.length ? first.map(({ id }) => id) : null;
  return fillPage(await begin(first, search), wanted, { ...search, searchedIds });
}
