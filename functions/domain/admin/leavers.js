import { dateAt } from '../calendar.js';
import { Refusal } from '../refusal.js';
import { possibleDates } from '../sheets/dates.js';
import { fold } from '../text.js';
import { t } from '../words.js';

const LEFT =
  /^(no?|false|0|i|t)$|\b(in|de|un|ex|no[nt]?|nicht|no longer)[ -]?(a[ck]?ti[fv]|empl)|\b(ended|end of|expired|completed|failed|quit|laid.?off|fired|redundant)\b|terminat|left|leaver|former|resigned|retired|dismissed|deceased|separated|exited|offboarded|archived|disabled|suspended|^(de )?baja$|desligad|ausgetreten|ausgeschieden|sorti|(^|已)离职/;
const CURRENT =
  /^(y|yes|true|1|a|l|si|ja|oui)$|\ba[ck]?ti[fv]|current|employe[de]|leave\b|probation|notice|onboarding|hired|(full|part).?time|permanent|temporary|seasonal|casual|contract|intern|alta|baja (medica|por)|在职|试用|正式/;
const PASSED_PROBATION = /(probation|onboarding) (ended|completed)/;
const NO = /^(no?|false|0|0000-00-00)$/i;

export const saysLeft = (status) => LEFT.test(fold(status).replace(PASSED_PROBATION, ''));

export const isStatus = (text) => saysLeft(text) || CURRENT.test(fold(text));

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
