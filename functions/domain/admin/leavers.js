import { dateAt } from '../calendar.js';
import { Refusal } from '../refusal.js';
import { possibleDates } from '../sheets/dates.js';
import { t } from '../words.js';
import { isStatus, saysLeft } from './statuses.js';

const NO = /^(no?|false|0|0000-00-00)$/i;

/** True only if every way to read the date puts it ahead. */
function isAhead(text) {
  const today = dateAt(Date.now(), 'UTC');
  const dates = possibleDates(text);
  return dates.length > 0 && dates.every((date) => date > today);
}

/** What in a row says that the person has left, or null if nothing does. */
export function signOfLeaving(cell) {
  const [status, leftOn] = [cell('status'), cell('leftOn')];
  const telling = [status, cell('secondStatus')].find(saysLeft);
  if (telling) return t('Their status is “{telling}”.', { telling });
  if (status && !isStatus(status)) {
    throw new Refusal(
      t(
        'The status “{status}” does not say whether they still work here. Write Active or Inactive.',
        { status },
      ),
      { field: 'status' },
    );
  }
  // Someone who was hired again is active, and still has their old leaving date.
  const hasLeft = leftOn && !NO.test(leftOn) && !/^a[ck]?ti/i.test(status) && !isAhead(leftOn);
  return hasLeft ? t('Their leaving date is “{leftOn}”.', { leftOn }) : null;
}
