// `payPeriods/{startDate}` exists while that period is closed, with its sheets in `payPeriodParts`.
import { gunzipSync, gzipSync } from 'node:zlib';
import { qualifies } from '@muster/domain/duties';
import { chunk } from '@muster/domain/lists';
import { periodOn } from '@muster/domain/payroll/periods';
import { sheetOf, signedFiguresOf, spanBehind } from '@muster/domain/payroll/sheets';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { mapFacts } from '../attendance/facts.js';
import { fetchIdsUnder } from '../directory/chains.js';
import { action } from '../platform/callable.js';
import { fetchManyRows, fetchRow, fetchRowsById } from '../platform/database.js';
import { digest } from '../platform/digest.js';

const SHEETS_PER_PART = 200;

/** An action on the period of `input.date`. `run` also gets that `period`, and the `companyRow`. */
export const periodAction = (options, run) =>
  action(options, async (call) => {
    const companyRow = await fetchRow(call.company);
    return run({ ...call, companyRow, period: periodOn(call.input.date, companyRow) });
  });

export const closureRef = ({ company, period }) =>
  company.collection('payPeriods').doc(period.startDate);

export async function checkIsOpen(call) {
  if (!call.period.cycle) throw new Refusal(t('These dates are in no pay period.'));
  if (await fetchRow(closureRef(call))) throw new Refusal(t('This pay period is closed.'));
}

export const signOffIdOf = (memberId, { startDate }) => `${memberId}_${startDate}`;

/** The ids of those whose hours the caller sees, or null for everyone's. */
export const fetchSeenIds = ({ company, caller }) =>
  qualifies(caller, ['people', 'finance']) ? null : fetchIdsUnder(company, [caller.id]);

/** The sheets as things stand, each with its `digest` and who it is `signedBy`, if that still holds. */
export async function fetchSheets({ company, period }, memberIds = null) {
  const everyone = company.collection('members');
  const members = await (memberIds
    ? fetchRowsById(everyone, memberIds)
    : fetchManyRows(everyone.orderBy('name')));
  const found = await mapFacts(
    company,
    members.filter((member) => member && !member.replacedById),
    spanBehind(period),
    (facts) => sheetOf(period, facts),
  );
  const sheets = found.filter(Boolean);
  const signOffs = await fetchRowsById(
    company.collection('signOffs'),
    period.cycle ? sheets.map(({ id }) => signOffIdOf(id, period)) : [],
  );
  return sheets.map((sheet, at) => {
    const figures = digest(signedFiguresOf(sheet));
    const signedBy = signOffs[at]?.digest === figures ? signOffs[at].signedBy : null;
    return { ...sheet, digest: figures, signedBy };
  });
}

const partIdsOf = ({ id, partCount }) =>
  Array.from({ length: partCount }, (_, index) => `${id}_${index}`);

export const partRefsOf = (company, closure) =>
  partIdsOf(closure).map((id) => company.collection('payPeriodParts').doc(id));

export const partsOf = (sheets) =>
  chunk(sheets, SHEETS_PER_PART).map((part) => ({ sheets: gzipSync(JSON.stringify(part)) }));

export async function fetchClosedSheets(company, closure) {
  const parts = await fetchRowsById(company.collection('payPeriodParts'), partIdsOf(closure));
  return parts.flatMap(({ sheets }) => JSON.parse(gunzipSync(sheets)));
}
