// What the browser and Firestore's SDK log while a test has cut the connection, and when the server
// has forgotten a listener's session meanwhile.
const WHILE_CUT_OFF = [
  /net::ERR_(INTERNET_DISCONNECTED|FAILED)/,
  /net::ERR_NAME_NOT_RESOLVED .*cleardot\.gif/,
  /HTTP error has no status|Could not reach Cloud Firestore backend/,
  /status of 40[04] .*\/Listen\/channel/,
];

// Signing out closes a listener's session, which the emulator may have dropped a moment before.
const ALREADY_CLOSED = /status of 400 .*\/Listen\/channel.*TYPE=terminate/;

const REFUSED_BY_RULES = /status of 403 .*\/documents/;

const expectedIn = new WeakMap();

/** Says that a test makes this device log such errors on purpose. A failed request's ends in its address. */
export const expectErrors = (page, ...patterns) => expectedIn.get(page.context()).push(...patterns);

const refusalBy = (source) =>
  source === 'rules' ? REFUSED_BY_RULES : new RegExp(`status of 4\\d\\d .*/${source}$`);

/** The same for a "no" from the 'rules', or from Cloud Functions by their names. */
export const expectRefusals = (page, ...sources) => expectErrors(page, ...sources.map(refusalBy));

/** Returns a test of whether a refusal may be that of a write which had landed before a cut or a restart. */
function countRepeats(context) {
  const writeIds = new Set();
  let repeats = 0;
  context.on('request', (request) => {
    if (!request.url().includes('documents:commit')) return;
    const { name, fields } = JSON.parse(request.postData()).writes[0].update ?? {};
    const writeId = `${name} ${fields?.writeId.stringValue}`;
    if (name && writeIds.has(writeId)) repeats += 1;
    writeIds.add(writeId);
  });
  return (text) => REFUSED_BY_RULES.test(text) && (repeats -= 1) >= 0;
}

/** Calls `onError(text)` for each error in any of a device's tabs that its test did not bring about. */
export function watchErrors(context, onError) {
  const expected = [ALREADY_CLOSED];
  expectedIn.set(context, expected);

  function noteCutsBy(owner, method) {
    const original = owner[method].bind(owner);
    owner[method] = (...args) => {
      expected.push(...WHILE_CUT_OFF);
      return original(...args);
    };
  }
  noteCutsBy(context, 'setOffline');
  for (const owner of [context, ...context.pages()]) noteCutsBy(owner, 'route');

  const isOfRepeat = countRepeats(context);
  const isExpected = (text) => expected.some((pattern) => pattern.test(text)) || isOfRepeat(text);
  context.on('weberror', (failure) => onError(failure.error().stack));
  context.on('console', (entry) => {
    const text = `${entry.text()} ${entry.location().url}`;
    if (entry.type() === 'error' && !isExpected(text)) onError(text);
  });
}
