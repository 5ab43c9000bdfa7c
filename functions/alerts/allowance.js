import { totalOf } from '@muster/domain/alerts/usage';
import { noInput } from '@muster/domain/schema';
import { contactsOf } from '@muster/domain/directory/records';
import { DAY } from '@muster/domain/time';
import { FieldValue } from 'firebase-admin/firestore';
import { action } from '../platform/callable.js';
import { companyRef, database, fetchRow, fetchRowsById, stored } from '../platform/database.js';
import { digest } from '../platform/digest.js';
import { numberSetting } from '../platform/settings.js';

// In UTC, so that no company gets a second month by changing its time zone.
const monthOf = (time) => new Date(time).toISOString().slice(0, 7);

const usageRef = (company, time) => company.collection('alertUsage').doc(monthOf(time));

/** The usage of all companies together. */
const totalsRef = (month) => database().collection('alertTotals').doc(month);

export const allowanceRef = (company) => company.collection('allowances').doc('alerts');

const defaultAllowance = () => numberSetting('ALERT_ALLOWANCE', 50);

/** What the operator stored for this company, or else their default, less what its founder has used. */
async function fetchMonthlyAllowance(company, now, transaction) {
  const own = await fetchRow(allowanceRef(company), transaction);
  const isFirstMonth = own?.firstMonth?.month === monthOf(now);
  return own?.monthly ?? (isFirstMonth ? own.firstMonth.monthly : defaultAllowance());
}

async function fetchAllowanceLeft(company, now, transaction) {
  const [monthly, usage] = await Promise.all([
    fetchMonthlyAllowance(company, now, transaction),
    fetchRow(usageRef(company, now), transaction),
  ]);
  return Math.max(monthly - totalOf(usage), 0);
}

/** The calls and SMS that are left this month, to the `company` and `overall`. */
export async function fetchDialsLeft(company, now, transaction) {
  const [left, totals] = await Promise.all([
    fetchAllowanceLeft(company, now, transaction),
    fetchRow(totalsRef(monthOf(now)), transaction),
  ]);
  return { company: left, overall: numberSetting('ALERTS_PER_MONTH', 1000) - totalOf(totals) };
}

export function countUsage(writer, company, { channel, at, count }) {
  const change = { month: monthOf(at), [channel]: FieldValue.increment(count) };
  writer.set(usageRef(company, at), change, { merge: true });
  writer.set(totalsRef(change.month), change, { merge: true });
}

/**
 * Someone's next company starts with what their last has left of this month's allowance. Returns the
 * function that stores this: call it after the transaction's last read.
 */
export async function prepareFirstAllowance(transaction, company, founder) {
  const now = Date.now();
  const founders = database().collection('founders');
  const ids = contactsOf(founder).map((contact) => digest(contact));
  const earlier = (await fetchRowsById(founders, ids, transaction)).filter(Boolean);
  const left = await Promise.all(
    earlier.map(({ companyId }) => fetchAllowanceLeft(companyRef(companyId), now, transaction)),
  );

  return () => {
    const founded = stored({ companyId: company.id, expiresAt: now + 365 * DAY });
    for (const id of ids) transaction.set(founders.doc(id), founded);
    if (left.length === 0) return;
    const monthly = Math.min(defaultAllowance(), ...left);
    transaction.set(allowanceRef(company), { firstMonth: { month: monthOf(now), monthly } });
  };
}

export const fetchAllowance = action({ who: 'admin', schema: noInput }, async ({ company }) => {
  const now = Date.now();
  const [monthly, { overall }] = await Promise.all([
    fetchMonthlyAllowance(company, now),
    fetchDialsLeft(company, now),
  ]);
  return { month: monthOf(now), monthly, isServerLimitReached: overall <= 0 };
});
