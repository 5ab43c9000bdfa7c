import { vouchesFor } from '@muster/domain/attendance/corrections';
import { chunk } from '@muster/domain/lists';
import { periodSchema, signOffSchema } from '@muster/domain/payroll/schemas';
import { changesSince, daysToCheckOf, totalOf } from '@muster/domain/payroll/sheets';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { fetchIdsUnder } from '../directory/chains.js';
import { fetchDutyHolders, peopleAbove } from '../directory/members.js';
import { denied } from '../platform/callable.js';
import { fetchRow, inBatch, serverTime } from '../platform/database.js';
import {
  checkIsOpen,
  closureRef,
  fetchClosedSheets,
  fetchSeenIds,
  fetchSheets,
  periodAction,
  signOffIdOf,
} from './sheets.js';

const WRITES_PER_BATCH = 1000;

/** An admin with no manager, no other admin and nobody with the People duty has only themselves. */
async function isOwnSigner(company, caller) {
  if (!hasRole(caller, 'admin')) return false;
  const couldSign = ({ id, userId }) => id !== caller.id && Boolean(userId);
  for await (const other of peopleAbove(company, caller)) if (couldSign(other)) return false;
  return !(await fetchDutyHolders(company, 'people')).some(couldSign);
}

/** Resolves to a function that says whether the caller may sign a member off. */
async function fetchMaySign({ company, caller }) {
  const underIds = new Set(await fetchIdsUnder(company, [caller.id]));
  const signsOwn = await isOwnSigner(company, caller);
  return (memberId) => (memberId === caller.id ? signsOwn : vouchesFor(caller, memberId, underIds));
}

/** The one thing to say of a day in place of its hours, if any. */
function markOf({ doubts, isOpen, ...day }) {
  if (doubts.length > 0) return doubts[0];
  return isOpen ? 'open' : ['absent', 'late', 'leave', 'trip'].find((figure) => day[figure] > 0);
}

const lineOf = (sheet) => ({
  id: sheet.id,
  digest: sheet.digest,
  signedBy: sheet.signedBy,
  workplaceId: sheet.workplace.id,
  regular: totalOf(sheet, 'regular'),
  overtime: totalOf(sheet, 'overtime'),
  flagged: daysToCheckOf(sheet).length,
  days: Object.fromEntries(
    sheet.days.map((day) => [day.date, [day.worked, day.overtime, markOf(day) ?? null]]),
  ),
});

/**
 * The `lines` of a period's grid, where a day is `[worked, overtime, mark]`. A closed period shows the
 * figures that it was closed with, and lists what has changed since as `late`.
 */
export const timesheet = periodAction({ schema: periodSchema }, async (call) => {
  const seenIds = await fetchSeenIds(call);
  const [closure, sheets, maySign] = await Promise.all([
    fetchRow(closureRef(call)),
    fetchSheets(call, seenIds),
    fetchMaySign(call),
  ]);
  const seen = seenIds && new Set(seenIds);
  const closed =
    closure &&
    (await fetchClosedSheets(call.company, closure)).filter(({ id }) => seen?.has(id) ?? true);
  const isOpen = Boolean(call.period.cycle) && !closure;
  return {
    ...call.period,
    closure: closure && { closedAt: closure.closedAt, closedBy: closure.closedBy },
    lines: (closed ?? sheets).map((sheet) => ({
      ...lineOf(sheet),
      maySign: isOpen && maySign(sheet.id),
    })),
    late: closed ? changesSince(closed, sheets) : [],
  };
});

/** A signature holds only while the figures are those that its signer saw. */
export const signOff = periodAction({ schema: signOffSchema }, async (call) => {
  const { input, company, caller, period } = call;
  if (!Object.keys(input.digests).every(await fetchMaySign(call)))
    throw denied(t('You can sign off only your own people, and not yourself.'));
  await checkIsOpen(call);

  for (const part of chunk(Object.entries(input.digests), WRITES_PER_BATCH)) {
    await inBatch((batch) => {
      for (const [memberId, digest] of part) {
        const ref = company.collection('signOffs').doc(signOffIdOf(memberId, period));
        if (digest) batch.set(ref, { digest, signedBy: caller.id, signedAt: serverTime() });
        else batch.delete(ref);
      }
    });
  }
});
