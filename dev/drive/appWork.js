import { sumOf } from '@muster/domain/lists';
import { ports } from './backend.js';

// The emulator does not report what rules look up, so a request is charged what a receipt's rules take:
// the member, the chat and for a write the message. Those of a chat itself and its marker take the member.
const LOOK_UPS = { read: 2, write: 3, memberOnly: 1 };
const MEMBER_ONLY = /\/(conversations|chatStates)\/[^/"]+("|$)/;

const lookUpsOf = (texts, usual) =>
  sumOf(texts, (text) => (MEMBER_ONLY.test(text) ? LOOK_UPS.memberOnly : usual));

const heardSoFar = (page) =>
  page.evaluate(() => ({
    documents: window.documentsRead.splice(0).length,
    emptyAnswers: window.emptyAnswers.splice(0).length,
    answers: window.listenersAnswered.splice(0),
  }));

/**
 * The `{ reads, lookUps, writes, calls }` that a page with `countReads` is billed for during `act`. A count
 * and an empty answer are a read each, and rules are checked again at each change that a listener hears.
 */
export async function countAppWork(page, act) {
  const requests = [];
  const note = (request) =>
    request.method() === 'POST' && requests.push(`${request.url()} ${request.postData()}`);
  await heardSoFar(page);
  page.on('request', note);
  await act();
  page.off('request', note);

  const { documents, emptyAnswers, answers } = await heardSoFar(page);
  const matching = (pattern) => requests.filter((request) => pattern.test(request));
  const addedIds = [...requests.join().matchAll(/targetId%22%3A(\d+)/g)].map(([, id]) =>
    Number(id),
  );
  const silentIds = addedIds.filter((id) => !answers.some((answer) => answer.id === id));
  const changes = answers.filter(({ id }) => !addedIds.includes(id)).map(({ path }) => path);
  const fetches = matching(/:(runQuery|batchGet|runAggregationQuery)/);
  const writes = matching(/:commit/);
  return {
    reads: documents + emptyAnswers + silentIds.length,
    lookUps:
      (addedIds.length + fetches.length) * LOOK_UPS.read +
      lookUpsOf(changes, LOOK_UPS.read) +
      lookUpsOf(writes, LOOK_UPS.write),
    writes: writes.length,
    calls: requests.filter((request) => request.includes(`:${ports.functions}/`)).length,
  };
}
