// The Firestore emulator can lose a write that lands just as a listener starts, which Firestore does not.
// So what it has told a quiet page is held against a fresh read. If they differ, the page must listen anew.
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@muster/domain/time';
import isEqual from 'fast-deep-equal';
import { endListening } from '../../dev/drive/app.js';
import { expectErrors } from './consoleErrors.js';

const QUIET_FOR = 6 * SECOND;
const SESSION_ENDED = /status of 40[04] .*\/Listen\/channel|cleardot\.gif/;

/** Runs in the page. It keeps what was `asked` and `heard` in the listeners' latest session. */
function recordListening() {
  const plainFetch = window.fetch;

  async function record(request, response) {
    const isNew = !new URL(request.url).searchParams.has('SID');
    if (isNew) window.listening = { asked: [], heard: [], steps: 0 };
    const session = window.listening;
    session.steps += 1;
    if (request.method === 'POST') return session.asked.push(await request.text());

    const answer = { text: '' };
    session.heard.push(answer);
    session.url = request.url;
    function write(text) {
      answer.text += text;
      session.steps += 1;
    }
    // An answer breaks off whenever the connection is cut.
    const texts = response.body.pipeThrough(new TextDecoderStream());
    await Promise.allSettled([texts.pipeTo(new WritableStream({ write }))]);
    answer.hasEnded = true;
  }

  window.fetch = async (...args) => {
    if (!args[0].url?.includes('/Listen/channel')) return plainFetch(...args);
    const request = args[0].clone();
    const response = await plainFetch(...args);
    if (response.ok) record(request, response.clone());
    return response;
  };
}

// Each chunk follows a line with its length.
const messagesIn = ({ text }) =>
  [...text.matchAll(/(\d+)\n(.*?)(?=\d+\n|$)/gs)]
    .filter(([, length, chunk]) => chunk.length >= Number(length))
    .flatMap(([, , chunk]) => JSON.parse(chunk).map(([, [message]]) => message));

/** The listeners that are still running, each with its `target` and the `versions` of its documents. */
function listenersIn({ asked, heard }) {
  const requests = asked
    .flatMap((body) => [...new URLSearchParams(body)])
    .filter(([name]) => name.endsWith('data__'))
    .map(([, text]) => JSON.parse(text));
  const listeners = new Map(
    requests
      .filter(({ addTarget }) => addTarget)
      .map(({ database, addTarget: target }) => [target.targetId, { database, target }]),
  );
  const each = (ids = [], change) => ids.forEach((id) => change(listeners.get(id) ?? {}));

  for (const message of heard.flatMap(messagesIn)) {
    const { targetChange: { targetChangeType: type, targetIds } = {}, documentChange } = message;
    const gone = message.documentDelete ?? message.documentRemove ?? documentChange;
    const { name = gone?.document, updateTime } = documentChange?.document ?? {};
    if (type === 'ADD' || type === 'RESET') each(targetIds, (it) => (it.versions = {}));
    if (type === 'REMOVE') each(targetIds, (it) => delete it.versions);
    each(documentChange?.targetIds, (it) => it.versions && (it.versions[name] = updateTime));
    each(gone?.removedTargetIds, (it) => delete it.versions?.[name]);
  }
  return [...listeners.values()].filter(({ versions }) => versions);
}

async function fetchVersions(origin, { database, target: { query, documents } }) {
  const [path, body] = query
    ? [`${query.parent}:runQuery`, { structuredQuery: query.structuredQuery }]
    : [`${database}/documents:batchGet`, documents];
  const response = await fetch(`${origin}/v1/${path}`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', connection: 'close' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(await response.text());
  const found = (await response.json()).flatMap(
    ({ document, found: one }) => document ?? one ?? [],
  );
  return Object.fromEntries(found.map(({ name, updateTime }) => [name, updateTime]));
}

async function isBehind(session) {
  const { origin } = new URL(session.url);
  for (const listener of listenersIn(session))
    if (!isEqual(listener.versions, await fetchVersions(origin, listener))) return true;
  return false;
}

function progressOfOpenSession() {
  const { url, steps, heard } = window.listening ?? {};
  return url && !heard.at(-1).hasEnded && `${url} ${steps}`;
}

async function guard(page) {
  // There is nothing to read while a page loads, or once it has closed.
  const read = (reader) => page.evaluate(reader).catch(() => null);
  let progress = null;

  async function staysQuiet() {
    const before = progress;
    await sleep(QUIET_FOR, null, { ref: false });
    progress = await read(progressOfOpenSession);
    return Boolean(progress) && progress === before;
  }

  while (!page.isClosed()) {
    const session = (await staysQuiet()) && (await read(() => window.listening));
    // A write may only have been on its way.
    if (!session?.url || !(await isBehind(session)) || !(await staysQuiet())) continue;
    console.log('The emulator withheld a write from a listener, so its session was ended.');
    expectErrors(page, SESSION_ENDED);
    await endListening(session.url);
  }
}

export async function guardAgainstWithheldWrites(page) {
  await page.addInitScript(recordListening);
  guard(page).catch((error) => console.log(`Writes may be withheld from here on: ${error.stack}`));
}
