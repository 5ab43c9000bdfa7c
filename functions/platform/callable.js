import { qualifies } from '@muster/domain/duties';
import { FORMAT, formatRefusal } from '@muster/domain/format';
import { Refusal } from '@muster/domain/refusal';
import { validate } from '@muster/domain/schema';
import { isSignedOut } from '@muster/domain/signIns';
import { msg, t } from '@muster/domain/words';
import { HttpsError, onCall } from 'firebase-functions/https';
import { companyRef, database, fetchRow } from './database.js';
import { inLocale } from './languages.js';
import { logFailure } from './log.js';
import './options.js';

const ROLE_REFUSALS = {
  manager: msg('Only managers and admins can do this.'),
  admin: msg('Only admins can do this.'),
};
const DUTY_REFUSAL = msg('Only admins, and those who were given this duty, can do this.');

export const denied = (message, field) =>
  new Refusal(message, { code: 'permission-denied', field });

// Google's front end appends the true address, so only the last entry cannot be forged.
export const addressOf = (request) =>
  request.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? request.ip;

function checkSignedIn(signIn, holder) {
  if (holder && isSignedOut(signIn, holder)) throw denied(t('This device was signed out.'));
}

async function identify(auth, who) {
  if (who === 'anyone') return { uid: auth?.uid ?? null };
  if (!auth) throw new Refusal(t('Sign in first.'), { code: 'unauthenticated' });
  const { companyId, memberId, signIn = 0 } = auth.token;
  if (who === 'account') {
    checkSignedIn(signIn, await fetchRow(database().collection('accounts').doc(auth.uid)));
    return { uid: auth.uid, signIn };
  }

  // A token outlives removal and demotion, so the member document has the last word.
  const company = companyId && companyRef(companyId);
  const caller = company && (await fetchRow(company.collection('members').doc(memberId)));
  if (!caller?.active || caller.userId !== auth.uid) {
    throw denied(t('You are not a member of this company.'));
  }
  checkSignedIn(signIn, caller);
  if (!qualifies(caller, who)) throw denied(ROLE_REFUSALS[who] ?? DUTY_REFUSAL);
  return { uid: auth.uid, signIn, caller, company };
}

/**
 * One thing that a client can ask for. `who` is 'anyone', 'account' (signed in), the lowest role
 * allowed, a duty, or a list of roles and duties. `run` gets `{ input, uid, signIn, address }`, and for a member
 * also `caller` (their row) and `company` (its reference). It must be safe to repeat, and says no by
 * throwing a Refusal.
 */
export const action = ({ who = 'employee', schema }, run) => ({ who, schema, run });

async function perform(name, chosen, { format, input }, request) {
  try {
    if (format !== FORMAT) throw formatRefusal(!(format > FORMAT));
    if (!chosen) throw new Refusal(t('The server cannot do this yet.'), { code: 'unimplemented' });
    const identity = await identify(request.auth, chosen.who);
    const address = addressOf(request.rawRequest);
    return await chosen.run({ ...identity, address, input: validate(chosen.schema, input ?? {}) });
  } catch (error) {
    if (error instanceof Refusal) {
      throw new HttpsError(error.code, error.message, {
        reason: error.message,
        field: error.field,
      });
    }
    const { companyId, memberId } = request.auth?.token ?? {};
    logFailure('A call failed', { error, action: name, companyId, memberId });
    throw new HttpsError('internal', 'The server could not finish this.');
  }
}

/** A Cloud Function for a single action. */
export const callable = (name, only, options = {}) =>
  onCall(options, (request) => {
    const { format, locale, ...input } = request.data ?? {};
    return inLocale(locale, () => perform(name, only, { format, input }, request));
  });

/**
 * One Cloud Function for all of an area's actions, called with `{ format, locale, action, input }`.
 * They share warm instances, so a rarely used action meets no cold start of its own.
 */
export function areaCallable(actions, options = {}) {
  const byName = new Map(Object.entries(actions));
  const cloudFunction = onCall(options, (request) => {
    const { action: name, locale, ...call } = request.data ?? {};
    return inLocale(locale, () => perform(name, byName.get(name), call, request));
  });
  return Object.assign(cloudFunction, { actions });
}
