import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { digest } from './digest.js';

/** Goes into a record that an action creates under the app's id, to tell later what was asked for. */
export const requestMark = ({ input, caller }) => ({
  requestDigest: digest(
    caller.id,
    Object.entries(input).sort(([a], [b]) => a.localeCompare(b)),
  ),
});

/** Whether `existing` was made by this very request. Another request under the same id is refused. */
export function isRepeat(existing, request) {
  if (!existing) return false;
  if (existing.requestDigest === requestMark(request).requestDigest) return true;
  throw new Refusal(t('This was already saved with other details. Open a new form for another.'), {
    code: 'already-exists',
  });
}
