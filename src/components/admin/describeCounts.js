import { say, t } from '@muster/domain/words';

/** "12 new, 3 changed, 2 new departments". */
export const describeCounts = ({ added, updated, unchanged, skipped, departments }) =>
  say(
    [
      added > 0 && t('{added, number} new', { added }),
      updated > 0 && t('{updated, number} changed', { updated }),
      unchanged > 0 && t('{unchanged, number} unchanged', { unchanged }),
      skipped > 0 && t('{skipped, number} skipped', { skipped }),
      departments > 0 &&
        t('{departments, plural, one {# new department} other {# new departments}}', {
          departments,
        }),
    ].filter(Boolean),
  );
