import { formatMoney } from '@muster/domain/money';
import { APPROVERS, approverIdsOf } from '@muster/domain/requests/routes';
import { isOnlyReported, REQUEST_STATUSES } from '@muster/domain/requests/statuses';
import { say, t } from '@muster/domain/words';

const TONES = {
  pending: 'amber',
  approved: 'green',
  rejected: 'red',
  returned: 'violet',
  withdrawn: 'slate',
  cancelled: 'slate',
};

export const WARNINGS = {
  duplicate: { label: t('Likely duplicate'), tone: 'red' },
  overBalance: { label: t('Over the balance'), tone: 'red' },
};

export function requestStatus(request) {
  const { status, steps = [], payment } = request;
  const pill = (label) => ({ label, tone: TONES[status] });
  if (payment === 'paid') return { label: t('claim|Paid'), tone: 'blue' };
  if (status === 'approved' && isOnlyReported(request)) return pill(t('absence|Reported'));
  if (status !== 'pending' || steps.length < 2) return pill(say(REQUEST_STATUSES[status].label));
  return pill(
    t('Step {part} of {whole}', { part: approverIdsOf(request).length + 1, whole: steps.length }),
  );
}

/** What an approver should not overlook, as a pill. */
export function warningOf({ isOverBalance, fields }) {
  if (isOverBalance) return WARNINGS.overBalance;
  return fields.lines?.some((line) => line.isLikelyDuplicate) ? WARNINGS.duplicate : null;
}

/** A step's approver by their part, and from where on they are asked. */
export const describeStep = ({ who, aboveAmount, aboveDays }, currency, name) =>
  say(
    [
      who === 'person' ? name : APPROVERS[who].label,
      aboveAmount !== null && t('over {amount}', { amount: formatMoney(aboveAmount, currency) }),
      aboveDays !== null &&
        t('over {days, plural, one {# day} other {# days}}', { days: aboveDays }),
    ].filter(Boolean),
  );
