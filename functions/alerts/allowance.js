import { noInput } from '@muster/domain/auth/schemas';
import { FieldValue } from 'firebase-admin/firestore';
import { action } from '../platform/callable.js';
import { fetchRow } from '../platform/database.js';
import { numberSetting } from '../platform/settings.js';

// In UTC, so that no company gets a second month by changing its time zone.
const monthOf = (time) => new Date(time).toISOString().slice(0, 7);

export const usageRef = (company, time) => company.collection('alertUsage').doc(monthOf(time));

/** Calls and SMS a month: what the operator stored for this company, or else their default. */
export async function fetchMonthlyAllowance(company, transaction) {
  const own = await fetchRow(company.collection('allowances').doc('alerts'), transaction);
  return own?.monthly ?? numberSetting('ALERT_ALLOWANCE', 50);
}

export function countUsage(writer, company, { channel, at, count }) {
  const change = { month: monthOf(at), [channel]: FieldValue.increment(count) };
  writer.set(usageRef(company, at), change, { merge: true });
}

export const fetchAllowance = action({ who: 'admin', schema: noInput }, async ({ company }) => ({
  month: monthOf(Date.now()),
  monthly: await fetchMonthlyAllowance(company),
}));
