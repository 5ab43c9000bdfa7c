// An area declares `linkPages`, each `{ open(call), answer(call, choice) }`. A call is an action's, with the
// link's `subjectId`, the contact that it went to as `byLink`, and whether that `isTrusted`. `open` changes
// nothing, and resolves to what `renderPage` takes, or to null once the question has ended.
import { Refusal } from '@muster/domain/refusal';
import { HOUR } from '@muster/domain/time';
import { LANGUAGES, msg } from '@muster/domain/words';
import { answerLinkRef } from '../delivery/links.js';
import { fetchMember } from '../directory/members.js';
import { fetchReach } from '../directory/reach.js';
import { declared } from '../platform/areas.js';
import { addressOf } from '../platform/callable.js';
import { companyRef, fetchRow } from '../platform/database.js';
import { inLocale } from '../platform/languages.js';
import { logFailure } from '../platform/log.js';
import { admitEach } from '../platform/rateLimit.js';
import { renderPage } from './page.js';

const WRONG_TOKENS = { name: 'wrong-links', most: 20, window: HOUR };

const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-robots-tag': 'noindex',
};

const ENDED = {
  title: msg('This link no longer works'),
  hint: msg('If you still need to answer, ask your manager.'),
};
const TOO_MANY = { title: msg('Too many wrong links'), hint: msg('Try again in an hour.') };
const FAILED = { title: msg('Something went wrong. Try again.') };

/** A right token always passes, so that nobody can lock a whole site out of its roll-call. */
async function isWithinLimit(request) {
  const [reached] = await admitEach([[[WRONG_TOKENS, addressOf(request)]]]);
  return !reached;
}

/** Null once the link has expired, its member has left, or their contact has changed. */
async function callOf({ companyId, memberId, subjectId, contact, expiresAt }) {
  const company = companyRef(companyId);
  const [caller, companyRow] = await Promise.all([
    fetchMember(company, memberId),
    fetchRow(company),
  ]);
  if (expiresAt <= Date.now() || !caller?.active) return null;
  const [{ address, isTrusted }] = await fetchReach(
    [caller],
    contact.includes('@') ? 'email' : 'phone',
  );
  return address === contact
    ? { company, companyRow, caller, subjectId, isTrusted, byLink: contact }
    : null;
}

async function serve(link, { method, query, body }, response, show) {
  const page = Object.assign({}, ...(await declared('linkPages')))[link.kind];
  const call = await callOf(link);
  const opened = call && (await page.open(call));
  if (!opened) return show(404, ENDED);
  const view = { token: query.k, companyName: call.companyRow.name, ...opened };

  try {
    const file = view.files?.[Number.parseInt(query.file)];
    if (file) {
      const bytes = await file.fetchBytes();
      return response.attachment(file.name).send(bytes);
    }
    if (method !== 'POST') return show(200, view);
    const choice = Object.keys(view.choices ?? {}).find((value) => value === body?.choice);
    if (choice) await page.answer(call, choice);
    return response.redirect(303, `?k=${query.k}`);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return show(200, { ...view, choices: {}, outcome: error.message });
  }
}

export async function answerByLink(request, response) {
  const show = (status, view) => response.status(status).send(renderPage(view));
  const { k: token } = request.query;
  let locale = request.acceptsLanguages(Object.keys(LANGUAGES));
  response.set(HEADERS);
  try {
    const link = typeof token === 'string' && (await fetchRow(answerLinkRef(token)));
    locale = link?.locale || locale;
    await inLocale(locale, async () => {
      if (link) return serve(link, request, response, show);
      return (await isWithinLimit(request)) ? show(404, ENDED) : show(429, TOO_MANY);
    });
  } catch (error) {
    logFailure('An answer link failed', { error });
    inLocale(locale, () => show(500, FAILED));
  }
}
