import { ports } from './backend.js';

// The emulator does not report what rules look up, so each request is charged what a chat's rules take.
const LOOK_UPS = { read: 2, write: 3 };

const heardSoFar = (page) =>
  page.evaluate(() => ({
    documents: window.documentsRead.splice(0).length,
    emptyAnswers: window.emptyAnswers.splice(0).length,
    answeredIds: window.listenersAnswered.splice(0),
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

  const { documents, emptyAnswers, answeredIds } = await heardSoFar(page);
  const all = (pattern) => [...requests.join().matchAll(pattern)];
  const addedIds = all(/targetId%22%3A(\d+)/g).map(([, id]) => Number(id));
  const changes = answeredIds.filter((id) => !addedIds.includes(id)).length;
  const fetches = all(/:(runQuery|batchGet|runAggregationQuery)/g).length;
  const writes = all(/:commit/g).length;
  return {
    reads: documents + emptyAnswers + addedIds.filter((id) => !answeredIds.includes(id)).length,
    lookUps: (addedIds.length + changes + fetches) * LOOK_UPS.read + writes * LOOK_UPS.write,
    writes,
    calls: requests.filter((request) => request.includes(`:${ports.functions}/`)).length,
  };
}
